import { sql } from 'kysely';
import { LATE_CLOCKING_MS } from '#rules';
import { ringKeyIn } from '../birds/queries.js';
import { notClosedAt } from '../races/queries.js';

// SQLite takes 32,766 values in one statement.
const ROWS_PER_STATEMENT = 500;

export const ringEnteredTwice = sql`case when exists (select 1 from entries as other
  where other."raceId" = entries."raceId" and ${ringKeyIn('other.ring')} = ${ringKeyIn('entries.ring')}
    and other."userId" != entries."userId") then 1 else 0 end`;

export const withBasketing = (query) =>
  query.leftJoin('basketings', (join) =>
    join
      .onRef('basketings.raceId', '=', 'entries.raceId')
      .onRef('basketings.birdId', '=', 'entries.birdId'),
  );

const ownEntries = (db, userId, raceId) =>
  db
    .selectFrom('entries')
    .where('entries.userId', '=', userId)
    .where('entries.raceId', '=', raceId);

export const entriesOf = (db, userId, raceId) =>
  withBasketing(ownEntries(db, userId, raceId))
    .selectAll('entries')
    .select('basketedAt')
    .orderBy('ring')
    .orderBy('id');

export const ringsEnteredBy = (db, userId, raceId) =>
  ownEntries(db, userId, raceId).select(['birdId', 'ring', 'categoryId']).execute();

export const hasEntries = async (db, userId, raceId) =>
  Boolean(await ownEntries(db, userId, raceId).select('raceId').limit(1).executeTakeFirst());

export const findEntry = (db, id) =>
  withBasketing(db.selectFrom('entries'))
    .selectAll('entries')
    .select('basketedAt')
    .where('id', '=', id)
    .executeTakeFirst();

export const entriesOfBird = (db, raceId, birdId) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where('birdId', '=', birdId)
    .where('raceId', '=', raceId)
    .orderBy('id')
    .execute();

/** The pins that a fancier's entries in a race hold: nearly always one. */
export const pinsOf = (db, userId, raceId) =>
  ownEntries(db, userId, raceId)
    .select(['loftLat', 'loftLng', 'loftMovedM', 'distanceM'])
    .distinct()
    .execute();

export const unloggedPinsOf = (db, userId, raceId) =>
  ownEntries(db, userId, raceId)
    .select(['loftLat', 'loftLng'])
    .distinct()
    .where('enteredAt', 'is', null)
    .execute();

/** Their latest race before this one. With none it is their next, which was entered first. */
export const findPreviousRaceOf = (db, userId, { id, clubId, startAt }) =>
  db
    .selectFrom('races')
    .select(['id', 'startAt'])
    .where('clubId', '=', clubId)
    .where('id', '!=', id)
    .where('cancelledAt', 'is', null)
    .where(({ exists }) => exists(ownEntries(db, userId, sql.ref('races.id')).select('entries.id')))
    .orderBy(sql`"startAt" < ${startAt}`, 'desc')
    .orderBy(sql`abs("startAt" - ${startAt})`)
    .limit(1)
    .executeTakeFirst();

export const activeEntriesOf = (db, userId, now) =>
  db
    .selectFrom('entries')
    .innerJoin('races', 'races.id', 'entries.raceId')
    .where('userId', '=', userId)
    .where(notClosedAt(now));

const entrants = (db, raceId) => db.selectFrom('entries').where('raceId', '=', raceId).distinct();

const entrantIds = (db, raceId) => entrants(db, raceId).select('userId');

export const entrantsStillInClub = (db, { id, clubId }) =>
  db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('status', '=', 'active')
    .where('userId', 'in', entrantIds(db, id));

export const entrantsWithNames = (db, raceId) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'loftName'])
    .where('id', 'in', entrantIds(db, raceId))
    .execute();

export const allPins = (db, raceId) =>
  entrants(db, raceId).select(['userId', 'loftLat', 'loftLng']).execute();

export const saveDistances = async (trx, raceId, pins) => {
  const row = ({ userId, loftLat, loftLng, distanceM }) =>
    sql`(${userId}, cast(${loftLat} as double precision), cast(${loftLng} as double precision), cast(${distanceM} as integer))`;
  for (let from = 0; from < pins.length; from += ROWS_PER_STATEMENT) {
    await sql`
      update entries set "distanceM" = column4
      from (values ${sql.join(pins.slice(from, from + ROWS_PER_STATEMENT).map(row))}) as pins
      where "userId" = column1 and "raceId" = ${raceId} and "loftLat" = column2 and "loftLng" = column3`.execute(
      trx,
    );
  }
};

export const updateEntriesOf = (trx, userId, raceId, changes) =>
  trx
    .updateTable('entries')
    .set(changes)
    .where('userId', '=', userId)
    .where('raceId', '=', raceId)
    .execute();

export const insertEntries = async (trx, entries) => {
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    const rows = entries.slice(start, start + ROWS_PER_STATEMENT);
    await trx.insertInto('entries').values(rows).execute();
  }
};

export const findArrivalOf = (db, entryId) =>
  db.selectFrom('arrivals').select('id').where('entryId', '=', entryId).executeTakeFirst();

export const deleteEntry = (trx, entryId) =>
  trx.deleteFrom('entries').where('id', '=', entryId).execute();

export const deleteWithdrawableEntries = (trx, userId, raceId) =>
  trx
    .deleteFrom('entries')
    .where('userId', '=', userId)
    .where('raceId', '=', raceId)
    .where(
      'id',
      'not in',
      trx.selectFrom('arrivals').select('entryId').where('userId', '=', userId),
    )
    .where(
      'birdId',
      'not in',
      trx.selectFrom('basketings').select('birdId').where('raceId', '=', raceId),
    )
    .execute();

/** Those that have closed stay for as long as a late bird can be clocked. */
export const racesToClock = (db, userId, now) =>
  db
    .selectFrom('races')
    .innerJoin('memberships', 'memberships.clubId', 'races.clubId')
    .select(['races.id as raceId', 'role'])
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where('cancelledAt', 'is', null)
    .where('finalAt', 'is', null)
    .where('endAt', '>=', now - LATE_CLOCKING_MS)
    .where('races.id', 'in', db.selectFrom('entries').select('raceId').where('userId', '=', userId))
    .orderBy('startAt')
    .orderBy('races.id');
