import { isResultOfEntry } from '../birds/queries.js';

export const resultsOfLoft = (db, userId) =>
  db
    .selectFrom('entries')
    .innerJoin('arrivals', isResultOfEntry)
    .select(['birdId', 'distanceM', 'velocityMpm'])
    .where('entries.userId', '=', userId)
    .where('velocityMpm', 'is not', null)
    .orderBy('entries.id')
    .execute();
