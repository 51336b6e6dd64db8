/**
 * @param {Map<string, string>} items Any object with a `Map`'s get, set, delete and iterator.
 * @returns {import('@services/types').KeyValueStorage & {items: Map<string, string>}}
 */
export const createFakeKeyValueStorage = (items = new Map()) => ({
  items,
  getItem: async key => items.get(key) ?? null,
  setItem: async (key, value) => {
    await items.set(key, value);
  },
  removeItem: async key => {
    await items.delete(key);
  },
  listItems: async keyPrefix =>
    [...items].filter(([key]) => key.startsWith(keyPrefix)),
});

/**
 * @param {Map<string, object>} items Any object with a `Map`'s get, set and delete.
 * @returns {import('@services/types').TokenStorage}
 */
export const createFakeTokenStorage = (items = new Map()) => ({
  readTokens: async () => items.get('tokens') ?? null,
  writeTokens: async tokens => {
    await items.set('tokens', tokens);
  },
  clearTokens: async () => {
    await items.delete('tokens');
  },
});
