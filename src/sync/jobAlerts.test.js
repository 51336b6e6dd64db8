import {baseApi} from '@api/baseApi';
import {buildJob, buildShift} from '../../dev/testing/builders';
import {
  advanceTime,
  launchStaffPhone,
  installFakeTimers,
} from '../../dev/testing/fieldWork';

installFakeTimers();

const listTitlesAfterChange = async (shifts, changeJobs) => {
  const phone = await launchStaffPhone({
    jobs: [buildJob({title: 'Deep clean'})],
    shifts,
  });
  changeJobs(phone.server.state.jobs);
  phone.runtime.store.dispatch(baseApi.util.invalidateTags(['Job']));
  await advanceTime();
  return phone.services.notifications.shownNotifications.map(
    ({title}) => title,
  );
};

const addJob = jobs => jobs.push(buildJob({title: 'Windows'}));

test('announces a new job during a shift', async () => {
  expect(await listTitlesAfterChange([buildShift()], addJob)).toEqual([
    'New job: Windows',
  ]);
});

test.each([
  [{scheduledAt: '2030-01-01T09:00:00Z'}, ['Job moved: Deep clean']],
  [{siteAddress: '9 Orchard Lane'}, ['Job moved: Deep clean']],
  [{status: 'cancelled'}, ['Job cancelled: Deep clean']],
  [{assigneeId: null}, ['Job reassigned: Deep clean']],
  [{notes: 'Side door'}, []],
  [{status: 'in_progress'}, []],
])('the change %j raises %j', async (changes, expected) => {
  const titles = await listTitlesAfterChange([buildShift()], ([job]) =>
    Object.assign(job, changes),
  );

  expect(titles).toEqual(expected);
});

test('stays silent off shift', async () => {
  expect(await listTitlesAfterChange([], addJob)).toEqual([]);
});
