import {Platform} from 'react-native';
import {
  getBuildNumber,
  getModel,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

/**
 * @typedef {object} DeviceDetails
 * @property {string} model
 * @property {string} systemName
 * @property {string} systemVersion
 * @property {string} appVersion
 * @property {string} buildNumber
 */

/**
 * Omits the device's name and unique id, which identify a person.
 *
 * @returns {DeviceDetails}
 */
export const getDeviceDetails = () => ({
  model: getModel(),
  systemName: Platform.OS,
  systemVersion: getSystemVersion(),
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
});
