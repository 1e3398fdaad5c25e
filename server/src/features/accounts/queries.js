import { sql } from 'kysely';

export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** Undefined if the login is taken. */
export const insertUser = (trx, user) =>
  trx
    .insertInto('users')
    .values(user)
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (trx, userId, changes) =>
  trx.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirst();

export const insertSession = (trx, session) => trx.insertInto('sessions').values(session).execute();

export const deleteSession = (trx, sessionId) =>
  trx.deleteFrom('sessions').where('id', '=', sessionId).execute();

export const deleteOtherSessions = (trx, userId, keptId) =>
  trx.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).execute();

const keepNewest = (trx, { table, key, age }, userId, count) => {
  const own = trx.selectFrom(table).select(key).where('userId', '=', userId);
  return trx
    .deleteFrom(table)
    .where('userId', '=', userId)
    .where(key, 'not in', own.orderBy(age, 'desc').limit(count))
    .execute();
};

export const keepNewestSessions = (trx, userId, count) =>
  keepNewest(trx, { table: 'sessions', key: 'id', age: 'createdAt' }, userId, count);

export const keepAddress = async (trx, address, most) => {
  const addresses = { table: 'knownAddresses', key: 'addressHash', age: 'seenAt' };
  await trx
    .insertInto('knownAddresses')
    .values(address)
    .onConflict((clash) =>
      clash.columns(['userId', 'addressHash']).doUpdateSet({ seenAt: address.seenAt }),
    )
    .execute();
  await keepNewest(trx, addresses, address.userId, most);
};

export const findAddress = (db, userId, addressHash) =>
  db
    .selectFrom('knownAddresses')
    .select('seenAt')
    .where('userId', '=', userId)
    .where('addressHash', '=', addressHash)
    .executeTakeFirst();

/** Gives { failures, lastAt }. Guesses past `most` are refused, so they do not move `lastAt`. */
export const countGuess = (trx, login, now, most) =>
  trx
    .insertInto('signInAttempts')
    .values({ login, failures: 1, lastAt: now })
    .onConflict((clash) =>
      clash.column('login').doUpdateSet({
        failures: sql`"signInAttempts".failures + 1`,
        lastAt: sql`case when "signInAttempts".failures < ${most}
          then excluded."lastAt" else "signInAttempts"."lastAt" end`,
      }),
    )
    .returningAll()
    .executeTakeFirst();

export const forgetGuessesUntil = (trx, time) =>
  trx.deleteFrom('signInAttempts').where('lastAt', '<=', time).execute();

export const forgetGuessesAt = (trx, login) =>
  trx.deleteFrom('signInAttempts').where('login', '=', login).execute();
