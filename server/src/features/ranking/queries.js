import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

/** One more than the approved arrivals that are ahead. Two counts, so that each is one range of the index. */
const positionAt = ({ categoryId, velocityMpm, ntpTime }) => {
  const count = (condition) => sql`(select count(*) from arrivals as rival
    where rival."categoryId" = ${categoryId} and rival.status = 'approved' and ${condition})`;
  return sql`1 + ${count(sql`rival."velocityMpm" > ${velocityMpm}`)}
    + ${count(sql`rival."velocityMpm" = ${velocityMpm} and rival."ntpTime" < ${ntpTime}`)}`;
};

const isPlaced = sql`arrivals.status = 'approved' and arrivals."velocityMpm" is not null`;

/** The position of a row of `arrivals`, or null. */
export const positionOf = sql`case when ${isPlaced} then ${positionAt({
  categoryId: sql.ref('arrivals.categoryId'),
  velocityMpm: sql.ref('arrivals.velocityMpm'),
  ntpTime: sql.ref('arrivals.ntpTime'),
})} end`;

/** The `position` that a flight, { categoryId, velocityMpm, ntpTime }, has or would have. */
export const findPosition = preparedRow((db, flight) =>
  db.selectNoFrom(positionAt(flight).as('position')),
);

const placedIn = (db, categoryId) =>
  db.selectFrom('arrivals').where('categoryId', '=', categoryId).where(isPlaced);

export const flightsInRankOrder = prepared((db, { categoryId, limit, offset }) =>
  placedIn(db, categoryId)
    .select(['id', 'categoryId', 'velocityMpm', 'ntpTime'])
    .orderBy('velocityMpm', 'desc')
    .orderBy('ntpTime')
    .orderBy('id')
    .limit(limit)
    .offset(offset),
);

export const countPlaced = preparedRow((db, { categoryId }) =>
  placedIn(db, categoryId).select(({ fn }) => fn.countAll().as('total')),
);

/** Every placed flight that is at least as fast as `velocityMpm`, with its owner. */
export const flightsDownTo = prepared((db, { categoryId, velocityMpm }) =>
  placedIn(db, categoryId)
    .select(['id', 'userId', 'velocityMpm', 'ntpTime'])
    .where('velocityMpm', '>=', velocityMpm),
);
