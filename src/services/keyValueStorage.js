import AsyncStorage from '@react-native-async-storage/async-storage';

/** @type {import('./types').KeyValueStorage} */
export const keyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),

  listItems: async keyPrefix => {
    const allKeys = await AsyncStorage.getAllKeys();
    const items = await AsyncStorage.multiGet(
      allKeys.filter(key => key.startsWith(keyPrefix)),
    );
    // A key can be removed between the two reads.
    return items.filter(([, value]) => value !== null);
  },
};
