import * as Sentry from '@sentry/react-native';
import {redactText} from './redaction';

const sanitizeFrame = frame => ({
  // In a debug build the name is a Metro URL with a query string.
  filename: frame.filename?.split('?')[0],
  function: frame.function,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const sanitizeException = ({type, value, mechanism, stacktrace}) => ({
  type,
  value: value && redactText(value),
  mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
  stacktrace: stacktrace?.frames && {
    frames: stacktrace.frames.map(sanitizeFrame),
  },
});

/** Rebuilds the event from an allowlist, so a field that the SDK adds later is not sent. */
const sanitizeEvent = (event, {model, systemName, systemVersion}) => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  dist: event.dist,
  exception: event.exception?.values && {
    values: event.exception.values.map(sanitizeException),
  },
  contexts: {
    device: {model},
    os: {name: systemName, version: systemVersion},
  },
});

/**
 * Starts Sentry when `dsn` is set. Errors are logged either way.
 *
 * @param {{dsn?: string, deviceDetails: import('./device').DeviceDetails, logger: import('./types').Logger}} options
 * @returns {import('./types').Services['crashReporter']}
 */
export const createCrashReporter = ({dsn, deviceDetails, logger}) => {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `com.fieldseal.app@${deviceDetails.appVersion}+${deviceDetails.buildNumber}`,
      dist: deviceDetails.buildNumber,
      // The native SDKs store events on disk and bypass `beforeSend`. Without
      // them, the fetch transport drops an event that it cannot deliver.
      enableNative: false,
      // The defaults record request URLs and console output as breadcrumbs.
      defaultIntegrations: false,
      integrations: [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
        Sentry.dedupeIntegration(),
      ],
      maxBreadcrumbs: 0,
      sendClientReports: false,
      sendDefaultPii: false,
      beforeSend: (event, hint) => {
        hint.attachments = [];
        return sanitizeEvent(event, deviceDetails);
      },
    });
  }

  return {
    reportError: error => {
      logger.logError('Unexpected error', error);
      if (dsn) {
        Sentry.captureException(error);
      }
    },
  };
};
