import {FIELDSEAL_MAPBOX_TOKEN, FIELDSEAL_SENTRY_DSN} from '@env';
import {Linking} from 'react-native';
import {appLifecycle} from './appLifecycle';
import {createBilling} from './billing';
import CameraView from './camera/CameraView';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import DateTimePicker from './DateTimePicker';
import {getDeviceDetails} from './device';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {keyValueStorage} from './keyValueStorage';
import {locale} from './locale';
import {createLocation} from './location';
import {createLogger} from './logger';
import {createMapView} from './map/createMapView';
import {createNotifications} from './notifications';
import PdfView from './PdfView';
import {permissions} from './permissions';
import {sharing} from './sharing';
import {createTokenStorage} from './tokenStorage';
import {createTransfers} from './transfers';
import VideoPlayer from './VideoPlayer';

/**
 * Builds the phone's services. It configures process-wide libraries, so call it once.
 *
 * @param {{apiUrl: string}} config
 * @returns {import('./types').Services}
 */
export const createNativeServices = ({apiUrl}) => {
  if (!apiUrl) {
    throw new Error('apiUrl is empty; set FIELDSEAL_API_URL and rebuild');
  }
  const deviceDetails = getDeviceDetails();
  const logger = createLogger(deviceDetails);

  return {
    // First, so that it reports a failure in the services below.
    crashReporter: createCrashReporter({
      dsn: FIELDSEAL_SENTRY_DSN,
      deviceDetails,
      logger,
    }),
    config: {apiUrl: apiUrl.replace(/\/+$/, '')},
    createSocket: url => new WebSocket(url),
    createBilling,
    appLifecycle,
    connectivity: createConnectivity(),
    keyValueStorage,
    tokenStorage: createTokenStorage(),
    files,
    transfers: createTransfers(),
    permissions,
    location: createLocation(),
    notifications: createNotifications(),
    sharing,
    links: {openUrl: url => Linking.openURL(url)},
    documentPicker,
    locale,
    device: {getAppVersion: () => deviceDetails.appVersion},
    logger,
    CameraView,
    MapView: createMapView({accessToken: FIELDSEAL_MAPBOX_TOKEN, logger}),
    PdfView,
    VideoPlayer,
    DateTimePicker,
  };
};
