import {selectServerAgenda} from '@api/agenda';
import {baseApi} from '@api/baseApi';
import {geoApi} from '@api/geo';
import {jobsApi} from '@api/jobs';
import {buildJob, STAFF_MEMBER} from '../../dev/testing/builders';
import {
  advanceTime,
  installFakeTimers,
  launchStaffPhone,
} from '../../dev/testing/fieldWork';

installFakeTimers();

const readStoredCache = ({services}) =>
  services.keyValueStorage.items.get(`cache:${STAFF_MEMBER.id}:queries`);

test('keeps the agenda when newer results exceed the size limit', async () => {
  const jobs = Array.from({length: 30}, () =>
    buildJob({notes: 'x'.repeat(20000)}),
  );
  const phone = await launchStaffPhone({jobs});
  await advanceTime(1);
  jobs.forEach(({id}) =>
    phone.runtime.store.dispatch(jobsApi.endpoints.getJob.initiate(id)),
  );
  await advanceTime(1000);
  await phone.setConnected(false);

  await phone.relaunch();

  expect(readStoredCache(phone).length).toBeLessThan(801000);
  expect(selectServerAgenda(phone.runtime.store.getState())).toHaveLength(30);
});

test('stores no address lookup', async () => {
  const phone = await launchStaffPhone();

  await phone.runtime.store.dispatch(
    geoApi.endpoints.getReverseAddress.initiate({lat: 44, lon: -123}),
  );
  await advanceTime(1000);

  expect(readStoredCache(phone)).toContain('getAgenda');
  expect(readStoredCache(phone)).not.toContain('Alder Street');
});

test('saves at once when the app leaves the foreground', async () => {
  const phone = await launchStaffPhone();
  phone.server.state.jobs.push(buildJob({title: 'Window clean'}));
  phone.runtime.store.dispatch(baseApi.util.invalidateTags(['Job']));
  await advanceTime();

  phone.services.appLifecycle.setActive(false);
  await advanceTime();

  expect(readStoredCache(phone)).toContain('Window clean');
});
