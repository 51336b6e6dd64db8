const MAX_FIX_AGE_MS = 30 * 1000;
export const MAX_FIX_ACCURACY_M = 50;

const MAX_ON_SITE_DISTANCE_M = 300;

/**
 * @param {import('@services/types').LocationFix | null} fix
 * @param {number} ageMs Measured from receipt, because providers report wrong dates.
 */
export const isFixUsable = (fix, ageMs) =>
  fix?.accuracyM > 0 &&
  fix.accuracyM <= MAX_FIX_ACCURACY_M &&
  ageMs <= MAX_FIX_AGE_MS;

/** @param {number} distanceM */
export const isOffSite = distanceM => distanceM > MAX_ON_SITE_DISTANCE_M;

/**
 * A shift needs no precise fix, so approximate location is enough.
 *
 * @param {import('@services/types').LocationStatus} status
 */
export const canShareLocation = status =>
  status === 'granted' || status === 'approximate';
