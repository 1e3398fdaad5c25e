import { positionOf } from '../ranking/queries.js';

/** The approved arrivals, and `alsoId` as if it were one. */
export const flightsToRank = (db, raceId, alsoId) =>
  db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .select(['entryId as id', 'arrivals.categoryId', 'distanceM', 'ntpTime'])
    .where('arrivals.raceId', '=', raceId)
    .where(({ eb, or }) => or([eb('status', '=', 'approved'), eb('arrivals.id', '=', alsoId)]))
    .orderBy('receiptNumber')
    .execute();

export const birdsOfEntries = (db, ids) =>
  db
    .selectFrom('entries')
    .innerJoin('users', 'users.id', 'entries.userId')
    .innerJoin('categories', 'categories.id', 'entries.categoryId')
    .select(['entries.id', 'categories.name as categoryName', 'ring', 'displayName as ownerName'])
    .where('entries.id', 'in', ['', ...ids])
    .execute();

/** The places that these entries, and these arrivals, hold now. */
export const placesHeld = (db, entryIds, arrivalIds) =>
  db
    .selectFrom('arrivals')
    .select(['entryId as id', 'velocityMpm', positionOf.as('position')])
    .where(({ eb, or }) =>
      or([eb('entryId', 'in', ['', ...entryIds]), eb('id', 'in', ['', ...arrivalIds])]),
    )
    .execute();
