import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

const WRITE_BUFFER_BYTES = 512 * 1024;

/** Makes a file's bytes, or a folder's names, survive a power cut. */
export const syncToDisk = async (path) => {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
};

/**
 * Callers share a sync, but only one that begins after they asked. Each trip to the thread pool
 * costs a turn of a busy event loop, so they wait for neither the opening nor the closing alone.
 */
export const sharedSync = (path) => {
  let [running, next] = [null, null];
  const syncNext = async () => {
    const ready = Promise.all([open(path), Promise.allSettled([running])]);
    const [handle] = await ready.finally(() => (next = null));
    running = handle.sync();
    await running.finally(() => void handle.close().catch(() => {}));
  };
  return () => (next ??= syncNext());
};

/** Straight to disk, so that a thousand slow uploads hold no photo in memory. */
export const writeDurably = async (path, chunks, onChunk) => {
  const file = createWriteStream(path, {
    flush: true,
    mode: 0o600,
    highWaterMark: WRITE_BUFFER_BYTES,
  });
  const closed = finished(file);
  // A full disk can fail it while the next chunk is still on its way. It is awaited below.
  closed.catch(() => {});
  try {
    for await (const chunk of chunks) {
      await onChunk(chunk);
      if (!file.write(chunk)) await Promise.race([once(file, 'drain'), closed]);
    }
  } finally {
    file.end();
    await closed;
  }
};

export const readStart = async (path, length) => {
  const file = await open(path);
  const reading = file.read({ buffer: Buffer.alloc(length) });
  const { buffer, bytesRead } = await reading.finally(() => file.close());
  return buffer.subarray(0, bytesRead);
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
