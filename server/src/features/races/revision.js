import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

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

const raiseForJudging = prepared((db, { raceId }) =>
  raise(db)
    .set({
      rejudgeAfter: sql`case when exists (select 1 from arrivals where "raceId" = races.id) then 0 end`,
    })
    .where('id', '=', raceId),
);

/** The same, after a change that may bear on any arrival. Nothing reads them until they are judged again. */
export const markForJudging = (trx, raceId) => raiseForJudging(trx, { raceId });

export const racesMarkedForJudging = prepared((db) =>
  db.selectFrom('races').select('id').where('rejudgeAfter', 'is not', null),
);
