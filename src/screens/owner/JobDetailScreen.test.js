import {screen} from '@testing-library/react-native';
import {
  buildJob,
  buildMedia,
  buildUser,
  OWNER,
  STAFF_MEMBER,
} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import JobDetailScreen from './JobDetailScreen';

const COLLEAGUE = buildUser();
const STARTED = {status: 'in_progress', startedAt: '2027-01-12T18:00:50Z'};
const COMPLETED = {
  ...STARTED,
  status: 'completed',
  completedAt: '2027-01-12T20:18:10Z',
};

const buildEvent = (id, kind, occurredAt, overrides) => ({
  id,
  kind,
  actorId: STAFF_MEMBER.id,
  actorName: STAFF_MEMBER.name,
  assigneeName: null,
  details: {},
  occurredAt,
  receivedAt: occurredAt,
  ...overrides,
});

const BLOCKER = buildEvent(1, 'blocker_reported', '2027-01-12T18:10:00Z', {
  details: {reason: 'no_access', note: 'Gate is locked'},
});

const renderJob = async (overrides, mediaOverrides = []) => {
  const job = buildJob(overrides);
  const media = mediaOverrides.map(item =>
    buildMedia({jobId: job.id, ...item}),
  );
  const result = await renderScreen(JobDetailScreen, {
    params: {jobId: job.id},
    state: {jobs: [job], media, users: [OWNER, STAFF_MEMBER, COLLEAGUE]},
  });
  await screen.findByText(job.title);
  return {...result, job, media};
};

test('shows the duration and the integrity summary of a completed job', async () => {
  await renderJob(COMPLETED, [{}, {phase: 'after'}]);

  expect(screen.getByText('2 h 18 min')).toBeOnTheScreen();
  expect(
    screen.getByText('All 2 items unchanged since capture'),
  ).toBeOnTheScreen();
});

test('reports failed, flagged and deleted items in place of the all-clear', async () => {
  await renderJob({...COMPLETED, deletedMediaCount: 2}, [
    {integrityStatus: 'failed'},
    {reviewFlags: ['off_site']},
  ]);

  expect(screen.getByText('Integrity failed on 1 item')).toBeOnTheScreen();
  expect(screen.getByText('1 item flagged for review')).toBeOnTheScreen();
  expect(screen.getByText('2 items deleted by staff')).toBeOnTheScreen();
  expect(screen.queryByText(/unchanged/)).toBeNull();
});

test('opens a media item from the gallery', async () => {
  const {getCurrentRoute, job, media} = await renderJob(STARTED, [{}]);

  await pressButton(/^Before 1 of 1/);

  expect(getCurrentRoute()).toEqual({
    name: 'MediaItem',
    params: {jobId: job.id, mediaId: media[0].id},
  });
});

test('lists events and grouped captures, latest first', async () => {
  const timeline = [
    buildEvent(1, 'started', '2027-01-12T18:00:00Z'),
    buildEvent(2, 'media_deleted', '2027-01-12T18:50:00Z', {
      details: {sha256: '9f2c41ab'.repeat(8)},
      receivedAt: '2027-01-12T19:30:00Z',
    }),
  ];
  await renderJob({...STARTED, timeline}, [{}, {}]);

  const rows = screen.getAllByRole('listitem');

  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(
    /Item deleted by Maria.*9f2c41ab9f2c.*Received/,
  );
  expect(rows[1]).toHaveTextContent(/2 before items captured/);
  expect(rows[2]).toHaveTextContent(/Started by Maria/);
});

test('shows a blocker above the job', async () => {
  await renderJob({...STARTED, timeline: [BLOCKER]});

  expect(screen.getByText("Maria can't finish: No access")).toBeOnTheScreen();
  expect(screen.getByText('Gate is locked')).toBeOnTheScreen();
});

test('leaves a blocker only in the timeline once the job is completed', async () => {
  const completion = buildEvent(2, 'completed', COMPLETED.completedAt);
  await renderJob({...COMPLETED, timeline: [BLOCKER, completion]});

  expect(screen.queryByText("Maria can't finish: No access")).toBeNull();
  expect(screen.getByText('No access · Gate is locked')).toBeOnTheScreen();
});

test('assigns a draft', async () => {
  await renderJob({status: 'draft', assigneeId: null, assigneeName: null});

  await pressButton('Assign');
  await pressButton(/Daniel Okafor/);

  expect(
    await screen.findByRole('button', {name: 'Reassign'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Daniel Okafor')).toBeOnTheScreen();
});

test('asks before reassigning a started job', async () => {
  const {server} = await renderJob(STARTED);

  await pressButton('Reassign');
  await pressButton(/Daniel Okafor/);

  expect(
    await screen.findByText(/Maria Santos has already started/),
  ).toBeOnTheScreen();
  expect(server.listRequests('POST /jobs/{id}/assign')).toEqual([]);
});

const cancelJob = async () => {
  await pressButton('More actions');
  await pressButton(/Cancel job/);
  await screen.findByText('Cancel this job?');
  await pressButton('Cancel job');
};

test('cancels a job after confirmation', async () => {
  await renderJob();

  await cancelJob();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('explains that a job completed meanwhile cannot be cancelled', async () => {
  const {server} = await renderJob(STARTED);
  server.failRoute('POST /jobs/{id}/cancel', 422, 'invalid_transition');

  await cancelJob();

  expect(
    await screen.findByText('This job has already been completed.'),
  ).toBeOnTheScreen();
});

test('offers neither Reassign nor Cancel for a completed job', async () => {
  await renderJob(COMPLETED);

  await pressButton('More actions');

  expect(await screen.findByText('Repeat this job')).toBeOnTheScreen();
  expect(screen.queryByText(/Reassign|Cancel job/)).toBeNull();
});

test('reports a storage outage as a check that could not run', async () => {
  const {server} = await renderJob(COMPLETED, [{}]);
  server.failRoute(
    'POST /jobs/{id}/integrity-check',
    503,
    'service_unavailable',
  );

  await pressButton('More actions');
  await pressButton(/Check integrity again/);

  expect(await screen.findByText(/^Couldn't check\./)).toBeOnTheScreen();
  expect(screen.getByText('1 item, unchanged since capture')).toBeOnTheScreen();
});

test('says that a missing job is unavailable', async () => {
  await renderScreen(JobDetailScreen, {params: {jobId: buildJob().id}});

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});
