import { createStore, del, get } from 'idb-keyval';
import { setDurably } from './durable.web';

const secrets = createStore('secrets', 'items');

export const readSecret = async (name) => (await get(name, secrets)) ?? null;
export const writeSecret = (name, value) => setDurably(name, value, secrets);
export const removeSecret = (name) => del(name, secrets);
