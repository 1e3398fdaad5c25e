import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { syncToDisk } from '../../photos/disk.js';
import { makePrivate } from '../../privateFiles.js';
import { inBatches } from '../inBatches.js';

/**
 * Safe while the server runs. The database is copied first: a photo is on disk before any row names
 * it and never changes, so the photos copied afterwards include all that the copy names. It gets
 * its final name last, so an interrupted backup cannot pass for a whole one.
 */
export const backUp = async ({ db, photos, logger }, target) => {
  const folder = resolve(target);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Back up into a new folder.`);
  }
  const unfinished = join(folder, 'unfinished');
  await mkdir(unfinished, { mode: 0o700 });
  const copy = await db.copyInto(unfinished);
  await makePrivate([folder, copy], logger);

  const originals = join(folder, 'photos', basename(photos.originals));
  await mkdir(originals, { recursive: true, mode: 0o700 });
  const keys = await readdir(photos.originals);
  await inBatches(keys, async (key) => {
    await copyFile(photos.pathOf(key), join(originals, key));
    await syncToDisk(join(originals, key));
  });
  await Promise.all([copy, originals, dirname(originals)].map(syncToDisk));

  const database = join(folder, basename(copy));
  await rename(copy, database);
  await rm(unfinished, { recursive: true });
  await Promise.all([folder, dirname(folder)].map(syncToDisk));
  return { database, photos: keys.length };
};
