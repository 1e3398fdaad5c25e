import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

const NO_BIRD_SO_FAST = sql.lit(1e15);

/** The approved arrivals ahead of a flight: those `faster`, up to a speed, and those as fast but `earlier`. */
const rivalsAhead = ({ categoryId, velocityMpm, ntpTime, upToMpm }) => {
  const count = (condition) => sql`(select count(*) from arrivals as rival
    where rival."categoryId" = ${categoryId} and rival.status = 'approved' and ${condition})`;
  const speed = sql.ref('rival.velocityMpm');
  return {
    faster: count(
      sql`${speed} > ${velocityMpm} and ${speed} <= coalesce(cast(${upToMpm} as double precision), ${NO_BIRD_SO_FAST})`,
    ),
    earlier: count(sql`${speed} = ${velocityMpm} and rival."ntpTime" < ${ntpTime}`),
  };
};

export const countRivalsAhead = preparedRow((db, flight) =>
  db.selectNoFrom(Object.entries(rivalsAhead(flight)).map(([name, count]) => count.as(name))),
);

const isPlaced = sql`arrivals.status = 'approved' and arrivals."velocityMpm" is not null`;

const aheadOfRow = rivalsAhead({
  categoryId: sql.ref('arrivals.categoryId'),
  velocityMpm: sql.ref('arrivals.velocityMpm'),
  ntpTime: sql.ref('arrivals.ntpTime'),
  upToMpm: sql.lit(null),
});

/** The position of a row of `arrivals`, or null. */
export const positionOf = sql`case when ${isPlaced} then 1 + ${aheadOfRow.faster} + ${aheadOfRow.earlier} end`;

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
