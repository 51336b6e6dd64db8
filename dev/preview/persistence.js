const STORE_NAME = 'entries';

let pendingCommitCount = 0;

/** Resolves once no change is being committed. A reload would abort such a change. */
export const waitForCommits = async () => {
  do {
    await new Promise(resolve => setTimeout(resolve));
  } while (pendingCommitCount > 0);
};

/** JSON values under `<deviceName>:<key>`, where tests can preset them. */
export const createLocalStorageMap = deviceName => ({
  get: key => JSON.parse(localStorage.getItem(`${deviceName}:${key}`)),
  set: (key, value) =>
    localStorage.setItem(`${deviceName}:${key}`, JSON.stringify(value)),
  delete: key => localStorage.removeItem(`${deviceName}:${key}`),
});

const waitForRequest = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/**
 * Loads an IndexedDB database into a `Map` whose `set` and `delete` resolve
 * once the change is committed.
 *
 * @param {string} databaseName
 */
export const openPersistentMap = async databaseName => {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, {keyPath: 'key'});
  const database = await waitForRequest(openRequest);
  const records = await waitForRequest(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );

  const commitChange = applyChange =>
    new Promise((resolve, reject) => {
      pendingCommitCount += 1;
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
    }).finally(() => {
      pendingCommitCount -= 1;
    });

  const map = new Map(records.map(({key, value}) => [key, value]));
  return Object.assign(map, {
    set: (key, value) => {
      Map.prototype.set.call(map, key, value);
      return commitChange(store => store.put({key, value}));
    },
    delete: key => {
      Map.prototype.delete.call(map, key);
      return commitChange(store => store.delete(key));
    },
  });
};
