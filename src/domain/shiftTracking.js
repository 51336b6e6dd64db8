import {calculateDistance} from './distance';
import {EntryType} from './queueEntries';

export const PING_INTERVAL_MS = 60 * 1000;

const PING_DISTANCE_M = 50;
const MAX_SHIFT_DURATION_MS = 16 * 60 * 60 * 1000;

/**
 * True after 60 s or 50 m. Movement within the fix's accuracy is noise.
 *
 * @param {{lat: number, lon: number, at: string} | null} lastPing
 * @param {import('@services/types').LocationFix} fix
 * @param {number} nowMs
 */
export const isPingDue = (lastPing, fix, nowMs) =>
  !lastPing ||
  // The absolute value keeps pings going after the clock is set back.
  Math.abs(nowMs - Date.parse(lastPing.at)) >= PING_INTERVAL_MS ||
  calculateDistance(lastPing, fix) >=
    Math.max(PING_DISTANCE_M, fix.accuracyM ?? 0);

/**
 * @param {{startedAt: string}} shift
 * @param {number} nowMs
 */
export const isShiftExpired = ({startedAt}, nowMs) =>
  nowMs - Date.parse(startedAt) >= MAX_SHIFT_DURATION_MS;

/**
 * Applies queued starts and ends to the server's open shift. An end counts
 * even when it was rejected, so location sharing never resumes by itself.
 *
 * @param {import('@api/schema').Shift | null} serverShift
 * @param {import('./queueEntries').QueueEntry[]} entries
 * @returns {{id: string, startedAt: string} | null}
 */
export const findOpenShift = (serverShift, entries) =>
  entries.reduce((shift, {type, status, payload}) => {
    if (type === EntryType.shiftStart && status !== 'rejected') {
      return payload;
    }
    const isEnded =
      type === EntryType.shiftEnd && payload.shiftId === shift?.id;
    return isEnded ? null : shift;
  }, serverShift);
