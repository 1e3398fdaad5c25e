import { randomUUID } from 'node:crypto';
import { conflict } from '../../http/errors.js';
import * as races from './queries.js';
import { describeRace, lockRace } from './service.js';

export const createRace = ({ db, clock }, { clubId, role }, { categories, ...race }) =>
  db.write(async (trx) => {
    const raceId = randomUUID();
    await races.insertRace(trx, { ...race, id: raceId, clubId });
    const withIds = categories.map((category) => ({ ...category, id: randomUUID() }));
    await races.replaceCategories(trx, raceId, withIds);
    return describeRace(trx, { raceId, role }, clock.now());
  });

export const deleteDraft = ({ db }, raceId) =>
  db.write(async (trx) => {
    const race = await lockRace(trx, raceId);
    if (race.publishedAt !== null) throw conflict('Only a draft can be deleted.');
    await races.deleteRace(trx, raceId);
  });
