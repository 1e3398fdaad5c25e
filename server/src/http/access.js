import { sql } from 'kysely';
import { preparedRow } from '../db/index.js';
import { forbidden, notFound } from './errors.js';

// Who may call a route. `find` reads the session, the thing in the path and the caller's role in
// one query. Nothing is cached, so a revoked token or a removed member is refused at once by every
// server process. The row that it gives becomes `request.scope`.

const session = (db, tokenHash) =>
  db
    .selectFrom('sessions')
    .where('sessions.tokenHash', '=', tokenHash)
    .select(['sessions.id as sessionId', 'sessions.userId']);

const withRoleIn = (clubId) => (query) =>
  query
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.clubId', '=', clubId)
        .onRef('memberships.userId', '=', 'sessions.userId')
        .on('memberships.status', '=', sql.lit('active')),
    )
    .select([`${clubId} as clubId`, 'memberships.role']);

const withRace = (query) =>
  withRoleIn('races.clubId')(query).select([
    'races.id as raceId',
    'races.revision',
    'races.publishedAt',
  ]);

const withOwnerAndRace = (table) => (query) =>
  withRace(query.leftJoin('races', 'races.id', `${table}.raceId`)).select(
    `${table}.userId as ownerId`,
  );

const withOwnerOfBird = (query) => query.select(['birds.ownerId', 'birds.deletedAt']);

const inPath = (thing, table, widen) => {
  const find = preparedRow((db, { tokenHash, id }) =>
    widen(
      session(db, tokenHash)
        .leftJoin(table, (join) => join.on(`${table}.id`, '=', id))
        .select(`${table}.id`),
    ),
  );
  return (refuse) => ({
    find,
    param: `${thing}Id`,
    refuse: (scope) => {
      const hiddenDraft = scope.publishedAt === null && scope.role !== 'admin';
      return scope.id === null || scope.deletedAt || hiddenDraft ? notFound(thing) : refuse(scope);
    },
  });
};

const club = inPath('club', 'clubs', withRoleIn('clubs.id'));
const race = inPath('race', 'races', withRace);
const champion = inPath('champion', 'champions', withRoleIn('champions.clubId'));
const bird = inPath('bird', 'birds', withOwnerOfBird);
const entry = inPath('entry', 'entries', withOwnerAndRace('entries'));
const arrival = inPath('arrival', 'arrivals', withOwnerAndRace('arrivals'));

const nobody = () => null;
const unlessMember = ({ role }) => !role && forbidden('Only members of the club can do this.');
const unlessAdmin = ({ role }) =>
  role !== 'admin' && forbidden('Only an admin of the club can do this.');
const unlessOwner = ({ ownerId, userId }) =>
  ownerId !== userId && forbidden('This belongs to another fancier.');

export const anyone = { isPublic: true };
export const signedIn = {
  find: preparedRow((db, { tokenHash }) => session(db, tokenHash)),
  refuse: nobody,
};
export const visitorOfClub = club(nobody);
export const memberOfClub = club(unlessMember);
export const adminOfClub = club(unlessAdmin);
export const memberOfRace = race(unlessMember);
export const adminOfRace = race(unlessAdmin);
export const memberOfChampion = champion(unlessMember);
export const adminOfChampion = champion(unlessAdmin);
export const ownerOfBird = bird(unlessOwner);
export const ownerOfEntry = entry(unlessOwner);
export const adminOfEntry = entry(unlessAdmin);
export const ownerOfArrival = arrival(unlessOwner);
export const adminOfArrival = arrival(unlessAdmin);
export const ownerOrAdminOfArrival = arrival((scope) => unlessAdmin(scope) && unlessOwner(scope));
