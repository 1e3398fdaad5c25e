import { createStore, del, keys, set } from 'idb-keyval';

const fillers = createStore('reserve', 'items');

export const freeBytes = async () => {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
};

export const listFillers = () => keys(fillers);
export const removeFiller = (name) => del(name, fillers);

// A Blob is stored as it is, where bytes would be compressed to nothing.
export const writeFiller = (name, bytes) => set(name, new Blob([new Uint8Array(bytes)]), fillers);
