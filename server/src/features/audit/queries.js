import { birdNamed } from '../arrivals/intakeQueries.js';
import { withEntryFacts } from '../arrivals/judgingQueries.js';
import { isSealed } from '../basketing/queries.js';

/** Each arrival with its entry and key, in order of receipt. Either may have been deleted. */
export const arrivalsToAudit = (db, raceId) =>
  withEntryFacts(db.selectFrom('arrivals').leftJoin('entries', 'entries.id', 'arrivals.entryId'))
    .leftJoin('keys', 'keys.id', 'arrivals.keyId')
    .selectAll('arrivals')
    .select(['publicKey', birdNamed.as('birdNamed')])
    .select(['entries.userId as entryUserId', 'entries.raceId as entryRaceId'])
    .select(['entries.categoryId as entryCategoryId'])
    .select(['keys.userId as keyUserId', 'keys.createdAt as keyCreatedAt'])
    .where('arrivals.raceId', '=', raceId)
    .orderBy('receiptNumber')
    .execute();

/** Every arrival, of any race, that names a photo which this race's arrivals name. */
export const usesOfRacePhotos = (db, raceId) =>
  db
    .selectFrom('arrivals')
    .innerJoin('entries', 'entries.id', 'arrivals.entryId')
    .select([
      'arrivals.raceId',
      'photoSha256',
      birdNamed.as('birdId'),
      'ntpTime',
      'receivedAt',
      'receiptNumber',
    ])
    .where(
      'photoSha256',
      'in',
      db
        .selectFrom('arrivals')
        .select('photoSha256')
        .where('raceId', '=', raceId)
        .where('witness', 'is', null),
    )
    .execute();

export const wholeLog = (db, raceId) =>
  db
    .selectFrom('log')
    .select(['id', 'arrivalId', 'userId', 'ownerId', 'action', 'at', 'ring', 'reason', 'facts'])
    .where('raceId', '=', raceId)
    .orderBy('id')
    .execute();

export const basketingsOf = (db, raceId) =>
  db
    .selectFrom('basketings')
    .select(['birdId', 'basketedAt', 'basketedBy', isSealed.as('sealed')])
    .where('raceId', '=', raceId)
    .execute();
