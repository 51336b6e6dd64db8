import {v4 as createUuid} from 'uuid';
import {isRetryableError, normalizeError} from '@api/errors';
import {EntryType, isEntryWaiting} from '@domain/queueEntries';
import {calculateRetryDelay} from '@domain/retryDelay';
import {ENTRY_DEFINITIONS} from './entryDefinitions';
import {createEntryStorage, INITIAL_ATTEMPT_STATE} from './entryStorage';
import {findNextAttemptTime, selectBatches} from './scheduler';

/** @typedef {import('@domain/queueEntries').QueueEntry} QueueEntry */

/**
 * Loads one user's offline queue. It sends nothing until `start`.
 *
 * @param {string} userId
 * @param {object} dependencies
 * @param {import('@services/types').Services} dependencies.services
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {ReturnType<import('@api/fileTransfers').createFileTransfers>} dependencies.fileTransfers
 */
export const loadOfflineQueue = async (userId, dependencies) => {
  const {services, apiClient, fileTransfers} = dependencies;
  const storage = createEntryStorage(services, userId);
  const abortControllersByEntryId = new Map();
  const listeners = new Set();
  /** @type {QueueEntry[]} */
  let entries = await storage.listEntries();
  let lastSequence = entries.at(-1)?.sequence ?? 0;
  let isRunning = false;
  let retryTimer;

  const logStorageError = error =>
    services.logger.logError('offline queue storage write failed', error);

  const findEntry = entryId => entries.find(({id}) => id === entryId);

  const setEntries = (nextEntries, outcome) => {
    entries = nextEntries;
    [...listeners].forEach(listener => listener(entries, outcome));
  };

  const updateEntries = (targets, getChanges, outcome) => {
    const ids = new Set(targets.map(({id}) => id));
    setEntries(
      entries.map(entry =>
        ids.has(entry.id) ? {...entry, ...getChanges(entry)} : entry,
      ),
      outcome,
    );
  };

  // If this write is lost, the entry is sent again and the server replays its first result.
  const persistEntries = targets =>
    targets
      .map(({id}) => findEntry(id))
      .filter(Boolean)
      .forEach(entry => storage.writeEntry(entry).catch(logStorageError));

  /** Deletes files before records, so that a kill leaves no file without an entry. */
  const removeEntries = async entryIds => {
    const ids = new Set(entryIds);
    const targets = entries.filter(({id}) => ids.has(id));
    targets.forEach(({id}) => abortControllersByEntryId.get(id)?.abort());
    setEntries(entries.filter(({id}) => !ids.has(id)));
    sendDueEntries();
    for (const {id, payload} of targets) {
      if (payload.path) {
        await services.files.deleteFile(payload.path);
      }
      await storage.removeEntry(id);
    }
  };

  const removeDeletedUploads = () =>
    removeEntries(
      entries
        .filter(({type}) => type === EntryType.mediaDeletion)
        .map(({payload}) => payload.mediaId),
    ).catch(logStorageError);

  const recordSuccess = (batch, result) => {
    // No cached query shows a ping, so it does not wait for a refetch.
    if (batch[0].type === EntryType.ping) {
      removeEntries(batch.map(({id}) => id)).catch(logStorageError);
      return;
    }
    updateEntries(
      batch,
      () => ({status: 'sent', error: null, sentAtMs: Date.now()}),
      {entry: batch[0], result},
    );
    persistEntries(batch);
  };

  const recordFailure = (batch, error) => {
    if (!isRetryableError(error)) {
      updateEntries(batch, () => ({status: 'rejected', error}), {
        entry: batch[0],
        error,
      });
      persistEntries(batch);
      return;
    }
    updateEntries(batch, ({attemptCount}) => ({
      status: 'pending',
      error,
      attemptCount: attemptCount + 1,
      nextAttemptAtMs: Date.now() + calculateRetryDelay(attemptCount + 1),
    }));
  };

  const sendBatch = async batch => {
    const [{id, type}] = batch;
    const abortController = new AbortController();
    const {signal} = abortController;
    abortControllersByEntryId.set(id, abortController);
    const recordOutcome = await ENTRY_DEFINITIONS[type]
      .sendBatch(batch, {
        services,
        apiClient,
        fileTransfers,
        signal,
        onProgress: progress => updateEntries(batch, () => ({progress})),
      })
      .then(
        result => () => recordSuccess(batch, result),
        error => () => recordFailure(batch, normalizeError(error)),
      );
    abortControllersByEntryId.delete(id);
    if (!signal.aborted) {
      recordOutcome();
      sendDueEntries();
    }
  };

  const sendDueEntries = () => {
    if (!isRunning) {
      return;
    }
    const nowMs = Date.now();
    const batches = selectBatches(entries, nowMs);
    if (batches.length > 0) {
      updateEntries(batches.flat(), () => ({status: 'sending', progress: 0}));
      batches.forEach(sendBatch);
    }
    clearTimeout(retryTimer);
    const nextAttemptAtMs = findNextAttemptTime(entries, nowMs);
    if (nextAttemptAtMs < Infinity) {
      retryTimer = setTimeout(sendDueEntries, nextAttemptAtMs - nowMs);
    }
  };

  return {
    getEntries: () => entries,
    removeEntries,
    sendDueEntries,

    /**
     * @param {(entries: QueueEntry[], outcome?: {entry: QueueEntry, result?: unknown, error?: object}) => void} listener
     *   `outcome` is set when the server accepted or rejected an entry.
     */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start: async () => {
      await removeDeletedUploads();
      isRunning = true;
      sendDueEntries();
    },

    /** Abandons running requests. Later calls to `enqueue` still reach storage. */
    stop: () => {
      isRunning = false;
      listeners.clear();
      clearTimeout(retryTimer);
      abortControllersByEntryId.forEach(controller => controller.abort());
      return storage.waitForWrites();
    },

    /**
     * Resolves to the entry's id once it is on disk.
     *
     * @param {{type: string, payload: object, label?: string, id?: string}} write
     */
    enqueue: async ({type, payload, label = null, id = createUuid()}) => {
      lastSequence += 1;
      const entry = {
        id,
        sequence: lastSequence,
        type,
        payload,
        label,
        createdAt: new Date().toISOString(),
        status: 'pending',
        error: null,
        sentAtMs: null,
        ...INITIAL_ATTEMPT_STATE,
      };
      await storage.writeEntry(entry);
      setEntries([...entries, entry]);
      if (type === EntryType.mediaDeletion) {
        await removeDeletedUploads();
      }
      sendDueEntries();
      return id;
    },

    /** Ends every backoff. */
    sendNow: () => {
      updateEntries(entries.filter(isEntryWaiting), () => ({
        nextAttemptAtMs: 0,
      }));
      sendDueEntries();
    },

    /** @param {string[]} entryIds Those that are not rejected are ignored. */
    retryEntries: entryIds => {
      const targets = entries.filter(
        ({id, status}) => status === 'rejected' && entryIds.includes(id),
      );
      updateEntries(targets, () => ({
        status: 'pending',
        error: null,
        ...INITIAL_ATTEMPT_STATE,
      }));
      persistEntries(targets);
      sendDueEntries();
    },
  };
};

/** @typedef {Awaited<ReturnType<typeof loadOfflineQueue>>} OfflineQueue */
