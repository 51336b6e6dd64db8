import {createHash} from 'node:crypto';
import {createFakeBilling} from './billing';
import {createFakeCamera} from './camera';
import {createFakeFiles} from './files';
import {createFakeLocation} from './location';
import {
  createFakeConnectivity,
  createFakeSocket,
  requireConnection,
} from './network';
import {createFakePermissions} from './permissions';
import {createFakeKeyValueStorage, createFakeTokenStorage} from './storage';
import {
  createFakeAppLifecycle,
  createFakeCrashReporter,
  createFakeDocumentPicker,
  createFakeLinks,
  createFakeLocale,
  createFakeLogger,
  createFakeNotifications,
  createFakeSharing,
} from './system';
import {createFakeTransfers} from './transfers';
import {
  FakeDateTimePicker,
  FakeMapView,
  FakePdfView,
  FakeVideoPlayer,
} from './views';

const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

const rejectRequest = async ({method, url}) => {
  throw new Error(`overrides.httpAdapter is required for ${method} ${url}`);
};

/**
 * In-memory services for Jest. Each fake carries its own controls, such as
 * `services.location.emitFix()`; `services.camera` and `services.sockets` hold
 * those of `CameraView` and `createSocket`. Requests through `httpAdapter` and
 * `transfers` fail while `connectivity` is offline.
 *
 * @param {Partial<import('@services/types').Services>} [overrides]
 */
export const createFakeServices = (overrides = {}) => {
  const {
    connectivity = createFakeConnectivity(),
    files = createFakeFiles({hashBytes}),
  } = overrides;
  const httpAdapter = requireConnection(
    overrides.httpAdapter ?? rejectRequest,
    connectivity,
  );
  const sockets = [];

  return {
    config: {apiUrl: 'https://api.fieldseal.test'},
    sockets,
    createSocket: url => {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1);
    },
    createBilling: createFakeBilling,
    appLifecycle: createFakeAppLifecycle(),
    connectivity,
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    files,
    transfers: createFakeTransfers({httpAdapter, files}),
    permissions: createFakePermissions(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    links: createFakeLinks(),
    documentPicker: createFakeDocumentPicker(files),
    locale: createFakeLocale(),
    device: {getAppVersion: () => '0.1.0'},
    logger: createFakeLogger(),
    crashReporter: createFakeCrashReporter(),
    ...createFakeCamera(files),
    MapView: FakeMapView,
    PdfView: FakePdfView,
    VideoPlayer: FakeVideoPlayer,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
    httpAdapter,
  };
};
