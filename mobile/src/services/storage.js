import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { withRoom } from './reserve';

// Two databases, so that a broken cache cannot take queued arrivals with it.
const outbox = createAsyncStorage('outbox');
export const cacheStorage = createAsyncStorage('cache');

export const storage = {
  getItem: (key) => outbox.getItem(key),
  getAllKeys: () => outbox.getAllKeys(),
  setItem: (key, value) => withRoom(() => outbox.setItem(key, value)),
  // SQLite needs room to log a deletion too.
  removeItem: (key) => withRoom(() => outbox.removeItem(key)),
};
