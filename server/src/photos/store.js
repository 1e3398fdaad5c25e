import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY } from '#rules';
import { notFound } from '../http/errors.js';
import { sharedSync, syncToDisk, unlessMissing } from './disk.js';
import { checkImage, imageTypeOf, shrink, SIGNATURE_BYTES } from './image.js';

const THUMBNAIL_PIXELS = 640;
const DISPLAY_PIXELS = 1600;
const WRITE_BUFFER_BYTES = 256 * 1024;

/** A crash leaves half-written uploads. Fresh ones may belong to another process. */
const sweep = async (folder) => {
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(unlessMissing);
    if (file && Date.now() - file.mtimeMs > DAY) await rm(join(folder, name), { force: true });
  }
};

const readImage = async (path) => {
  const file = await open(path).catch(unlessMissing);
  if (!file) throw notFound('photo');
  const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE_BYTES), position: 0 });
  const { size } = await file.stat();
  const type = imageTypeOf(buffer) ?? 'application/octet-stream';
  return { type, size, body: file.createReadStream({ start: 0 }) };
};

/** Each photo is a file in `originals`, named by its SHA-256, which is also its key. */
export const openPhotoStore = async (folder) => {
  const folders = ['originals', 'thumbnails', 'incoming'].map((name) => join(folder, name));
  const [originals, thumbnails, incoming] = folders;
  await Promise.all(folders.map((path) => mkdir(path, { recursive: true, mode: 0o700 })));
  await Promise.all([syncToDisk(folder), syncToDisk(dirname(folder)), sweep(incoming)]);
  const syncOriginals = sharedSync(originals);
  const pathOf = (key) => join(originals, key);

  /** Straight to disk, so that a thousand slow uploads hold no photo in memory. */
  const spool = async (chunks, use) => {
    const path = join(incoming, randomUUID());
    const hash = createHash('sha256');
    let firstBytes = Buffer.alloc(0);
    const watch = async function* () {
      for await (const chunk of chunks) {
        hash.update(chunk);
        if (firstBytes.length < SIGNATURE_BYTES) {
          firstBytes = Buffer.concat([firstBytes, chunk.subarray(0, SIGNATURE_BYTES)]);
        }
        yield chunk;
      }
    };
    const file = createWriteStream(path, { flush: true, highWaterMark: WRITE_BUFFER_BYTES });
    try {
      await pipeline(watch, file);
      return await use({ path, key: hash.digest('hex'), firstBytes });
    } catch (error) {
      if (!file.closed) await new Promise((resolve) => file.once('close', resolve));
      await rm(path, { force: true });
      throw error;
    }
  };

  const keep = async ({ path, key }) => {
    await rename(path, pathOf(key));
    await syncOriginals();
    return key;
  };

  const makeThumbnail = async (key) => {
    if ((await access(pathOf(key)).catch(unlessMissing)) === null) throw notFound('photo');
    const bytes = await shrink(pathOf(key), THUMBNAIL_PIXELS);
    await spool([bytes], ({ path }) => rename(path, join(thumbnails, key)));
  };

  return {
    originals,
    pathOf,

    /** Keeps the bytes as they came, unless `checkKey` throws. Gives the key once they are safe. */
    save: (chunks, checkKey) =>
      spool(chunks, async (upload) => {
        await checkImage(upload.path, upload.firstBytes);
        checkKey(upload.key);
        return keep(upload);
      }),

    saveWithoutMetadata: (chunks) =>
      spool(chunks, async ({ path, firstBytes }) => {
        await checkImage(path, firstBytes);
        const key = await spool([await shrink(path, DISPLAY_PIXELS)], keep);
        await rm(path);
        return key;
      }),

    read: (key) => readImage(pathOf(key)),

    /** Made on first view: making it at upload would more than halve intake. */
    readThumbnail: async (key) => {
      const path = join(thumbnails, key);
      await access(path).catch(() => makeThumbnail(key));
      return readImage(path);
    },
  };
};
