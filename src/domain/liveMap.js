const STALE_AFTER_MINUTES = 10;

/** @typedef {import('@api/schema').LocationPing} LocationPing */

/**
 * A pin never moves backwards, whatever the order in which positions arrive.
 *
 * @param {LocationPing | null | undefined} current
 * @param {LocationPing | null} candidate
 * @returns {LocationPing | null}
 */
export const pickNewerPosition = (current, candidate) =>
  current && !(Date.parse(candidate?.at) > Date.parse(current.at))
    ? current
    : candidate;

/** @type {(position: LocationPing, now: Date) => number} 0 when the sender's clock is ahead. */
export const calculateAgeMinutes = (position, now) =>
  Math.max(0, (now - Date.parse(position.at)) / 60_000);

/** @type {(ageMinutes: number) => boolean} */
export const isPositionStale = ageMinutes => ageMinutes > STALE_AFTER_MINUTES;

/**
 * @param {import('@api/schema').MapJob[]} jobs In the server's order: in progress first, then by time.
 * @param {string} userId
 * @returns {import('@api/schema').MapJob | undefined} The job in progress, or else the next one.
 */
export const findCurrentJob = (jobs, userId) =>
  jobs.find(job => job.assigneeId === userId && job.status !== 'completed');
