import { randomUUID } from 'node:crypto';
import {
  forgetOldNotices,
  insertNotices,
  lastNoticeNumber,
  lockUsers,
  noticesAfter,
} from './queries.js';

/**
 * Sends { kind, title, body, at } to everyone whom the query `userIds` selects. Numbering under the
 * user's lock makes their notices commit in order, so a cursor never passes one that is still to come.
 */
export const sendNotices = async (trx, userIds, notice) => {
  await lockUsers(trx, userIds);
  await insertNotices(trx, userIds, { ...notice, id: randomUUID() });
  await forgetOldNotices(trx, userIds);
};

export const sendNotice = (trx, { userId, ...notice }) => sendNotices(trx, userId, notice);

export const listNotices = async ({ db }, userId, after = null) => {
  const rows = after === null ? [] : await noticesAfter(db, { userId, after });
  if (rows.length > 0) {
    return { items: rows.map(({ number, ...notice }) => notice), cursor: rows.at(-1).number };
  }
  // After a backup is restored, a phone's cursor can be ahead of the server's.
  const last = await lastNoticeNumber(db, userId);
  return { items: [], cursor: Math.min(after ?? last, last) };
};
