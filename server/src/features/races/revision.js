import { sql } from 'kysely';
import { preparedRow } from '../../db/index.js';

const raise = (db) => db.updateTable('races').set({ revision: sql`revision + 1` });

const raiseOne = preparedRow((db, { raceId }) =>
  raise(db).where('id', '=', raceId).returning('revision'),
);

/** Marks the race's results as changed, and locks the race. Gives the new revision. */
export const bumpRevision = async (trx, raceId) => (await raiseOne(trx, { raceId }))?.revision;

/** Results show their owners' names. */
export const bumpRevisionsOfOwner = (trx, userId) =>
  raise(trx)
    .where('id', 'in', trx.selectFrom('entries').select('raceId').where('userId', '=', userId))
    .execute();

export const findRevision = preparedRow((db, { raceId }) =>
  db.selectFrom('races').select('revision').where('id', '=', raceId),
);
