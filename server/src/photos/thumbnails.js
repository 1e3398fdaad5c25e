import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { notFound } from '../http/errors.js';
import { readStart, unlessMissing } from './disk.js';
import { beginHeader, shrink, START_BYTES } from './image.js';
import { damaged, isFaultOfPhoto } from './refusals.js';

const THUMBNAIL = { longestSide: 640, forReview: true };
const VERDICTS_HELD = 20_000;

/** Made on first view: making one at upload would more than halve intake. */
export const createThumbnails = ({ originalOf, thumbnailOf, write }) => {
  const readable = new LRUCache({ max: VERDICTS_HELD });
  const making = new Map();

  const make = async (key) => {
    const path = originalOf(key);
    const start = await readStart(path, START_BYTES).catch(unlessMissing);
    if (!start) throw notFound('photo');
    try {
      const header = await beginHeader(start)(path);
      if (header.isTooLargeToDecode) return null;
      const bytes = await shrink(path, header, THUMBNAIL);
      // Review goes on when the disk is full.
      await write(thumbnailOf(key), bytes).catch(() => {});
      return bytes;
    } catch (error) {
      if (!isFaultOfPhoto(error)) throw error;
      if (hash('sha256', await readFile(path)) !== key) {
        throw new Error(`The photo ${key} has changed on the disk.`, { cause: error });
      }
      readable.set(key, false);
      throw damaged();
    }
  };

  /** Its bytes, or null if the original is too large to decode. */
  const read = async (key) => {
    if (readable.get(key) === false) throw damaged();
    if (!making.has(key)) {
      const reading = readFile(thumbnailOf(key)).catch(() => make(key));
      making.set(
        key,
        reading.finally(() => making.delete(key)),
      );
    }
    const bytes = await making.get(key);
    readable.set(key, true);
    return bytes;
  };

  const isReadable = async (key) => {
    if (!readable.has(key)) await read(key).catch(() => {});
    return readable.get(key) ?? true;
  };

  return { read, isReadable };
};
