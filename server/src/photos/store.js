import { randomUUID } from 'node:crypto';
import { access, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY } from '#rules';
import { notFound } from '../http/errors.js';
import { sharedSync, syncToDisk, unlessMissing, writeDurably } from './disk.js';
import { imageTypeOf, START_BYTES } from './header.js';
import { shrink } from './shrink.js';

const THUMBNAIL_PIXELS = 640;
const DISPLAY_PIXELS = 1600;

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
  const { buffer } = await file.read({ buffer: Buffer.alloc(START_BYTES), position: 0 });
  const { size } = await file.stat();
  const type = imageTypeOf(buffer) || 'application/octet-stream';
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

  const spool = async (chunks, use) => {
    const path = join(incoming, randomUUID());
    try {
      return await use({ path, key: await writeDurably(path, chunks) });
    } catch (error) {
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
      spool(chunks, (upload) => {
        checkKey(upload.key);
        return keep(upload);
      }),

    saveWithoutMetadata: (chunks) =>
      spool(chunks, async ({ path }) => {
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
