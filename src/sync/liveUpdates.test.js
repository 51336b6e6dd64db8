import {shiftsApi} from '@api/shifts';
import {buildJob, buildShift} from '../../dev/testing/builders';
import {advanceTime} from '../../dev/testing/fieldWork';
import {
  createTestEnvironment,
  launchRuntime,
} from '../../dev/testing/testRuntime';

const {getLiveMap} = shiftsApi.endpoints;
const buildPosition = (time, lat) => ({
  lat,
  lon: -123,
  accuracyM: 8,
  at: `2027-01-12T${time}:00Z`,
});
const SHIFT = buildShift({position: buildPosition('10:02', 44)});

/** An owner with the live map loaded and the socket ready. */
const launchOwner = async () => {
  const environment = createTestEnvironment({shifts: [SHIFT]});
  const {server, services} = environment;
  const {store} = await launchRuntime(environment, 'owner');
  store.dispatch(getLiveMap.initiate());
  const emitEvent = async event => {
    services.sockets.at(-1).emitMessage(event);
    await advanceTime(0);
  };
  await advanceTime(0);
  services.sockets[0].emitOpen();
  await emitEvent({type: 'ready'});
  return {
    ...environment,
    emitEvent,
    emitPosition: position =>
      emitEvent({type: 'position', shiftId: SHIFT.id, position}),
    getMap: () => getLiveMap.select()(store.getState()).data,
    countMapRequests: () => server.listRequests('GET /live-map').length,
  };
};

/** Answers the next requests with the state at their arrival, once released. */
const delayMapResponses = server => {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  server.overrideRoute('GET /live-map', async (request, runRoute) => {
    const response = JSON.stringify(await runRoute());
    await released;
    return JSON.parse(response);
  });
  return () => {
    release();
    return advanceTime(0);
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the access token in the first message, not in the URL', async () => {
  const {services} = await launchOwner();

  const {accessToken} = await services.tokenStorage.readTokens();
  expect(services.sockets[0].url).toBe('wss://api.fieldseal.test/live');
  expect(services.sockets[0].sentMessages).toEqual([{accessToken}]);
});

test('moves a pin without a request', async () => {
  const {emitPosition, getMap, countMapRequests} = await launchOwner();
  const requestCount = countMapRequests();

  await emitPosition(buildPosition('10:05', 45));

  expect(getMap().staff[0].position.lat).toBe(45);
  expect(countMapRequests()).toBe(requestCount);
});

test('keeps the 10:05 position when a 10:00 position arrives after it', async () => {
  const {emitPosition, getMap} = await launchOwner();
  await emitPosition(buildPosition('10:05', 45));

  await emitPosition(buildPosition('10:00', 43));

  expect(getMap().staff[0].position.lat).toBe(45);
});

test('keeps a position that is newer than a response in flight', async () => {
  const {server, emitEvent, emitPosition, getMap} = await launchOwner();
  const releaseResponses = delayMapResponses(server);
  await emitEvent({type: 'job_changed'});
  await emitPosition(buildPosition('10:05', 45));

  await releaseResponses();

  expect(getMap().staff[0].position.lat).toBe(45);
});

test('refetches the map for a position of an unknown shift', async () => {
  const {server, emitEvent, getMap} = await launchOwner();
  const shift = buildShift({position: buildPosition('10:05', 45)});
  server.state.shifts = [shift];

  await emitEvent({type: 'position', shiftId: shift.id, ...shift});

  expect(getMap().staff[0].shiftId).toBe(shift.id);
});

test.each(['job_changed', 'shift_changed', 'staff_changed', 'resync'])(
  'refetches the map after %s',
  async type => {
    const {server, emitEvent, getMap} = await launchOwner();
    server.state.jobs.push(buildJob());

    await emitEvent({type});

    expect(getMap().jobs).toHaveLength(1);
  },
);

test('refetches again for an event that arrives during a request', async () => {
  const {server, emitEvent, getMap} = await launchOwner();
  const releaseResponses = delayMapResponses(server);
  await emitEvent({type: 'job_changed'});
  server.state.jobs.push(buildJob());
  await emitEvent({type: 'job_changed'});

  await releaseResponses();

  expect(getMap().jobs).toHaveLength(1);
});

test('reconnects and refetches what it missed', async () => {
  const {server, services, emitEvent, getMap} = await launchOwner();
  services.sockets[0].emitClose(1012);
  server.state.shifts = [];

  await advanceTime(1000);
  await emitEvent({type: 'ready'});

  expect(services.sockets).toHaveLength(2);
  expect(getMap().staff).toEqual([]);
});

test('waits 2 to 4 s after the third consecutive failure', async () => {
  const {services} = await launchOwner();
  for (const delayMs of [1000, 2000]) {
    services.sockets.at(-1).emitClose(1006);
    await advanceTime(delayMs);
  }

  services.sockets[2].emitClose(1006);

  await advanceTime(1999);
  expect(services.sockets).toHaveLength(3);
  await advanceTime(2001);
  expect(services.sockets).toHaveLength(4);
});

test('refreshes an expired token and reconnects without a timer', async () => {
  const {server, services} = await launchOwner();

  services.sockets[0].emitClose(4401);
  await advanceTime(0);
  services.sockets[1].emitOpen();

  const {accessToken} = await services.tokenStorage.readTokens();
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(services.sockets[1].sentMessages).toEqual([{accessToken}]);
});

test('stops reconnecting when the refresh is rejected', async () => {
  const {server, services} = await launchOwner();
  server.revokeRefreshTokens();

  services.sockets[0].emitClose(4401);
  await advanceTime(120_000);

  expect(services.sockets).toHaveLength(1);
});

test('replaces a socket that is silent for 60 s', async () => {
  const {services} = await launchOwner();

  await advanceTime(61_000);

  expect(services.sockets.map(socket => socket.readyState)).toEqual([3, 0]);
});

test('waits while offline and reconnects at once afterwards', async () => {
  const {services} = await launchOwner();
  services.connectivity.setConnected(false);
  await advanceTime(120_000);

  services.connectivity.setConnected(true);
  await advanceTime(0);

  expect(services.sockets.map(socket => socket.readyState)).toEqual([3, 0]);
});

test('sends no token on a socket that opens after sign-out', async () => {
  const environment = createTestEnvironment();
  const {sessionManager} = await launchRuntime(environment, 'owner');
  await advanceTime(0);
  const [socket] = environment.services.sockets;
  await sessionManager.endSession();

  socket.emitOpen();

  expect(socket.sentMessages).toEqual([]);
});
