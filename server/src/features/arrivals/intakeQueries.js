import { sql } from 'kysely';
import { LIMITS } from '#rules';
import { prepared, preparedRow } from '../../db/index.js';
import { withEntryFacts } from './judgingQueries.js';

// More than one shutter press can give. With no bound, each of a flood of records that share a
// photo or a time would read all the others.
const MOST_RELATED = LIMITS.categories * LIMITS.attemptsPerEntry + 2;

/** The entry, and everything stored so far that bears on a new record's flags. */
export const findReceiptFacts = preparedRow((db, record) => {
  const { entryId, userId, keyId, sessionId, photoSha256, ntpTime } = record;
  const firstContactOf = (session) =>
    sql`(select min(at) from contacts where contacts."sessionId" = ${session} and at > ${ntpTime})`;
  return withEntryFacts(db.selectFrom('entries'), record)
    .select(['entries.userId', 'entries.raceId', 'categoryId'])
    .select([
      sql`(select count(*) from arrivals where "entryId" = entries.id)`.as('earlierAttempts'),
      sql`(select min("receivedAt") from photos
        where photos."userId" = ${userId} and sha256 = ${photoSha256})`.as('photoHeldAt'),
      sql`(select min(at) from (
        select ${firstContactOf(sessionId)} as at
        union all
        select ${firstContactOf(sql.ref('bound.sessionId'))}
        from "keySessions" as bound join keys on keys.id = bound."keyId"
        where keys.id = ${keyId} and keys."userId" = ${userId}
      ) as firsts)`.as('firstContactAt'),
    ])
    .where('id', '=', entryId);
});

/** The bird that the fancier named, whichever it has been credited to since. */
export const birdNamed = sql`coalesce("namedBirdId", entries."birdId")`;

export const usesOfPhoto = prepared((db, { photoSha256 }) =>
  db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .select(['arrivals.raceId', birdNamed.as('birdId'), 'ntpTime', 'receivedAt', 'receiptNumber'])
    .where('photoSha256', '=', photoSha256)
    .limit(MOST_RELATED),
);

/** That key's records in that race at this time, and at the nearest times before and after. */
export const neighboursInSequence = prepared((db, { userId, raceId, keyId, ntpTime }) => {
  const sameKey = sql`"userId" = ${userId} and "raceId" = ${raceId} and "keyId" = ${keyId}`;
  const nearest = (pick, side) =>
    sql`coalesce((select ${pick}("ntpTime") from arrivals
      where ${sameKey} and "ntpTime" ${side} ${ntpTime}), ${ntpTime})`;
  return db
    .selectFrom('arrivals')
    .select(['ntpTime', 'seq', 'photoSha256'])
    .where(sameKey)
    .where('ntpTime', '>=', nearest(sql`max`, sql`<`))
    .where('ntpTime', '<=', nearest(sql`min`, sql`>`))
    .limit(3 * MOST_RELATED);
});

const COLUMNS = `id raceId categoryId entryId userId keyId ntpTime seq photoSha256 receivedAt
  receiptNumber firstContactAt photoAt status receiptFlags raceFlags velocityMpm revision
  signature record rulesVersion witness photoDamaged`.split(/\s+/);

/** Gives nothing if the id is taken. */
export const insertArrival = preparedRow((db, arrival) =>
  db
    .insertInto('arrivals')
    .values(Object.fromEntries(COLUMNS.map((column) => [column, arrival[column]])))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id'),
);
