import { DAY, formatCount } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found, invalid } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import * as chat from './queries.js';

export const MESSAGES_A_DAY = 1000;
const PAST_THE_LAST = 2 ** 31 - 1;

export const listMessages = async ({ db }, { raceId }, query) => {
  const { after = null, before = null, limit } = query;
  if (after !== null && before !== null) throw invalid('Give after or before, but not both.');
  const read = after === null ? chat.messagesBefore : chat.messagesAfter;
  const number = after ?? before ?? PAST_THE_LAST;
  const rows = await read(db, { raceId, number, limit: limit + 1 });
  const items = rows.slice(0, limit);
  return { items: after === null ? items.reverse() : items, more: rows.length > limit };
};

export const listChats = ({ db }, clubId, query) => pageOf(chat.lastMessagesOf(db, clubId), query);

/** It is the phone's word, so a time that cannot be true is left out. */
const believed = (writtenAt, race, now) =>
  writtenAt >= race.publishedAt && writtenAt <= now ? writtenAt : null;

const addMessage = async (trx, race, message, now) => {
  if ((await countOf(chat.messagesSince(trx, message.userId, now - DAY))) >= MESSAGES_A_DAY) {
    throw conflict(`You can send ${formatCount(MESSAGES_A_DAY)} messages in a day.`);
  }
  const writtenAt = believed(message.writtenAt, race, now);
  await chat.appendMessage(trx, { ...message, raceId: race.id, writtenAt, sentAt: now });
  return chat.findMessage(trx, message);
};

export const sendMessage = ({ db, clock }, { raceId, userId }, sent) =>
  db.write(async (trx) => {
    const race = found(await lockRow(trx, 'races', raceId), 'race');
    const message =
      (await chat.findMessage(trx, sent)) ??
      (await addMessage(trx, race, { ...sent, userId }, clock.now()));
    if (message.raceId !== raceId || message.userId !== userId) {
      throw conflict('Another message has this id.', 'id');
    }
    return message;
  });
