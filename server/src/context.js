import { access, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, SQLITE_FILE } from './db/index.js';
import { recordClockStep } from './features/races/clockSteps.js';
import { startClock } from './features/time/clock.js';
import { clockMemoryIn } from './features/time/memory.js';
import { createLogger } from './logger.js';
import { openPhotoStore } from './photos/store.js';
import { makePrivate } from './privateFiles.js';

const INTAKE_THREAD = new URL('intakeThread.js', import.meta.url);

/** Rethrows a failure as the fault of a setting. */
export const blame = (setting) => (error) => {
  throw new Error(`Check ${setting}: ${error.message || error.code}`, { cause: error });
};

const openSqliteIn = async (dataDir, { mustExist, serving }) => {
  const file = join(dataDir, SQLITE_FILE);
  await (mustExist ? access(file) : mkdir(dataDir, { recursive: true, mode: 0o700 }));
  return openDatabase({ file, writerScript: serving ? INTAKE_THREAD : undefined });
};

/**
 * Opens all that the services need. With `mustExist`, an empty data folder is an error. Only a
 * process that is `serving` gives out the time and takes arrivals, so only that one remembers its
 * clock and starts the intake thread.
 */
export const openContext = async (config, { mustExist = false, serving = false } = {}) => {
  const logger = createLogger(config.logLevel);
  const db = await (config.databaseUrl
    ? openDatabase({ url: config.databaseUrl }).catch(blame('DATABASE_URL'))
    : openSqliteIn(config.dataDir, { mustExist, serving }).catch(blame('DATA_DIR')));
  const photos = await openPhotoStore(config.photoDir, config).catch(blame('PHOTO_DIR'));
  const sqliteFiles = ['', '-wal', '-shm'].map((end) => join(config.dataDir, SQLITE_FILE + end));
  await makePrivate([...sqliteFiles, ...photos.folders], logger);
  const clock = await startClock({
    ntpServer: config.ntpServer,
    logger,
    ...(serving && {
      memory: clockMemoryIn(config.dataDir, logger),
      onStep: (step) => recordClockStep(db, step),
    }),
  });
  const close = async () => {
    await clock.stop();
    return db.destroy();
  };
  return { ...config, logger, db, photos, clock, close };
};
