import {isEntryWaiting} from '@domain/queueEntries';
import {ENTRY_DEFINITIONS} from './entryDefinitions';

const MAX_PINGS_PER_REQUEST = 500;

/**
 * Separate limits keep a slow upload from delaying other writes. Videos go one
 * at a time because iOS holds several copies of an upload in memory.
 */
const MAX_REQUESTS_BY_CHANNEL = {request: 4, ping: 1, photo: 2, video: 1};

/** @typedef {import('@domain/queueEntries').QueueEntry} QueueEntry */

const getChannel = ({type, payload}) =>
  ENTRY_DEFINITIONS[type].getChannel(payload);

const listUnblockedEntries = entries => {
  const heldLanes = new Set();
  return entries.filter(isEntryWaiting).filter(({type, payload, status}) => {
    const {held, awaited} = ENTRY_DEFINITIONS[type].getLanes(payload);
    const isBlocked = awaited.some(lane => heldLanes.has(lane));
    held.forEach(lane => heldLanes.add(lane));
    return status === 'pending' && !isBlocked;
  });
};

/** The newest pings go first, so that a backlog never delays the current position. */
const buildPingBatches = (pings, isDue) => {
  const shiftId = pings.findLast(isDue)?.payload.shiftId;
  const batch = pings
    .filter(({payload}) => payload.shiftId === shiftId)
    .slice(-MAX_PINGS_PER_REQUEST);
  // A due ping that does not fit waits for the backoff of those that do.
  return batch.some(isDue) ? [batch] : [];
};

/**
 * @param {QueueEntry[]} entries In sequence order.
 * @param {number} nowMs
 * @returns {QueueEntry[][]} The entries of each request to start now.
 */
export const selectBatches = (entries, nowMs) => {
  const isDue = entry => entry.nextAttemptAtMs <= nowMs;
  const unblockedEntries = listUnblockedEntries(entries);
  const sendingEntries = entries.filter(({status}) => status === 'sending');

  return Object.entries(MAX_REQUESTS_BY_CHANNEL).flatMap(([channel, limit]) => {
    const isInChannel = entry => getChannel(entry) === channel;
    const candidates = unblockedEntries.filter(isInChannel);
    const batches =
      channel === 'ping'
        ? buildPingBatches(candidates, isDue)
        : candidates.filter(isDue).map(entry => [entry]);
    const freeSlotCount = limit - sendingEntries.filter(isInChannel).length;
    return batches.slice(0, Math.max(freeSlotCount, 0));
  });
};

/**
 * @param {QueueEntry[]} entries
 * @param {number} nowMs
 * @returns {number} When the next backoff ends; `Infinity` if none is running.
 */
export const findNextAttemptTime = (entries, nowMs) =>
  entries
    .filter(entry => entry.status === 'pending')
    .map(entry => entry.nextAttemptAtMs)
    .filter(timeMs => timeMs > nowMs)
    .reduce((earliestMs, timeMs) => Math.min(earliestMs, timeMs), Infinity);
