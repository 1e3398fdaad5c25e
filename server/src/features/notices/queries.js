import { prepared, preparedRow } from '../../db/index.js';

const PAGE_SIZE = 100;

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

export const insertNotice = (trx, notice) => trx.insertInto('decisions').values(notice).execute();
