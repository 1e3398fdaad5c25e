import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Two databases, so that a broken cache cannot take queued arrivals with it.
export const storage = createAsyncStorage('outbox');
export const cacheStorage = createAsyncStorage('cache');
