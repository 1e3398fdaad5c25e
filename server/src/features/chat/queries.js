import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

const allMessages = (db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.userId')
    .select(['messages.id', 'raceId', 'userId', 'displayName', 'text', 'number'])
    .select(['writtenAt', 'sentAt']);

const messagesFrom = (comparison, direction) =>
  prepared((db, { raceId, number, limit }) =>
    allMessages(db)
      .where('raceId', '=', raceId)
      .where('number', comparison, number)
      .orderBy('number', direction)
      .limit(limit),
  );

export const messagesAfter = messagesFrom('>', 'asc');
export const messagesBefore = messagesFrom('<', 'desc');

export const findMessage = preparedRow((db, { id }) =>
  allMessages(db).where('messages.id', '=', id),
);

/** Needs the race's lock, so that numbers commit in order and a poll never passes one by. */
export const appendMessage = prepared((db, { id, raceId, userId, text, writtenAt, sentAt }) => {
  const number = sql`(select coalesce(max(number), 0) + 1 from messages where "raceId" = ${raceId})`;
  return db
    .insertInto('messages')
    .values({ id, raceId, userId, text, writtenAt, sentAt, number })
    .onConflict((clash) => clash.column('id').doNothing());
});

export const messagesSince = (db, userId, time) =>
  db.selectFrom('messages').where('userId', '=', userId).where('sentAt', '>', time);

/** The last message of each published race that has one, latest first. */
export const lastMessagesOf = (db, clubId) =>
  db
    .selectFrom('races')
    .innerJoin('messages', 'messages.raceId', 'races.id')
    .select(['raceId', 'messages.id as messageId', 'userId', 'sentAt'])
    .where('clubId', '=', clubId)
    .where('publishedAt', 'is not', null)
    .where('number', '=', sql`(select max(number) from messages where "raceId" = races.id)`)
    .orderBy('sentAt', 'desc')
    .orderBy('raceId');
