import { entriesInRaces, isResultOfEntry } from '../birds/queries.js';

/** One row for each flight, however many categories it flew in. */
export const flightsOfLoft = (db, userId) =>
  entriesInRaces(db)
    .innerJoin('arrivals', isResultOfEntry)
    .select('entries.birdId')
    .select(({ fn }) => [
      fn.min('distanceM').as('distanceM'),
      fn.avg('velocityMpm').as('velocityMpm'),
    ])
    .where('entries.userId', '=', userId)
    .where('cancelledAt', 'is', null)
    .where('velocityMpm', 'is not', null)
    .groupBy(['entries.birdId', 'entries.raceId'])
    .orderBy('entries.raceId')
    .execute();
