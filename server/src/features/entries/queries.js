import { notClosedAt } from '../races/queries.js';

// SQLite takes 32,766 values in one statement.
const ROWS_PER_INSERT = 500;

export const entriesOf = (db, userId, raceId) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where('userId', '=', userId)
    .where('raceId', '=', raceId)
    .orderBy('ring')
    .orderBy('id');

export const insertEntries = async (trx, entries) => {
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    const rows = entries.slice(start, start + ROWS_PER_INSERT);
    await trx.insertInto('entries').values(rows).execute();
  }
};

export const findArrivalOf = (db, entryId) =>
  db.selectFrom('arrivals').select('id').where('entryId', '=', entryId).executeTakeFirst();

export const deleteEntry = (trx, entryId) =>
  trx.deleteFrom('entries').where('id', '=', entryId).execute();

export const deleteUnclockedEntries = (trx, userId, raceId) =>
  trx
    .deleteFrom('entries')
    .where('userId', '=', userId)
    .where('raceId', '=', raceId)
    .where(
      'id',
      'not in',
      trx.selectFrom('arrivals').select('entryId').where('userId', '=', userId),
    )
    .execute();

export const racesToClock = (db, userId, now) =>
  db
    .selectFrom('races')
    .innerJoin('memberships', 'memberships.clubId', 'races.clubId')
    .select(['races.id as raceId', 'role'])
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where(notClosedAt(now))
    .where('races.id', 'in', db.selectFrom('entries').select('raceId').where('userId', '=', userId))
    .orderBy('startAt')
    .orderBy('races.id');
