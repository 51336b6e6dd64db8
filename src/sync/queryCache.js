import {array, object, string} from 'yup';
import {queryCacheRestored} from '@api/baseApi';
import {observeStore} from '@redux/observeStore';
import {createRecordStorage} from './recordStorage';

/** Raise it when a cached response changes shape; older caches are then ignored. */
const CACHE_FORMAT_VERSION = 1;

/** Android's storage cannot read a value over 2 MB. */
const MAX_CACHE_CHARACTERS = 800000;

const SAVE_DELAY_MS = 1000;

/** Offline work depends on these, so the size limit drops them last. */
const PRIORITY_ENDPOINTS = ['getAgenda', 'getCurrentShift'];

const cacheSchema = array(
  object({
    cacheKey: string().required(),
    endpointName: string().required(),
    tags: array().required(),
  }),
).required();

const keepFirstPage = data =>
  data?.pageParams
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;

const compareByPriority = (first, second) =>
  PRIORITY_ENDPOINTS.includes(second.endpointName) -
    PRIORITY_ENDPOINTS.includes(first.endpointName) ||
  second.fulfilledTimeStamp - first.fulfilledTimeStamp;

/** Queries without tags, such as address lookups, are not records and are left out. */
const listStorableQueries = ({queries, provided}) => {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  return Object.entries(queries)
    .filter(([key, {data}]) => data !== undefined && provided.keys[key]?.length)
    .map(([cacheKey, query]) => ({
      cacheKey,
      endpointName: query.endpointName,
      originalArgs: query.originalArgs,
      fulfilledTimeStamp: query.fulfilledTimeStamp,
      data: keepFirstPage(query.data),
      tags: provided.keys[cacheKey],
    }))
    .sort(compareByPriority)
    .filter(query => {
      const characterCount = JSON.stringify(query).length;
      const isWithinLimit = characterCount <= remainingCharacters;
      remainingCharacters -= isWithinLimit ? characterCount : 0;
      return isWithinLimit;
    });
};

const buildApiState = storedQueries => {
  const apiState = {queries: {}, mutations: {}, provided: {keys: {}}};
  storedQueries.forEach(({cacheKey, tags, ...query}) => {
    apiState.queries[cacheKey] = {
      ...query,
      status: 'fulfilled',
      requestId: cacheKey,
      startedTimeStamp: 0,
    };
    apiState.provided.keys[cacheKey] = tags;
  });
  return apiState;
};

/**
 * Restores one user's query results into the store, and saves them as they change.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {string} userId
 */
export const startQueryCache = async ({services, store}, userId) => {
  const storage = createRecordStorage(services, {
    keyPrefix: `cache:${userId}:`,
    version: CACHE_FORMAT_VERSION,
    schema: cacheSchema,
  });
  const logError = error =>
    services.logger.logError('query cache storage failed', error);
  let saveTimer = null;

  const storedQueries = await storage.readRecord('queries').catch(logError);
  store.dispatch(queryCacheRestored(buildApiState(storedQueries ?? [])));

  const saveQueries = () => {
    clearTimeout(saveTimer);
    saveTimer = null;
    const queries = listStorableQueries(store.getState().api);
    return storage.writeRecord('queries', queries);
  };

  const savePendingChanges = () => saveTimer && saveQueries().catch(logError);

  const unsubscribeFunctions = [
    observeStore(
      store,
      state => state.api.queries,
      () => {
        saveTimer ??= setTimeout(savePendingChanges, SAVE_DELAY_MS);
      },
    ),
    // The system can pause timers and then kill a background app.
    services.appLifecycle.subscribe(savePendingChanges),
  ];

  return {
    saveQueries,
    stop: () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      clearTimeout(saveTimer);
      return storage.waitForWrites();
    },
  };
};
