import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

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
