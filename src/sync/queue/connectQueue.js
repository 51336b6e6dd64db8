import {selectServerAgenda} from '@api/agenda';
import {baseApi} from '@api/baseApi';
import {isRetryableError} from '@api/errors';
import {EntryType} from '@domain/queueEntries';
import {observeStore} from '@redux/observeStore';
import {queueChanged} from '@redux/queueSlice';
import {ENTRY_DEFINITIONS} from './entryDefinitions';

const isQueryNewerThan = (query, timeMs) =>
  query.startedTimeStamp >= timeMs &&
  (query.status === 'fulfilled' ||
    (query.status === 'rejected' && !isRetryableError(query.error)));

/** A time in the future means that the clock was set back, and no query can be newer. */
const isReflectedInCache = ({type, sentAtMs}, state) =>
  sentAtMs > Date.now() ||
  baseApi.util
    .selectInvalidatedBy(state, ENTRY_DEFINITIONS[type].tags)
    .every(({queryCacheKey}) =>
      isQueryNewerThan(state.api.queries[queryCacheKey], sentAtMs),
    );

/** A query has no tags until its first request ends, so it could still be affected. */
const hasUntaggedRequest = ({api}) =>
  Object.entries(api.queries).some(
    ([cacheKey, {status}]) =>
      status === 'pending' && !api.provided.keys[cacheKey],
  );

/** A running job's photos stay on the phone, so that the reference overlay works offline. */
const isFileInUse = ({type, payload}, state) =>
  type === EntryType.mediaUpload &&
  payload.kind === 'photo' &&
  Boolean(
    selectServerAgenda(state)?.some(
      ({id, status}) => id === payload.jobId && status === 'in_progress',
    ),
  );

/**
 * Mirrors `queue` into the store. A sent entry stays until every query that it
 * affects has been fetched again and saved, so neither a screen nor a cold
 * start falls back to the state from before the entry.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {import('./offlineQueue').OfflineQueue} queue
 * @param {{saveQueries: () => Promise<void>}} queryCache
 * @returns {() => void} The disconnect function.
 */
export const connectQueue = ({services, store}, queue, queryCache) => {
  const expiringIds = new Set();

  const removeReflectedEntries = async () => {
    const state = store.getState();
    if (hasUntaggedRequest(state)) {
      return;
    }
    const ids = queue
      .getEntries()
      .filter(({id, status}) => status === 'sent' && !expiringIds.has(id))
      .filter(entry => isReflectedInCache(entry, state))
      .filter(entry => !isFileInUse(entry, state))
      .map(({id}) => id);
    if (ids.length === 0) {
      return;
    }
    ids.forEach(id => expiringIds.add(id));
    try {
      await queryCache.saveQueries();
      await queue.removeEntries(ids);
    } catch (error) {
      services.logger.logError('removing sent entries failed', error);
    } finally {
      ids.forEach(id => expiringIds.delete(id));
    }
  };

  store.dispatch(queueChanged(queue.getEntries()));
  const unsubscribeFromQueue = queue.subscribe((entries, outcome) => {
    store.dispatch(queueChanged(entries));
    if (outcome) {
      // A rejection also means that the cache differs from the server.
      const {tags} = ENTRY_DEFINITIONS[outcome.entry.type];
      store.dispatch(baseApi.util.invalidateTags(tags));
      removeReflectedEntries();
    }
  });
  const unsubscribeFromStore = observeStore(
    store,
    state => state.api.queries,
    removeReflectedEntries,
  );

  return () => {
    unsubscribeFromQueue();
    unsubscribeFromStore();
  };
};
