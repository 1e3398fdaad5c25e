import { prepared } from '../../db/index.js';

const insertLine = prepared((db, line) => {
  const { raceId, arrivalId, userId, action, at, ring, reason, detail, facts } = line;
  return db
    .insertInto('log')
    .values({ raceId, arrivalId, userId, action, at, ring, reason, detail, facts });
});

/** `facts` is what the action left standing, for the audit to compare with. */
export const appendLog = (trx, { arrivalId = null, ring = null, reason = null, ...line }) =>
  insertLine(trx, {
    ...line,
    arrivalId,
    ring,
    reason,
    detail: line.detail ? JSON.stringify(line.detail) : null,
    facts: JSON.stringify(line.facts),
  });

/** Edits before the start are logged only for the audit. */
export const shownLog = (db, raceId, arrivalId) =>
  db
    .selectFrom('log')
    .innerJoin('users', 'users.id', 'log.userId')
    .select(['log.id', 'at', 'displayName as byName', 'action', 'ring', 'reason', 'detail'])
    .where('raceId', '=', raceId)
    .where('action', '!=', 'edited')
    .$if(Boolean(arrivalId), (query) => query.where('arrivalId', '=', arrivalId))
    .orderBy('log.id', 'desc');
