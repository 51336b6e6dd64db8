import {baseApi} from '@api/baseApi';
import {EntryType} from '@domain/queueEntries';
import {selectIsLocationBlocked, selectOpenShift} from '@redux/trackingSlice';
import {buildShift} from '../../dev/testing/builders';
import {
  advanceTime,
  launchStaffPhone,
  installFakeTimers,
} from '../../dev/testing/fieldWork';

installFakeTimers();

const HOUR_MS = 60 * 60 * 1000;

const launchOnShift = () => launchStaffPhone({shifts: [buildShift()]});

/** Moves the clock without running timers, as in Android's background. */
const emitFixes = async ({services}, count, intervalMs) => {
  for (let index = 0; index < count; index += 1) {
    services.location.emitFix();
    await advanceTime();
    jest.setSystemTime(Date.now() + intervalMs);
  }
};

const getSharingState = ({services}) => ({
  watchCount: services.location.getWatchCount(),
  hasService: services.notifications.shiftService !== null,
});

const SHARING = {watchCount: 1, hasService: true};
const NOT_SHARING = {watchCount: 0, hasService: false};

test('watches nothing without a shift', async () => {
  expect(getSharingState(await launchStaffPhone())).toEqual(NOT_SHARING);
});

test('shows a notification while sharing', async () => {
  const phone = await launchOnShift();

  expect(phone.services.notifications.shiftService).toEqual({
    channelName: 'Shift',
    title: 'On shift',
    body: 'Your location is being shared',
  });
});

test('ten stationary minutes with paused timers send ten pings', async () => {
  const phone = await launchOnShift();
  phone.services.appLifecycle.setActive(false);

  await emitFixes(phone, 120, 5000);

  expect(phone.server.state.pings).toHaveLength(10);
});

test('moving 55 m sends a ping before the minute ends', async () => {
  const phone = await launchOnShift();
  await emitFixes(phone, 1, 5000);

  phone.services.location.emitFix({lat: 44.05257});
  await advanceTime();

  expect(phone.server.state.pings).toMatchObject([
    {lat: 44.05207},
    {lat: 44.05257},
  ]);
});

test('asks a silent provider for a fix each minute', async () => {
  const phone = await launchOnShift();

  await advanceTime(3 * 60000);

  expect(phone.server.state.pings).toHaveLength(3);
});

test('the first request after a backlog of 600 pings holds the newest 500', async () => {
  const phone = await launchOnShift();
  await phone.setConnected(false);
  await emitFixes(phone, 599, 60000);
  phone.services.location.emitFix({lat: 45});
  await advanceTime();

  await phone.setConnected(true);

  const requests = phone.server.listRequests('POST /pings');
  expect(requests.map(({body}) => body.pings.length)).toEqual([500, 100]);
  expect(requests[0].body.pings.at(-1).lat).toBe(45);
});

test('resumes after an offline relaunch', async () => {
  const phone = await launchStaffPhone();
  await phone.setConnected(false);
  await phone.startShift();

  await phone.relaunch();

  expect(getSharingState(phone)).toEqual(SHARING);
});

test('waits for the foreground before it starts', async () => {
  const phone = await launchStaffPhone();
  phone.services.appLifecycle.setActive(false);
  await phone.startShift();
  const stateInBackground = getSharingState(phone);

  phone.services.appLifecycle.setActive(true);
  await advanceTime();

  expect([stateInBackground, getSharingState(phone)]).toEqual([
    NOT_SHARING,
    SHARING,
  ]);
});

test('stops when the shift is ended offline', async () => {
  const phone = await launchOnShift();
  await phone.setConnected(false);

  await phone.enqueue(EntryType.shiftEnd, {
    shiftId: phone.server.state.shifts[0].id,
    endedAt: new Date().toISOString(),
  });

  expect(getSharingState(phone)).toEqual(NOT_SHARING);
});

test('stops at sign-out', async () => {
  const phone = await launchOnShift();

  await phone.runtime.sessionManager.endSession();

  expect(getSharingState(phone)).toEqual(NOT_SHARING);
});

test('stops at 16 h without a ping', async () => {
  const phone = await launchOnShift();
  jest.setSystemTime(Date.now() + 16 * HOUR_MS);

  await emitFixes(phone, 1, 0);

  expect(getSharingState(phone)).toEqual(NOT_SHARING);
  expect(selectOpenShift(phone.runtime.store.getState())).toBeNull();
  expect(phone.server.state.pings).toEqual([]);
});

test('stops when the server has closed the shift', async () => {
  const phone = await launchOnShift();
  phone.server.state.shifts[0].endedAt = new Date().toISOString();

  phone.runtime.store.dispatch(baseApi.util.invalidateTags(['Shift']));
  await advanceTime();

  expect(getSharingState(phone)).toEqual(NOT_SHARING);
});

test('reports revoked location access and keeps the shift open', async () => {
  const phone = await launchOnShift();
  phone.services.permissions.setStatus('location', 'blocked');

  phone.services.location.emitError('permission_denied');
  await advanceTime();

  const state = phone.runtime.store.getState();
  expect(selectIsLocationBlocked(state)).toBe(true);
  expect(selectOpenShift(state)).not.toBeNull();
});
