import { createStore, del, get, keys, set } from 'idb-keyval';
import { setDurably } from './durable.web';

const openStorage = (name, write) => {
  const store = createStore(name, 'items');
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => write(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
  };
};

export const storage = openStorage('outbox', setDurably);
export const cacheStorage = openStorage('cache', set);
