import {createSerialExecutor} from '@utils/serialExecutor';

/**
 * JSON records under one key prefix, one key each, with a format version.
 * Writes run in call order.
 *
 * @param {import('@services/types').Services} services
 * @param {object} format
 * @param {string} format.keyPrefix
 * @param {number} format.version
 * @param {import('yup').Schema} format.schema
 */
export const createRecordStorage = (
  {keyValueStorage, logger},
  {keyPrefix, version, schema},
) => {
  const runSerially = createSerialExecutor();

  // An unreadable record stays in storage: a later app version may read it.
  const parseRecord = text => {
    try {
      const stored = JSON.parse(text);
      if (stored.version !== version) {
        throw new Error(`expected version ${version}, read ${stored.version}`);
      }
      if (!schema.isValidSync(stored.record, {strict: true})) {
        throw new Error(`record does not match the version ${version} schema`);
      }
      return stored.record;
    } catch (error) {
      logger.logError(`skipped a record under ${keyPrefix}`, error);
      return null;
    }
  };

  return {
    listRecords: async () =>
      (await keyValueStorage.listItems(keyPrefix))
        .map(([, text]) => parseRecord(text))
        .filter(Boolean),
    readRecord: async id => {
      const text = await keyValueStorage.getItem(keyPrefix + id);
      return text === null ? null : parseRecord(text);
    },
    writeRecord: (id, record) =>
      runSerially(() =>
        keyValueStorage.setItem(
          keyPrefix + id,
          JSON.stringify({version, record}),
        ),
      ),
    removeRecord: id =>
      runSerially(() => keyValueStorage.removeItem(keyPrefix + id)),
    waitForWrites: () => runSerially(async () => {}),
  };
};
