import { sql } from 'kysely';
import { prepared } from '../../db/index.js';
import { ringEnteredTwice, withBasketing } from '../entries/queries.js';

const STORED = {
  ntpTime: sql.ref('arrivals.ntpTime'),
  photoSha256: sql.ref('arrivals.photoSha256'),
};

const creditedTo = ({ ntpTime, photoSha256 }) => sql`(
  select min(theirs.ring) from arrivals as credited join entries as theirs on theirs.id = credited."entryId"
  where credited."namedBirdId" = entries."birdId" and credited."ntpTime" = ${ntpTime}
    and credited."photoSha256" = ${photoSha256})`;

/** Adds what an entry brings to the judging of a stored arrival, or of a new `record`. Never the seal. */
export const withEntryFacts = (query, record = STORED) =>
  withBasketing(query)
    .select(['entries.birdId', 'ring', 'distanceM', 'loftLat', 'loftLng', 'loftMovedM'])
    .select(creditedTo(record).as('creditedToRing'))
    .select(['basketedAt', 'basketedBy', ringEnteredTwice.as('ringEnteredTwice')])
    .select(
      sql`case when exists (select 1 from basketings as anyone where anyone."raceId" = entries."raceId")
        then 1 else 0 end`.as('hasBasketing'),
    );

const toJudge = (db, raceId, limit) =>
  withEntryFacts(db.selectFrom('arrivals').innerJoin('entries', 'entries.id', 'arrivals.entryId'))
    .select(['arrivals.id', 'arrivals.userId', 'arrivals.categoryId', 'receiptNumber', 'record'])
    .select(['ntpTime', 'receivedAt', 'firstContactAt', 'witness', 'namedRing', 'claimedRing'])
    .select(['rulesVersion', 'velocityMpm', 'raceFlags', 'receiptFlags', 'photoMissing'])
    .select(['status', 'needsConfirmation'])
    .select(
      sql`(select count(*) from arrivals as earlier where earlier."entryId" = arrivals."entryId"
        and earlier."receiptNumber" < arrivals."receiptNumber")`.as('earlierAttempts'),
    )
    .where('arrivals.raceId', '=', raceId)
    .limit(limit);

export const arrivalsReceivedAfter = prepared((db, { raceId, after, limit }) =>
  toJudge(db, raceId, limit).where('receiptNumber', '>', after).orderBy('receiptNumber'),
);

export const arrivalsOfLoft = prepared((db, { raceId, userId, limit }) =>
  toJudge(db, raceId, limit).where('arrivals.userId', '=', userId),
);

const judgementRow = ({ id, velocityMpm, raceFlags, status, needsConfirmation }) =>
  sql`(${id}, cast(${velocityMpm} as double precision), ${raceFlags}, ${status},
    cast(${needsConfirmation} as integer))`;

export const saveJudgements = (trx, arrivals, revision) =>
  sql`
    update arrivals
    set "velocityMpm" = column2, "raceFlags" = column3, status = column4,
      "needsConfirmation" = column5, revision = ${revision}
    from (values ${sql.join(arrivals.map(judgementRow))}) as judged
    where id = column1`.execute(trx);
