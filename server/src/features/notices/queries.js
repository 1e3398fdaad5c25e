import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

// Notices are stored in the table "decisions".

const PAGE_SIZE = 100;
const NOTICES_KEPT = 10_000;

const latest = preparedRow((db, { userId }) =>
  db
    .selectFrom('decisions')
    .select(({ fn }) => fn.max('number').as('number'))
    .where('userId', '=', userId),
);

export const lastNoticeNumber = async (db, userId) => (await latest(db, { userId })).number ?? 0;

export const noticesAfter = prepared((db, { userId, after }) =>
  db
    .selectFrom('decisions')
    .select(['id', 'kind', 'title', 'body', 'at', 'number'])
    .where('userId', '=', userId)
    .where('number', '>', after)
    .orderBy('number')
    .limit(PAGE_SIZE),
);

/** `userIds` is an id or a query. In order of id, so that two writes cannot each hold a user that the other needs. */
export const lockUsers = (trx, userIds) =>
  trx
    .selectFrom('users')
    .select('id')
    .where(sql`id in (${userIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export const insertNotices = (trx, userIds, { id, kind, title, body, at }) =>
  sql`
    insert into decisions ("userId", number, id, kind, title, body, at)
    select users.id, 1 + coalesce((select max(number) from decisions where "userId" = users.id), 0),
      ${id}, ${kind}, ${title}, ${body}, cast(${at} as bigint)
    from users where users.id in (${userIds})`.execute(trx);

export const forgetOldNotices = (trx, userIds) =>
  sql`
    delete from decisions where ("userId", number) in (
      select users.id, (select max(number) from decisions where "userId" = users.id) - ${sql.lit(NOTICES_KEPT)}
      from users where users.id in (${userIds}))`.execute(trx);
