import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, get, keys } from 'idb-keyval';
import { setDurably } from './durable.web';

export { freeBytes } from './space';

const photos = createStore('photos', 'items');
const objectUrls = new Map();

const releaseUrl = (name) => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
};

const urlOf = (name, blob) => {
  if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name);
};

const readPhoto = async (name) => {
  const bytes = await get(name, photos);
  if (!bytes) throw new Error(`No such photo: ${name}`);
  return bytes;
};

// Bytes, because Safari's private windows cannot store a Blob.
export const keepPhoto = (shot, name) => setDurably(name, shot, photos);

export const hashPhoto = async (name) =>
  bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await readPhoto(name))));

export const listPhotos = () => keys(photos);
export const hasPhoto = async (name) => (await listPhotos()).includes(name);

/** As on a phone, a missing photo still has an address, which shows nothing. */
export const photoUri = async (name) => {
  const bytes = await get(name, photos);
  return bytes ? urlOf(name, new Blob([bytes], { type: 'image/jpeg' })) : 'data:,';
};

export const removePhoto = (name) => {
  releaseUrl(name);
  return del(name, photos);
};

export const writeDocument = async (name, bytes, type = 'application/pdf') => {
  releaseUrl(name);
  return urlOf(name, new Blob([bytes], { type }));
};
