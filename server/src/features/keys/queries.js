import { prepared, preparedRow } from '../../db/index.js';

export const findKey = preparedRow((db, { id }) =>
  db.selectFrom('keys').selectAll().where('id', '=', id),
);

const insertIfNew = (table, columns) =>
  prepared((db, values) =>
    db
      .insertInto(table)
      .values(Object.fromEntries(columns.map((column) => [column, values[column]])))
      .onConflict((conflict) => conflict.doNothing()),
  );

export const insertKey = insertIfNew('keys', ['id', 'userId', 'publicKey', 'createdAt']);

export const bindSession = insertIfNew('keySessions', ['keyId', 'sessionId']);

export const countSessionsOfKey = preparedRow((db, { keyId }) =>
  db
    .selectFrom('keySessions')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('keyId', '=', keyId),
);

export const insertPing = insertIfNew('contacts', ['sessionId', 'at']);
