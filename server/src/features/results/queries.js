import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

const countRivals = (condition) => sql`(
  select count(*) from arrivals as rival
  where rival."categoryId" = arrivals."categoryId" and rival.status = 'approved' and ${condition})`;

/**
 * The position of a row of `arrivals`, or null. It serves lists that span many races, where
 * ranking each race to place one bird would cost far more than counting the birds ahead.
 */
export const positionOf = sql`
  case when arrivals.status = 'approved' and arrivals."velocityMpm" is not null then 1
    + ${countRivals(sql`rival."velocityMpm" > arrivals."velocityMpm"`)}
    + ${countRivals(
      sql`rival."velocityMpm" = arrivals."velocityMpm" and rival."ntpTime" < arrivals."ntpTime"`,
    )}
  end`;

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

/** Only what it takes to order and count arrivals. */
export const arrivalsChangedSince = prepared((db, { raceId, revision }) =>
  db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .select(['arrivals.id', 'arrivals.categoryId', 'entryId', 'status'])
    .select(['distanceM', 'ntpTime', 'velocityMpm'])
    .select([
      sql`case when status in ('uploaded', 'flagged') then 1 else "needsConfirmation" end`.as(
        'waiting',
      ),
      sql`case when "receiptFlags" = '[]' and "raceFlags" = '[]' then "photoMissing" else 1 end`.as(
        'flagged',
      ),
    ])
    .where('arrivals.raceId', '=', raceId)
    .where('revision', '>', revision),
);

export const countEntries = preparedRow((db, { categoryId }) =>
  db
    .selectFrom('entries')
    .select(({ fn }) => fn.countAll().as('entered'))
    .where('categoryId', '=', categoryId),
);

/** Nothing that tells where a loft is, or which photo was taken. */
export const selectResultRows = (db) =>
  db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .innerJoin('users', 'users.id', 'arrivals.userId')
    .select(['arrivals.id', 'arrivals.userId', 'ring', 'displayName', 'loftName', 'distanceM'])
    .select(['ntpTime', 'decidedBy', 'raceFlags', 'receiptFlags', 'photoMissing']);

/** The approved arrivals that are at least as fast as the one in that place. */
export const arrivalsDownToPlace = prepared((db, { categoryId, skipped }) => {
  const approved = sql`arrivals."categoryId" = ${categoryId} and status = 'approved'`;
  const slowest = sql`coalesce((
    select "velocityMpm" from arrivals where ${approved} and "velocityMpm" is not null
    order by "velocityMpm" desc limit 1 offset ${skipped}), 0)`;
  return db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .select(['arrivals.id', 'arrivals.userId', 'distanceM', 'ntpTime'])
    .where(approved)
    .where('velocityMpm', '>=', slowest);
});
