import { randomUUID } from 'node:crypto';
import { lockRow } from '../../db/index.js';
import { decisionsAfter, insertDecision, lastDecisionNumber } from './queries.js';

/**
 * Tells `userId` of a decision: { userId, kind, title, body, at }. Numbering under the user's lock
 * makes their decisions commit in order, so a cursor can never pass one that is still to come.
 */
export const recordDecision = async (trx, decision) => {
  await lockRow(trx, 'users', decision.userId);
  const number = (await lastDecisionNumber(trx, decision.userId)) + 1;
  await insertDecision(trx, { ...decision, id: randomUUID(), number });
};

export const listDecisions = async ({ db }, userId, after = null) => {
  const rows = after === null ? [] : await decisionsAfter(db, { userId, after });
  if (rows.length > 0) {
    return { items: rows.map(({ number, ...decision }) => decision), cursor: rows.at(-1).number };
  }
  // After a backup is restored, a phone's cursor can be ahead of the server's.
  const last = await lastDecisionNumber(db, userId);
  return { items: [], cursor: Math.min(after ?? last, last) };
};
