/** Each arrival with its entry and key, in order of receipt. Either may have been deleted. */
export const arrivalsToAudit = (db, raceId) =>
  db
    .selectFrom('arrivals')
    .leftJoin('entries', 'entries.id', 'arrivals.entryId')
    .leftJoin('keys', 'keys.id', 'arrivals.keyId')
    .selectAll('arrivals')
    .select(['ring', 'birdId', 'distanceM', 'loftLat', 'loftLng', 'publicKey'])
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
    .select(['arrivals.raceId', 'photoSha256', 'birdId', 'ntpTime', 'receivedAt', 'receiptNumber'])
    .where(
      'photoSha256',
      'in',
      db.selectFrom('arrivals').select('photoSha256').where('raceId', '=', raceId),
    )
    .execute();

export const wholeLog = (db, raceId) =>
  db
    .selectFrom('log')
    .select(['arrivalId', 'userId', 'action', 'at', 'ring', 'reason', 'facts'])
    .where('raceId', '=', raceId)
    .orderBy('id')
    .execute();
