import {Linking} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import * as library from 'react-native-permissions';
import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {permissions} from './permissions';

jest.mock('react-native-device-info', () => ({isLocationEnabled: jest.fn()}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => {
  jest.clearAllMocks();
  isLocationEnabled.mockResolvedValue(true);
  library.check.mockResolvedValue('granted');
  library.request.mockResolvedValue('granted');
});

describe.each(PLATFORMS)('permissions on %s', platform => {
  selectPlatform(platform);
  const {camera, microphone} = {
    ios: {
      camera: 'ios.permission.CAMERA',
      microphone: 'ios.permission.MICROPHONE',
    },
    android: {
      camera: 'android.permission.CAMERA',
      microphone: 'android.permission.RECORD_AUDIO',
    },
  }[platform];

  it.each([
    ['checkCamera', 'check', camera],
    ['requestCamera', 'request', camera],
    ['checkMicrophone', 'check', microphone],
    ['requestMicrophone', 'request', microphone],
  ])('%s calls %s with %s', async (method, libraryMethod, permission) => {
    expect(await permissions[method]()).toBe('granted');
    expect(library[libraryMethod].mock.calls).toEqual([[permission]]);
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps %s to %s', async (result, status) => {
    library.request.mockResolvedValue(result);

    expect(await permissions.requestCamera()).toBe(status);
  });

  it('reports the system-wide location switch', async () => {
    isLocationEnabled.mockResolvedValue(false);

    expect(await permissions.checkLocation()).toBe('disabled');
  });

  it('requests alerts and sounds for notifications', async () => {
    expect(await permissions.requestNotifications()).toBe('granted');
    expect(library.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });

  it("opens the app's settings", async () => {
    await permissions.openSettings();

    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
});

describe('location permission on ios', () => {
  selectPlatform('ios');

  it('reports reduced accuracy as approximate', async () => {
    library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.checkLocation()).toBe('approximate');
  });

  it('does not check the accuracy without permission', async () => {
    library.check.mockResolvedValue('blocked');

    expect(await permissions.checkLocation()).toBe('blocked');
    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it('requests When In Use, then precise location', async () => {
    expect(await permissions.requestLocation()).toBe('granted');
    expect(library.request).toHaveBeenCalledWith(
      'ios.permission.LOCATION_WHEN_IN_USE',
    );
    expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'ProofStamp',
    });
  });

  it('stays approximate when the precise location prompt is not shown', async () => {
    library.requestLocationAccuracy.mockRejectedValueOnce(
      new Error('declined'),
    );
    library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.requestLocation()).toBe('approximate');
  });
});

describe('location permission on android', () => {
  selectPlatform('android');

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('maps fine %s with coarse %s to %s', async (fine, coarse, status) => {
    library.requestMultiple.mockResolvedValueOnce({
      [FINE]: fine,
      [COARSE]: coarse,
    });

    expect(await permissions.requestLocation()).toBe(status);
    expect(library.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('checks without a prompt', async () => {
    expect(await permissions.checkLocation()).toBe('granted');
    expect(library.requestMultiple).not.toHaveBeenCalled();
  });

  it('opens the location switch when it is off', async () => {
    isLocationEnabled.mockResolvedValue(false);

    await permissions.openSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
