import { storage } from '../../services/storage';
import { parseStored } from '../../utils/stored';

// Each unsent message is its own awaited write, outside the cache, under its author's id.

const VERSION = 1;

const prefixOf = (userId) => `chat/${userId}/`;

const keyOf = ({ userId, id }) => `${prefixOf(userId)}${id}`;

export const readQueued = async (userId) => {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return texts.map((text) => parseStored(text, VERSION)).filter(Boolean);
};

export const writeQueued = (message) =>
  storage.setItem(keyOf(message), JSON.stringify({ ...message, version: VERSION }));

export const removeQueued = (message) => storage.removeItem(keyOf(message));
