import {redactText} from './redaction';

/** An error's other properties can hold a request's URL, headers and body. */
const describeError = error =>
  error instanceof Error
    ? `${error.name}: ${error.message}`
    : String(error?.message ?? error?.code ?? error);

/**
 * Writes to the system log (Logcat or the iOS console).
 *
 * @param {import('./device').DeviceDetails} deviceDetails
 * @returns {import('./types').Logger}
 */
export const createLogger = ({
  model,
  systemName,
  systemVersion,
  appVersion,
  buildNumber,
}) => {
  const prefix = `[Fieldseal ${appVersion} (${buildNumber}); ${model}; ${systemName} ${systemVersion}]`;

  return {
    logInfo: message => console.info(`${prefix} ${redactText(message)}`),
    // `console.error` would raise a native exception report for a handled error.
    logError: (message, error) =>
      console.warn(
        `${prefix} ${redactText(`${message}: ${describeError(error)}`)}`,
      ),
  };
};
