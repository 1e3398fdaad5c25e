import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const FORMAT = 1;

const isWhole = (saved) =>
  saved.format === FORMAT &&
  [saved.offsetMs, saved.confirmedAt, saved.savedAt].every(Number.isFinite) &&
  Array.isArray(saved.unrecorded);

/**
 * What the clock keeps across a restart. It is a file and not a row, because an offset belongs to
 * one host: neither a backup nor a process on another machine may inherit it.
 */
export const clockMemoryIn = (folder, logger) => {
  const file = join(folder, 'clock.json');
  return {
    load: async () => {
      try {
        const saved = JSON.parse(await readFile(file, 'utf8'));
        if (!isWhole(saved)) throw new Error('It has another format.');
        return saved;
      } catch (err) {
        if (err.code !== 'ENOENT') logger.warn({ err }, `Could not read ${file}`);
        return null;
      }
    },
    save: async (state) => {
      const draft = `${file}.${process.pid}`;
      const text = JSON.stringify({ format: FORMAT, ...state });
      try {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(draft, text, { mode: 0o600, flush: true });
        await rename(draft, file);
      } catch (err) {
        logger.warn({ err }, `Could not write ${file}, so a restart forgets the clock's offset`);
      }
    },
  };
};
