import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildJob, buildMedia} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import MediaItemScreen from './MediaItemScreen';

const CHECK_ROUTE = 'POST /media/{id}/integrity-check';
const VIDEO = {kind: 'video', durationS: 24};
const STAMPING_VIDEO = {
  ...VIDEO,
  processingState: 'stamping',
  thumbnailUrl: null,
  remoteUrl: null,
};

/** Opens the first of `items`. */
const renderItems = async (items, {role, mediaId, arrangeServer} = {}) => {
  const job = buildJob({status: 'in_progress'});
  const media = items.map(fields => buildMedia({jobId: job.id, ...fields}));
  const environment = createTestEnvironment({jobs: [job], media});
  arrangeServer?.(environment.server);
  const params = {jobId: job.id, mediaId: mediaId ?? media[0].id};
  const result = await renderScreen(MediaItemScreen, {
    ...environment,
    role,
    params,
  });
  return {...result, job, media};
};

test('shows the stamp data and the integrity result', async () => {
  await renderItems([{}]);

  expect(await screen.findByText('Unchanged since capture')).toBeOnTheScreen();
  [
    'Maria Santos',
    '418 Alder Street, Eastbrook',
    '44.05207, -123.08675 ±6 m',
    '12 m',
    '9f2c 41ab … 41ab',
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('shows the whole hash on request', async () => {
  await renderItems([{}]);

  await pressButton('Show the whole SHA-256 hash');

  expect(screen.getByText(/^(9f2c41ab ?){8}$/)).toBeOnTheScreen();
});

test('explains each review flag', async () => {
  await renderItems([
    {distanceM: 500, reviewFlags: ['off_site', 'clock_skew']},
  ]);

  expect(await screen.findByText('Off-site')).toBeOnTheScreen();
  expect(
    screen.getByText(/500 m from the job site.*about 6 m/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/more than 5 minutes off/)).toBeOnTheScreen();
});

test('lists a backfilled address apart from the stamped one', async () => {
  await renderItems([{address: null, resolvedAddress: '22 Mill Road'}]);

  expect(await screen.findByText('Address unavailable')).toBeOnTheScreen();
  expect(screen.getByText('22 Mill Road')).toBeOnTheScreen();
});

test('shows "Integrity failed" when a new check fails', async () => {
  const {server, media} = await renderItems([{}]);
  server.state.alteredMediaIds = [media[0].id];

  await pressButton('Check integrity again');

  expect(await screen.findByText('Integrity failed')).toBeOnTheScreen();
  expect(screen.queryByText('Unchanged since capture')).toBeNull();
});

test('keeps the last result, and says "Couldn\'t check" of that item only, in an outage', async () => {
  const {server} = await renderItems([{}, {phase: 'after'}]);
  server.failRoute(CHECK_ROUTE, 503, 'service_unavailable');

  await pressButton('Check integrity again');

  expect(await screen.findByText("Couldn't check")).toBeOnTheScreen();
  expect(screen.getByText('Unchanged since capture')).toBeOnTheScreen();
  await pressButton('Next item');
  expect(screen.queryByText("Couldn't check")).toBeNull();
});

test('follows a swipe, counting within the phase', async () => {
  await renderItems([{}, {phase: 'after'}, {}]);
  const {width} = Dimensions.get('window');

  fireEvent.scroll(await screen.findByTestId('media-pager'), {
    nativeEvent: {
      contentOffset: {x: 2 * width, y: 0},
      contentSize: {width: 3 * width, height: 300},
      layoutMeasurement: {width, height: 300},
    },
  });

  expect(
    screen.getByRole('heading', {name: 'After · 1 of 1'}),
  ).toBeOnTheScreen();
});

test('opens Compare on the current item', async () => {
  const {getCurrentRoute, job, media} = await renderItems([
    {},
    {phase: 'after'},
  ]);
  await pressButton('Next item');

  await pressButton('Compare before and after');

  expect(getCurrentRoute()).toEqual({
    name: 'Compare',
    params: {jobId: job.id, mediaId: media[1].id},
  });
});

test('says so when neither image of a photo loads', async () => {
  await renderItems([{}]);

  fireEvent(await screen.findByTestId('media-original'), 'error');
  fireEvent(screen.getByTestId('media-thumbnail'), 'error');

  expect(screen.getByText("The photo couldn't be loaded")).toBeOnTheScreen();
});

test('plays a video until its page is left', async () => {
  const {media} = await renderItems([VIDEO, {phase: 'after'}]);

  await pressButton('Play video');

  expect(screen.getByTestId('video-player').props.uri).toContain(
    media[0].remoteUrl,
  );
  await pressButton('Next item');
  expect(
    screen.queryByTestId('video-player', {includeHiddenElements: true}),
  ).toBeNull();
});

test('retries a failed playback with a fresh URL', async () => {
  const {server} = await renderItems([VIDEO]);
  await pressButton('Play video');
  fireEvent(screen.getByTestId('video-player'), 'error', new Error('401'));
  server.state.media[0].remoteUrl = '/files/fresh';

  await pressButton('Retry');

  expect((await screen.findByTestId('video-player')).props.uri).toMatch(
    /\/files\/fresh$/,
  );
});

test('shows "Adding stamp" until the video is ready', async () => {
  const {server, services, job} = await renderItems([STAMPING_VIDEO]);
  expect(await screen.findByText('Adding stamp')).toBeOnTheScreen();
  Object.assign(server.state.media[0], {
    processingState: 'ready',
    remoteUrl: '/files/stamped',
  });

  act(() =>
    services.sockets[0].emitMessage({type: 'job_changed', jobId: job.id}),
  );

  expect(
    await screen.findByRole('button', {name: 'Play video'}),
  ).toBeOnTheScreen();
});

test('reports a video that could not be stamped', async () => {
  await renderItems([
    {...VIDEO, processingState: 'failed', thumbnailUrl: null},
  ]);

  expect(
    await screen.findByText("The stamp couldn't be added"),
  ).toBeOnTheScreen();
});

test('shows staff the item from their agenda, without the check button', async () => {
  await renderItems([{}], {
    role: 'staff',
    arrangeServer: server =>
      server.failRoute('GET /jobs/{id}', 503, 'service_unavailable'),
  });

  expect(await screen.findByText('Unchanged since capture')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Check integrity again'}),
  ).toBeNull();
});

test('says that an item absent from the job was deleted', async () => {
  await renderItems([{}], {mediaId: 'deleted-id'});

  expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
});

test('loads again after an error', async () => {
  const {server} = await renderItems([{}], {
    arrangeServer: ({failRoute}) =>
      failRoute('GET /jobs/{id}', 500, 'internal_error'),
  });
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  server.restoreRoute('GET /jobs/{id}');

  fireEvent.press(retryButton);

  expect(await screen.findByText('Unchanged since capture')).toBeOnTheScreen();
});
