import { sql } from 'kysely';
import { prepared } from '../../db/index.js';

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
