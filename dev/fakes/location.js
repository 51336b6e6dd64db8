const DEFAULT_READING = {
  lat: 44.05207,
  lon: -123.08675,
  accuracyM: 6,
  isMocked: false,
};

/**
 * Delivers a fix only when `emitFix` is called.
 * Controls: `emitFix`, `emitError`, `getWatchCount`.
 */
export const createFakeLocation = () => {
  const watchers = new Set();
  let reading = DEFAULT_READING;
  let currentError = null;

  const createFix = () => ({...reading, timestampMs: Date.now()});

  return {
    watchFixes: (onFix, onError) => {
      const watcher = {onFix, onError};
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    getCurrentFix: async () => {
      if (currentError) {
        throw currentError;
      }
      return createFix();
    },

    /** @param {Partial<import('@services/types').LocationFix>} [changes] Omitted fields keep their last value. */
    emitFix: (changes = {}) => {
      reading = {...reading, ...changes};
      currentError = null;
      const fix = {...createFix(), ...changes};
      [...watchers].forEach(({onFix}) => onFix(fix));
    },
    /** `getCurrentFix` also rejects with `code`, until the next `emitFix`. */
    emitError: code => {
      currentError = {code};
      [...watchers].forEach(({onError}) => onError?.(currentError));
    },
    getWatchCount: () => watchers.size,
  };
};
