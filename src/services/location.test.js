import Geolocation from 'react-native-geolocation-service';
import {
  mockAppState,
  PLATFORMS,
  selectPlatform,
} from '../../dev/testing/platforms';
import {createLocation} from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    clearWatch: jest.fn(),
    getCurrentPosition: jest.fn(),
    watchPosition: jest.fn(() => 0),
  },
  PositionError: {PERMISSION_DENIED: 1},
}));

const NOW_MS = Date.parse('2027-01-12T18:00:00Z');
const GPS_ROLLOVER_MS = 1024 * 7 * 24 * 60 * 60 * 1000;

const setAppState = mockAppState();

const buildPosition = ({accuracy = 6, ...overrides} = {}) => ({
  coords: {latitude: 44.05207, longitude: -123.08675, accuracy},
  timestamp: NOW_MS,
  ...overrides,
});
const emitPosition = overrides =>
  Geolocation.watchPosition.mock.lastCall[0](buildPosition(overrides));
const emitError = code => Geolocation.watchPosition.mock.lastCall[1]({code});

const collectFixes = () => {
  const fixes = [];
  createLocation().watchFixes(fix => fixes.push(fix));
  return fixes;
};

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('location on %s', platform => {
  selectPlatform(platform);

  it('starts an unfiltered watch with the background indicator', () => {
    collectFixes();

    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: {ios: -1, android: 0}[platform],
      interval: 5000,
      fastestInterval: 2000,
      forceRequestLocation: true,
      pauseUpdatesAutomatically: false,
      showLocationDialog: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  it('converts a position to a location fix', () => {
    const fixes = collectFixes();

    emitPosition({timestamp: NOW_MS + 0.25});

    expect(fixes).toEqual([
      {
        lat: 44.05207,
        lon: -123.08675,
        accuracyM: 6,
        isMocked: null,
        timestampMs: NOW_MS,
      },
    ]);
  });

  it.each([-1, 0])('treats an accuracy of %d as missing', accuracy => {
    const fixes = collectFixes();

    emitPosition({accuracy});

    expect(fixes[0].accuracyM).toBeNull();
  });

  it('takes the mocked flag from each position', () => {
    const fixes = collectFixes();

    [true, false, true].forEach(mocked => emitPosition({mocked}));

    expect(fixes.map(fix => fix.isMocked)).toEqual([true, false, true]);
  });

  it('drops a cached first position and its repetition', () => {
    const fixes = collectFixes();

    emitPosition({timestamp: NOW_MS - 30_001});
    emitPosition({timestamp: NOW_MS - 30_001});

    expect(fixes).toEqual([]);
  });

  it('delivers a live stream whose dates are 1024 weeks in the past', () => {
    const fixes = collectFixes();

    [0, 2000, 4000].forEach(offsetMs =>
      emitPosition({timestamp: NOW_MS - GPS_ROLLOVER_MS + offsetMs}),
    );

    expect(fixes).toHaveLength(2);
  });

  it('keeps the one native watch until the last subscriber leaves', () => {
    const location = createLocation();
    const onShiftFix = jest.fn();
    const unsubscribeCamera = location.watchFixes(jest.fn());
    const unsubscribeShift = location.watchFixes(onShiftFix);

    unsubscribeCamera();
    unsubscribeCamera();
    emitPosition();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
    expect(onShiftFix).toHaveBeenCalledTimes(1);
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();

    unsubscribeShift();
    expect(Geolocation.clearWatch.mock.calls).toEqual([[0]]);
  });

  it.each([
    [1, 'permission_denied'],
    [2, 'unavailable'],
  ])('reports error %d as %s', (nativeCode, code) => {
    const onError = jest.fn();
    createLocation().watchFixes(jest.fn(), onError);

    emitError(nativeCode);

    expect(onError).toHaveBeenCalledWith({code});
  });

  it('restarts a failed watch after 5 s', () => {
    collectFixes();

    emitError(2);
    jest.advanceTimersByTime(5000);

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('keeps a watch that recovers by itself', () => {
    collectFixes();

    emitError(2);
    emitPosition();
    jest.advanceTimersByTime(5000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('defers a restart until the app returns to the foreground', () => {
    collectFixes();
    setAppState('background');

    emitError(1);
    jest.advanceTimersByTime(5000);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);

    setAppState('active');
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart after the last subscriber leaves', () => {
    const unsubscribe = createLocation().watchFixes(jest.fn());
    emitError(2);

    unsubscribe();
    jest.advanceTimersByTime(5000);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('requests an uncached current fix with a timeout', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onPosition =>
      onPosition(buildPosition()),
    );

    const fix = await createLocation().getCurrentFix();

    expect(fix.lat).toBe(44.05207);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
      maximumAge: 0,
      timeout: 15000,
    });
  });

  it('rejects the current fix with a code', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
      onError({code: 3}),
    );

    await expect(createLocation().getCurrentFix()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
