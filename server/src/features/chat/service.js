import { lockRow } from '../../db/index.js';
import { conflict, found, invalid } from '../../http/errors.js';
import { appendMessage, findMessage, messagesAfter, messagesBefore } from './queries.js';

const PAST_THE_LAST = 2 ** 31 - 1;

export const listMessages = async ({ db }, { raceId }, query) => {
  const { after = null, before = null, limit } = query;
  if (after !== null && before !== null) throw invalid('Give after or before, but not both.');
  const read = after === null ? messagesBefore : messagesAfter;
  const number = after ?? before ?? PAST_THE_LAST;
  const rows = await read(db, { raceId, number, limit: limit + 1 });
  const items = rows.slice(0, limit);
  return { items: after === null ? items.reverse() : items, more: rows.length > limit };
};

export const sendMessage = ({ db, clock }, { raceId, userId }, { id, text }) =>
  db.write(async (trx) => {
    found(await lockRow(trx, 'races', raceId), 'race');
    await appendMessage(trx, { id, raceId, userId, text, sentAt: clock.now() });
    const message = await findMessage(trx, { id });
    if (message.raceId !== raceId || message.userId !== userId) {
      throw conflict('Another message has this id.', 'id');
    }
    return message;
  });
