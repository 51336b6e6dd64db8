const INITIAL_RETRY_DELAY_MS = 30 * 1000;
const MAX_RETRY_DELAY_MS = 30 * 60 * 1000;

/** @param {number} attemptCount Failed attempts so far, at least 1. */
export const calculateRetryDelay = attemptCount =>
  Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
