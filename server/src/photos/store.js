import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY } from '#rules';
import { notFound } from '../http/errors.js';
import { readStart, sharedSync, syncToDisk, unlessMissing, writeDurably } from './disk.js';
import { beginHeader, DECODING_LIMITS, imageTypeOf, shrink, START_BYTES } from './image.js';
import { tooLargeToDecode } from './refusals.js';
import { createReserve } from './reserve.js';
import { createThumbnails } from './thumbnails.js';

const FOR_DISPLAY = { longestSide: 1600 };

/** A crash leaves half-written uploads. Fresh ones may belong to another process. */
const sweep = async (folder) => {
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(unlessMissing);
    if (file && Date.now() - file.mtimeMs > DAY) await rm(join(folder, name), { force: true });
  }
};

const readImage = async (path) => {
  const file = await stat(path).catch(unlessMissing);
  if (!file) throw notFound('photo');
  const type = imageTypeOf(await readStart(path, START_BYTES)) ?? 'application/octet-stream';
  return { type, size: file.size, body: createReadStream(path) };
};

/** Each photo is a file in `originals`, named by its SHA-256, which is also its key. */
export const openPhotoStore = async (folder, { reserveMb } = {}) => {
  const folders = ['originals', 'thumbnails', 'incoming'].map((name) => join(folder, name));
  const [originals, thumbnails, incoming] = folders;
  await Promise.all(folders.map((path) => mkdir(path, { recursive: true, mode: 0o700 })));
  await Promise.all([syncToDisk(folder), syncToDisk(dirname(folder)), sweep(incoming)]);
  const syncOriginals = sharedSync(originals);
  const reserve = createReserve(folder, reserveMb);
  const thumbnailOf = (key) => join(thumbnails, `${key}.jpg`);
  const pathOf = (key) => join(originals, key);

  const spool = async (chunks, use, onChunk) => {
    const path = join(incoming, randomUUID());
    const hash = createHash('sha256');
    try {
      await writeDurably(path, chunks, (chunk) => {
        hash.update(chunk);
        onChunk?.(chunk);
        return reserve.take(chunk.length);
      });
      return await use({ path, key: hash.digest('hex') });
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  };

  /** As `spool`, for bytes from outside. The upload also has `readHeader()`. */
  const receive = (chunks, use) => {
    let finishHeader = null;
    const withHeader = (upload) => {
      finishHeader ??= beginHeader(Buffer.alloc(0));
      return use({ readHeader: () => finishHeader(upload.path), ...upload });
    };
    return spool(chunks, withHeader, (chunk) => (finishHeader ??= beginHeader(chunk)));
  };

  const keep = async ({ path, key }) => {
    await rename(path, pathOf(key));
    await syncOriginals();
    return key;
  };

  const small = createThumbnails({
    originalOf: pathOf,
    thumbnailOf,
    write: (target, bytes) => spool([bytes], ({ path }) => rename(path, target)),
  });

  return {
    folders,
    originals,
    pathOf,
    reserve,

    /**
     * Keeps the bytes as they came, and gives the key once they are safe. `checkKey` may throw, and
     * is called before the header is judged.
     */
    save: (chunks, checkKey) =>
      receive(chunks, async (upload) => {
        checkKey(upload.key);
        await upload.readHeader();
        return keep(upload);
      }),

    saveWithoutMetadata: (chunks) =>
      receive(chunks, async ({ path, readHeader }) => {
        const header = await readHeader();
        if (header.isTooLargeToDecode) throw tooLargeToDecode(DECODING_LIMITS);
        const key = await spool([await shrink(path, header, FOR_DISPLAY)], keep);
        await rm(path);
        return key;
      }),

    read: (key) => readImage(pathOf(key)),

    readThumbnail: async (key) => {
      const body = await small.read(key);
      return body ? { type: 'image/jpeg', size: body.length, body } : readImage(pathOf(key));
    },

    remove: (key) => {
      // The first release's thumbnails have no ending. They are not read: some are of damaged photos.
      const paths = [pathOf(key), thumbnailOf(key), join(thumbnails, key)];
      return Promise.all(paths.map((path) => rm(path, { force: true })));
    },

    /** False only if the bytes that were sent cannot be wholly decoded. It never rejects. */
    isReadable: small.isReadable,
  };
};
