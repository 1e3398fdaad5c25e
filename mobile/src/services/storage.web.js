import { createStore, del, get, keys, set } from 'idb-keyval';

const openStorage = (name) => {
  const store = createStore(name, 'items');
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
  };
};

export const storage = openStorage('outbox');
export const cacheStorage = openStorage('cache');
