import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('storypole');

export const keyValueStore = {
  getItem: async key => JSON.parse(await storage.getItem(key)),
  async getItemsByPrefix(prefix) {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
    // One read per key, since a batch is limited by SQLite's count of query parameters.
    const values = await Promise.all(keys.map(keyValueStore.getItem));
    return values.filter(value => value !== null);
  },
  setItem: (key, value) => storage.setItem(key, JSON.stringify(value)),
  removeItem: key => storage.removeItem(key),
};
