import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';

/** Makes a file's bytes, or a folder's names, survive a power cut. */
export const syncToDisk = async (path) => {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
};

/** Callers share a sync, but only one that begins after they asked. */
export const sharedSync = (path) => {
  let running = Promise.resolve();
  let next = null;
  return () =>
    (next ??= Promise.allSettled([running]).then(() => {
      next = null;
      return (running = syncToDisk(path));
    }));
};

export const sha256OfFile = async (path) => {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
};

export const unlessMissing = (error) => {
  if (error.code !== 'ENOENT') throw error;
  return null;
};
