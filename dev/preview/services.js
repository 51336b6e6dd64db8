import {version} from '../../package.json';
import {createFakeBilling} from '../fakes/billing';
import {createFakePermissions} from '../fakes/permissions';
import {
  createFakeKeyValueStorage,
  createFakeTokenStorage,
} from '../fakes/storage';
import {
  createFakeAppLifecycle,
  createFakeDocumentPicker,
  createFakeLinks,
  createFakeNotifications,
  createFakeSharing,
} from '../fakes/system';
import {createBrowserFiles} from './files';
import {createBrowserLocation} from './location';
import {createNetworkServices} from './network';
import {createLocalStorageMap, openPersistentMap} from './persistence';
import {createCameraView} from './views/CameraView';
import DateTimePicker from './views/DateTimePicker';
import {createMapView} from './views/MapView';
import PdfView from './views/PdfView';
import VideoPlayer from './views/VideoPlayer';

const createPermissions = settings =>
  createFakePermissions(
    {
      get: name => settings.getValue()[`${name}Permission`],
      set: (name, status) => settings.update({[`${name}Permission`]: status}),
    },
    {
      get: () => settings.getValue().promptResult,
      set: (name, promptResult) => settings.update({promptResult}),
    },
  );

/**
 * Each `deviceName` has its own storage, like a separate phone.
 *
 * @returns {Promise<import('@services/types').Services>}
 */
export const createBrowserServices = async ({deviceName, settings}) => {
  const files = await createBrowserFiles(deviceName);
  const items = await openPersistentMap(`${deviceName}:items`);

  return {
    config: {apiUrl: import.meta.env.API_URL},
    ...createNetworkServices({settings, files}),
    createBilling: createFakeBilling,
    appLifecycle: createFakeAppLifecycle(),
    keyValueStorage: createFakeKeyValueStorage(items),
    tokenStorage: createFakeTokenStorage(createLocalStorageMap(deviceName)),
    files,
    permissions: createPermissions(settings),
    location: createBrowserLocation(settings),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    documentPicker: createFakeDocumentPicker(files),
    locale: {
      getLanguageTags: () => [settings.getValue().language],
      getCountry: () => 'US',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getUtcOffsetMinutes: date => -date.getTimezoneOffset(),
    },
    device: {getAppVersion: () => version},
    // The app logs failures that it handles, such as a request made offline.
    logger: {logInfo: console.info, logError: console.warn},
    crashReporter: {reportError: console.error},
    CameraView: createCameraView({files, settings}),
    MapView: createMapView(settings),
    PdfView,
    VideoPlayer,
    DateTimePicker,
  };
};
