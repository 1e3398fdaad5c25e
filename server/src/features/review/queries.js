import { sql } from 'kysely';
import { contains } from '../../db/contains.js';
import { prepared, preparedRow } from '../../db/index.js';
import { isWaiting, selectArrivals } from '../arrivals/queries.js';
import { ringKeyIn } from '../birds/queries.js';
import { withBasketing } from '../entries/queries.js';

const ATTEMPTS_SHOWN = 5;

const hasFlags = sql`("receiptFlags" != '[]' or "raceFlags" != '[]' or "photoMissing" = 1)`;

export const QUEUES = {
  waiting: isWaiting,
  flagged: sql`(status = 'flagged' or ("needsConfirmation" = 1 and ${hasFlags}))`,
  decided: sql`(not ${isWaiting})`,
};

/** The only query that gives a seal. */
export const findCardRow = preparedRow((db, { id }) =>
  withBasketing(selectArrivals(db))
    .innerJoin('users as owner', 'owner.id', 'arrivals.userId')
    .leftJoin('users as admin', 'admin.id', 'arrivals.decidedBy')
    .select([
      'owner.displayName as ownerName',
      'owner.loftName',
      'admin.displayName as adminName',
      'seal',
    ])
    .select(
      sql`(select count(*) from arrivals as attempt where attempt."entryId" = entries.id)`.as(
        'attemptCount',
      ),
    )
    .where('arrivals.id', '=', id),
);

/** An approved one comes first, so it is always among them. */
export const otherAttemptsOf = prepared((db, { id, entryId }) =>
  db
    .selectFrom('arrivals')
    .select(['id', 'ntpTime', 'status', 'velocityMpm'])
    .where('entryId', '=', entryId)
    .where('id', '!=', id)
    .orderBy(sql`status = 'approved'`, 'desc')
    .orderBy('ntpTime')
    .orderBy('id')
    .limit(ATTEMPTS_SHOWN),
);

/** A race's arrivals, or with `search` those that have its `ringKey` or one of its `userIds`. */
export const arrivalsUnderReview = (db, raceId, search) => {
  const all = db.selectFrom('arrivals').where('raceId', '=', raceId);
  if (!search) return all;
  const found = db
    .selectFrom('entries')
    .select('id')
    .where('raceId', '=', raceId)
    .where(({ eb, or }) =>
      or([
        contains(ringKeyIn('entries.ring'), search.ringKey),
        eb('userId', 'in', ['', ...search.userIds]),
      ]),
    );
  return all.where('entryId', 'in', found);
};

export const countQueues = (arrivals) =>
  arrivals
    .select(
      Object.entries(QUEUES).map(([state, isIn]) =>
        sql`count(case when ${isIn} then 1 end)`.as(state),
      ),
    )
    .executeTakeFirst();

/** Sorts on the index alone, and only then looks at the rows for their ids. */
export const queuePage = async (db, arrivals, raceId, { state, limit, offset }) => {
  const inOrder = (query) =>
    query
      .orderBy(sql`coalesce("velocityMpm", -1)`, 'desc')
      .orderBy('ntpTime')
      .orderBy('receiptNumber');
  const page = inOrder(arrivals.select('receiptNumber').where(QUEUES[state]))
    .limit(limit)
    .offset(offset);
  const rows = await inOrder(
    arrivalsUnderReview(db, raceId).select('id').where('receiptNumber', 'in', page),
  ).execute();
  return rows.map(({ id }) => id);
};
