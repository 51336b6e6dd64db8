import {v4 as createUuid} from 'uuid';
import {object, string} from 'yup';
import {EntryType} from '@domain/queueEntries';
import {createRecordStorage} from './recordStorage';

const MEGABYTE = 1024 * 1024;

/** A clip is about 30 MB, and Android copies it once more to upload it. */
const MIN_FREE_BYTES = {photo: 20 * MEGABYTE, video: 100 * MEGABYTE};

const FILE_EXTENSIONS = {photo: 'jpg', video: 'mp4'};

const draftSchema = object({
  payload: object({id: string().required(), path: string().required()}),
});

/**
 * @typedef {object} Capture
 * @property {object} metadata The fields of `POST /media`, apart from `id`, `sha256` and `sentAt`.
 * @property {string} label
 * @property {(path: string) => Promise<void>} writeFile Runs the camera.
 */

/**
 * Takes a capture from the shutter to the offline queue. A draft on disk
 * describes the file from before it is written until its entry exists.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {import('./queue/offlineQueue').OfflineQueue} queue
 * @param {string} userId
 */
export const createCapturePipeline = ({services}, queue, userId) => {
  const {files, logger} = services;
  const directory = `media/${userId}`;
  const drafts = createRecordStorage(services, {
    keyPrefix: `capture:${userId}:`,
    version: 1,
    schema: draftSchema,
  });

  const logRecoveryError = error =>
    logger.logError('recovering a capture failed', error);

  const removeDraft = id =>
    drafts
      .removeRecord(id)
      .catch(error => logger.logError('removing a draft failed', error));

  const discardDraft = async ({payload}) => {
    await files.deleteFile(payload.path);
    await removeDraft(payload.id);
  };

  const enqueueDraft = async ({payload, label}) => {
    await queue.enqueue({
      id: payload.id,
      type: EntryType.mediaUpload,
      payload: {...payload, sha256: await files.hashFile(payload.path)},
      label,
    });
    await removeDraft(payload.id);
  };

  const recoverDraft = async draft => {
    const {id, path} = draft.payload;
    if (queue.getEntries().some(entry => entry.id === id)) {
      return removeDraft(id);
    }
    const hasContent = (await files.getFileSize(path)) > 0;
    return hasContent ? enqueueDraft(draft) : discardDraft(draft);
  };

  return {
    /**
     * Resolves once the file and its queue entry are on disk. A rejection for
     * lack of space has the code `storage_full`.
     *
     * @param {Capture} capture
     * @returns {Promise<string>} The media id.
     */
    saveCapture: async ({metadata, label, writeFile}) => {
      const freeBytes = await files.getFreeSpace();
      const requiredBytes = MIN_FREE_BYTES[metadata.kind];
      if (freeBytes < requiredBytes) {
        throw Object.assign(
          new Error(`capture needs ${requiredBytes} bytes, ${freeBytes} free`),
          {code: 'storage_full'},
        );
      }
      const id = createUuid();
      const path = `${directory}/${id}.${FILE_EXTENSIONS[metadata.kind]}`;
      const draft = {payload: {...metadata, id, path}, label};
      await files.createDirectory(directory);
      await drafts.writeRecord(id, draft);
      try {
        await writeFile(path);
      } catch (error) {
        await discardDraft(draft);
        throw error;
      }
      await enqueueDraft(draft);
      return id;
    },

    /** Queues each file that a kill separated from its entry. */
    recoverCaptures: async () => {
      for (const draft of await drafts.listRecords()) {
        await recoverDraft(draft).catch(logRecoveryError);
      }
    },
  };
};
