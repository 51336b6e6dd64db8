import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildMedia} from '../../../dev/testing/builders';
import {
  advanceTime,
  buildRunningJob,
  installFakeTimers,
} from '../../../dev/testing/fieldWork';
import {leaveAndReturn, pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestEnvironment} from '../../../dev/testing/testRuntime';
import CameraScreen from './CameraScreen';

installFakeTimers();

beforeEach(() => jest.setSystemTime(new Date('2027-01-12T18:42:07Z')));

const job = buildRunningJob();

const renderCamera = async ({phase = 'before', media, statuses = {}} = {}) => {
  const environment = createTestEnvironment({jobs: [job], media});
  const {permissions, location} = environment.services;
  Object.entries(statuses).forEach(([name, status]) => {
    permissions.setStatus(name, status);
    permissions.setPromptResult(name, status);
  });
  const result = await renderScreen(CameraScreen, {
    ...environment,
    role: 'staff',
    params: {jobId: job.id, phase},
  });
  return {...result, emitFix: fix => act(async () => location.emitFix(fix))};
};

const renderWithFix = async options => {
  const result = await renderCamera(options);
  await result.emitFix();
  return result;
};

const startRecording = async options => {
  const result = await renderWithFix(options);
  await pressButton('Video', 'tab');
  await pressButton('Start recording');
  return result;
};

const passTime = durationMs => act(() => advanceTime(durationMs));
const getShutter = () => screen.getByRole('button', {name: 'Take photo'});
const getCameraProps = () => screen.getByTestId('camera-view').props;

const listSentMetadata = server =>
  server
    .listRequests('POST /media')
    .map(({body}) => JSON.parse(body.fields.metadata));

describe('the fix', () => {
  test.each([120, null])('of accuracy %p disables the shutter', async value => {
    const {emitFix} = await renderCamera();

    await emitFix({accuracyM: value});

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
  });

  test('expires after 30 s', async () => {
    await renderWithFix();
    expect(getShutter()).toBeEnabled();

    await passTime(31000);

    expect(getShutter()).toBeDisabled();
  });

  test('is discarded when the app returns from the background', async () => {
    const {services} = await renderWithFix();

    await leaveAndReturn(services);

    expect(getShutter()).toBeDisabled();
  });

  test('with a date 1024 weeks in the past is stamped with today’s', async () => {
    const {emitFix, services} = await renderCamera();
    await emitFix({timestampMs: Date.now() - 1024 * 7 * 86400000});

    await pressButton('Take photo');

    expect(services.camera.captures[0].stampText).toContain('2027-01-12');
  });

  test('of each capture supplies its own mock flag', async () => {
    const {emitFix, server} = await renderCamera();

    for (const isMocked of [true, false, null]) {
      await emitFix({isMocked});
      await pressButton('Take photo');
    }

    expect(listSentMetadata(server).map(item => item.isMockLocation)).toEqual([
      true,
      false,
      null,
    ]);
  });

  test('500 m from the site warns without blocking', async () => {
    const {emitFix} = await renderCamera();

    await emitFix({lat: 44.056567});

    expect(screen.getByText(/500 m from the job site/)).toBeOnTheScreen();
    expect(getShutter()).toBeEnabled();
  });

  test('is no longer watched after leaving', async () => {
    const {services} = await renderWithFix();

    await pressButton('Done');

    expect(services.location.getWatchCount()).toBe(0);
  });
});

describe('a photo', () => {
  test('is burned and uploaded with the previewed stamp', async () => {
    const stampText =
      '44.05207, -123.08675 ±6 m · 418 Alder Street, Eastbrook · 2027-01-12 10:42:07 (UTC-08:00)';
    const {server, services} = await renderWithFix();

    await pressButton('Take photo');

    expect(screen.getByText(stampText)).toBeOnTheScreen();
    expect(services.camera.captures).toMatchObject([{stampText}]);
    expect(server.state.media).toMatchObject([{stampText, phase: 'before'}]);
  });

  test('taken offline has no address, even after an earlier lookup', async () => {
    const {services, store} = await renderWithFix();
    act(() => services.connectivity.setConnected(false));

    await pressButton('Take photo');

    expect(store.getState().queue.entries[0].payload).toMatchObject({
      address: null,
      stampText: expect.stringContaining(' · Address unavailable · '),
    });
  });

  test('neither waits for the lookup nor reuses a distant address', async () => {
    const {server, emitFix} = await renderWithFix();
    server.pauseRoute('GET /geo/reverse');
    await emitFix({lat: 44.0535});

    await pressButton('Take photo');

    expect(listSentMetadata(server)).toMatchObject([{address: null}]);
  });

  test('is refused on a full phone', async () => {
    const {services} = await renderWithFix();
    services.files.setFreeSpace(1000);

    await pressButton('Take photo');

    expect(screen.getByText(/This phone is nearly full/)).toBeOnTheScreen();
    expect(services.camera.captures).toEqual([]);
  });

  test('that the camera fails to take is reported', async () => {
    const {services} = await renderWithFix();
    services.camera.setCaptureError(new Error('session interrupted'));

    await pressButton('Take photo');

    expect(screen.getByText("That wasn't saved. Try again.")).toBeOnTheScreen();
  });
});

describe('a video', () => {
  test('shows its timer and can be stopped after the fix expires', async () => {
    const {server} = await startRecording();
    await passTime(45000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:45 / 1:00');

    await pressButton('Stop recording');

    expect(server.state.media).toMatchObject([{kind: 'video'}]);
  });

  test('stops at 60 s', async () => {
    const {server} = await startRecording();

    await passTime(60000);

    expect(server.state.media).toMatchObject([{kind: 'video'}]);
  });

  test('is saved before the screen closes', async () => {
    const {server, getCurrentRoute} = await startRecording();

    await pressButton('Close');

    expect(server.state.media).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('is silent when the microphone is denied', async () => {
    await renderWithFix({statuses: {microphone: 'denied'}});

    await pressButton('Video', 'tab');

    expect(screen.getByText(/videos have no sound/)).toBeOnTheScreen();
    expect(getCameraProps()).toMatchObject({
      mode: 'video',
      isAudioEnabled: false,
    });
  });
});

test.each([
  ['Turn torch on', {isTorchOn: true}],
  ['Zoom 2×', {zoom: 2}],
])('%s reaches the camera', async (name, props) => {
  await renderCamera();

  await pressButton(name);

  expect(getCameraProps()).toMatchObject(props);
});

test('Match before overlays the first photo without an after item', async () => {
  const media = ['before', 'before', 'after'].map(phase =>
    buildMedia({jobId: job.id, phase}),
  );
  await renderWithFix({phase: 'after', media});

  await pressButton('Match before');

  expect(screen.getByTestId('reference-overlay').props.source.uri).toContain(
    media[1].thumbnailUrl,
  );
});

describe('access', () => {
  test.each([
    ['camera', 'denied', 'Camera access is off'],
    ['camera', 'blocked', 'Camera access is off'],
    ['location', 'denied', 'Location access is off'],
    ['location', 'blocked', 'Location access is off'],
    ['location', 'approximate', 'Precise location is off'],
    ['location', 'disabled', 'Location is switched off'],
  ])('%s %s is explained with Settings', async (name, status, title) => {
    const {services} = await renderCamera({statuses: {[name]: status}});

    await pressButton('Settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
    expect(services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('the camera is requested once, and location only on a tap', async () => {
    const {services} = await renderCamera({
      statuses: {camera: 'denied', location: 'denied'},
    });

    await leaveAndReturn(services);

    expect(services.permissions.requestedNames).toEqual(['camera']);
  });

  test('the camera opens on the return from Settings', async () => {
    const {services} = await renderCamera({statuses: {camera: 'blocked'}});

    await leaveAndReturn(services, () =>
      services.permissions.setStatus('camera', 'granted'),
    );

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('switching location off while the camera is open is noticed', async () => {
    const {services} = await renderWithFix();
    services.permissions.setStatus('location', 'disabled');

    await act(async () => services.location.emitError('unavailable'));

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });
});

test('restarts a failed camera on Retry', async () => {
  await renderCamera();
  fireEvent(screen.getByTestId('camera-view'), 'error', new Error('in use'));

  await pressButton('Retry');

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});
