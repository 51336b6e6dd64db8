import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'ProofStamp';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

const isIos = () => Platform.OS === 'ios';

const getCameraPermission = () =>
  isIos() ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const getMicrophonePermission = () =>
  isIos() ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

const resolveIosLocation = async shouldPrompt => {
  const result = await (shouldPrompt ? request : check)(
    PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  );
  if (STATUS_BY_RESULT[result] !== 'granted') {
    return STATUS_BY_RESULT[result];
  }
  const accuracy = shouldPrompt
    ? // The request rejects when iOS declines to show its prompt.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      }).catch(() => checkLocationAccuracy())
    : await checkLocationAccuracy();
  return accuracy === 'full' ? 'granted' : 'approximate';
};

const resolveAndroidLocation = async shouldPrompt => {
  // Android ignores a request for fine location that omits coarse location.
  const results = await (shouldPrompt ? requestMultiple : checkMultiple)([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const isCoarseOnly =
    results[ACCESS_FINE_LOCATION] !== RESULTS.GRANTED &&
    results[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
  return isCoarseOnly
    ? 'approximate'
    : STATUS_BY_RESULT[results[ACCESS_FINE_LOCATION]];
};

const resolveLocation = async ({shouldPrompt}) => {
  // iOS reports the system-wide switch as a blocked permission, so it is read first.
  if (!(await isLocationEnabled())) {
    return 'disabled';
  }
  return isIos()
    ? resolveIosLocation(shouldPrompt)
    : resolveAndroidLocation(shouldPrompt);
};

/** @type {import('./types').Permissions} */
export const permissions = {
  checkCamera: async () => STATUS_BY_RESULT[await check(getCameraPermission())],
  requestCamera: async () =>
    STATUS_BY_RESULT[await request(getCameraPermission())],
  checkMicrophone: async () =>
    STATUS_BY_RESULT[await check(getMicrophonePermission())],
  requestMicrophone: async () =>
    STATUS_BY_RESULT[await request(getMicrophonePermission())],
  checkLocation: () => resolveLocation({shouldPrompt: false}),
  requestLocation: () => resolveLocation({shouldPrompt: true}),
  requestNotifications: async () =>
    STATUS_BY_RESULT[(await requestNotifications(['alert', 'sound'])).status],
  // The app's own settings page on Android has no system-wide location switch.
  openSettings: async () =>
    !isIos() && !(await isLocationEnabled())
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
