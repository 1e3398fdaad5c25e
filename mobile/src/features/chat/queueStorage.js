import { storage } from '../../services/storage';

// Each unsent message is its own awaited write, outside the cache, under its author's id.

const prefixOf = (userId) => `chat/${userId}/`;

const keyOf = ({ userId, id }) => `${prefixOf(userId)}${id}`;

export const readQueued = async (userId) => {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return texts.filter(Boolean).map((text) => JSON.parse(text));
};

export const writeQueued = (message) => storage.setItem(keyOf(message), JSON.stringify(message));

export const removeQueued = (message) => storage.removeItem(keyOf(message));
