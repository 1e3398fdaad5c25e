import { randomUUID } from 'node:crypto';
import { lockRow } from '../../db/index.js';
import { noticesAfter, insertNotice, lastNoticeNumber } from './queries.js';

/**
 * Tells `userId` something: { userId, kind, title, body, at }. Numbering under the user's lock
 * makes their notices commit in order, so a cursor can never pass one that is still to come.
 */
export const sendNotice = async (trx, notice) => {
  await lockRow(trx, 'users', notice.userId);
  const number = (await lastNoticeNumber(trx, notice.userId)) + 1;
  await insertNotice(trx, { ...notice, id: randomUUID(), number });
};

export const listNotices = async ({ db }, userId, after = null) => {
  const rows = after === null ? [] : await noticesAfter(db, { userId, after });
  if (rows.length > 0) {
    return { items: rows.map(({ number, ...notice }) => notice), cursor: rows.at(-1).number };
  }
  // After a backup is restored, a phone's cursor can be ahead of the server's.
  const last = await lastNoticeNumber(db, userId);
  return { items: [], cursor: Math.min(after ?? last, last) };
};
