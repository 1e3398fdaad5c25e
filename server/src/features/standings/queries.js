import { racesOfClub } from '../races/queries.js';

export const racesStartingIn = (db, clubId, from, to) =>
  racesOfClub(db, clubId, { withDrafts: false })
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .execute();

export const namesOf = (db, userIds) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'loftName'])
    .where('id', 'in', userIds)
    .execute();
