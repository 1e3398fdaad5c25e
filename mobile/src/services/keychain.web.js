import { createStore, del, get, set } from 'idb-keyval';

const secrets = createStore('secrets', 'items');

export const readSecret = async (name) => (await get(name, secrets)) ?? null;
export const writeSecret = (name, value) => set(name, value, secrets);
export const removeSecret = (name) => del(name, secrets);
