import { sql } from 'kysely';
import { preparedRow } from '../../db/index.js';
import { isWaiting } from '../arrivals/queries.js';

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

/** What came after the result was made final changes nothing in it. */
export const countArrivals = preparedRow((db, { raceId, categoryId, lastReceipt }) =>
  db
    .selectFrom('arrivals')
    .select([
      sql`count(distinct case when status != 'rejected' then "entryId" end)`.as('clocked'),
      sql`count(case when ${isWaiting} then 1 end)`.as('undecided'),
    ])
    .where('raceId', '=', raceId)
    .where('receiptNumber', '<=', lastReceipt)
    .where('categoryId', '=', categoryId),
);
