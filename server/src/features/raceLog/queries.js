import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

const CORRECTIONS_SHOWN = 50;

const insertLine = prepared((db, line) => {
  const { raceId, arrivalId, userId, ownerId, action, at, ring, reason, detail, facts } = line;
  return db
    .insertInto('log')
    .values({ raceId, arrivalId, userId, ownerId, action, at, ring, reason, detail, facts });
});

/** `detail` is shown. `facts` never is: it is what the action left standing, for the audit. */
export const appendLog = (
  trx,
  { arrivalId = null, ownerId = null, ring = null, reason = null, ...line },
) =>
  insertLine(trx, {
    ...line,
    ...{ arrivalId, ownerId, ring, reason },
    detail: line.detail ? JSON.stringify(line.detail) : null,
    facts: JSON.stringify(line.facts ?? {}),
  });

const linesOf = (db, raceId) =>
  db.selectFrom('log').where('log.raceId', '=', raceId).orderBy('log.id', 'desc');

const shown = (lines) =>
  lines
    .select(['log.id', 'at', 'action', 'ring', 'reason', 'detail'])
    .select(sql`(select "displayName" from users where users.id = log."userId")`.as('byName'));

/** Enrolments, and edits that move no time, are logged only for the audit. */
export const shownLog = (db, raceId, arrivalId) =>
  shown(linesOf(db, raceId))
    .select(
      sql`(select name from arrivals join categories on categories.id = arrivals."categoryId"
        where arrivals.id = log."arrivalId")`.as('categoryName'),
    )
    .where('action', 'not in', ['edited', 'entered'])
    .$if(Boolean(arrivalId), (query) => query.where('arrivalId', '=', arrivalId));

// The same words as the index "correctionsOfRace", which serves no others.
const corrections = (db, raceId) =>
  linesOf(db, raceId).where(sql`action in ('corrected', 'rescheduled',
    'liberation moved', 'loft corrected', 'entered by hand', 'credited', 'cancelled', 'reopened',
    'own loft confirmed')`);

/** However many follow, they do not push out those that an admin made to their own loft or bird. */
export const latestCorrections = prepared((db, { raceId }) => {
  const latest = corrections(db, raceId).select('id').limit(CORRECTIONS_SHOWN);
  const own = latest.whereRef('ownerId', '=', 'userId');
  return shown(corrections(db, raceId)).where(({ eb, or }) =>
    or([eb('id', 'in', latest), eb('id', 'in', own)]),
  );
});

export const countCorrections = preparedRow((db, { raceId }) =>
  corrections(db, raceId)
    .clearOrderBy()
    .select(({ fn }) => fn.countAll().as('count')),
);

export const findLoftCorrection = preparedRow((db, { raceId, userId }) =>
  corrections(db, raceId)
    .select('facts')
    .where('action', '=', 'loft corrected')
    .where('ownerId', '=', userId)
    .limit(1),
);
