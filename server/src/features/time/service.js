import { measureDisk } from '../../photos/reserve.js';
import { reachDatabase } from './queries.js';

const FULL_BELOW_MB = 1;

const checkDisk = async ({ db, photos, dataDir }) => {
  const { freeMb, reserveMb } = await photos.reserve.status();
  const databaseFreeMb =
    db.engine === 'sqlite' ? Math.floor((await measureDisk(dataDir)).freeMb) : null;
  const takingRecords = databaseFreeMb === null || databaseFreeMb >= FULL_BELOW_MB;
  return { freeMb, reserveMb, databaseFreeMb, takingPhotos: freeMb > reserveMb, takingRecords };
};

export const checkHealth = async (context) => {
  await reachDatabase(context.db);
  const disk = await checkDisk(context);
  return { ok: disk.takingPhotos && disk.takingRecords, clock: context.clock.status(), disk };
};
