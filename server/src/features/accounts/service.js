import { randomBytes, randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, invalid, tooMany } from '../../http/errors.js';
import { hashToken, newToken } from '../../tokens.js';
import { readLogin, readNewLogin } from './login.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { presentUser } from './userService.js';
import * as accounts from './queries.js';

export { saveProfile } from './userService.js';

const MOST_GUESSES = 10;
const GUESSES_COUNT_MS = 15 * MINUTE;

const loginOf = (user) => user.phone ?? user.email;

const openSession = async (trx, user, createdAt) => {
  const token = newToken();
  const session = { id: randomUUID(), tokenHash: hashToken(token), userId: user.id, createdAt };
  await accounts.insertSession(trx, session);
  return { token, user: presentUser(user) };
};

/** Counted before the password is looked at, so that guesses sent together gain nothing. */
const allowGuess = async ({ db, clock }, login) => {
  const now = clock.now();
  const { failures, lastAt } = await db.write(async (trx) => {
    await accounts.forgetGuessesUntil(trx, now - GUESSES_COUNT_MS);
    return accounts.countGuess(trx, login, now, MOST_GUESSES);
  });
  if (failures <= MOST_GUESSES) return;
  const waitMs = lastAt + GUESSES_COUNT_MS - now;
  const message = `Too many wrong passwords. Try again in ${Math.ceil(waitMs / MINUTE)} min.`;
  throw tooMany(message, Math.ceil(waitMs / SECOND));
};

const checkPassword = async (context, { user, login, password, refusal }) => {
  await allowGuess(context, login);
  if (!user || !(await matchesPassword(password, user.passwordHash))) throw refusal;
};

/** Runs `work(trx, user)` unless the password has been changed since it was checked. */
const writeAsChecked = ({ db }, { user, login, refusal }, work) =>
  db.write(async (trx) => {
    const current = await lockRow(trx, 'users', user.id);
    if (current.passwordHash !== user.passwordHash) throw refusal;
    await accounts.forgetGuessesAt(trx, login);
    return work(trx, current);
  });

const replacePassword = async (trx, userId, passwordHash, keptSessionId = '') => {
  const user = await accounts.updateUser(trx, userId, { passwordHash });
  await accounts.deleteOtherSessions(trx, userId, keptSessionId);
  return presentUser(user);
};

export const signUp = async ({ db, clock, defaultRegion, passwordCost }, body) => {
  const { column, login } = readNewLogin(body.login, defaultRegion);
  const passwordHash = await hashPassword(body.password, passwordCost);
  const createdAt = clock.now();
  return db.write(async (trx) => {
    const account = { id: randomUUID(), [column]: login, passwordHash, createdAt };
    const user = await accounts.insertUser(trx, account);
    if (!user) throw conflict('There is already an account for this. Sign in instead.', 'login');
    return openSession(trx, user, createdAt);
  });
};

export const signIn = async (context, { login: typed, password }) => {
  const { column, login } = readLogin(typed, context.defaultRegion);
  const user = await accounts.findUser(context.db, column, login);
  const refusal = invalid('The phone number, e-mail or password is wrong.', 'password');
  const guess = { user, login, password, refusal };
  await checkPassword(context, guess);
  return writeAsChecked(context, guess, (trx, current) =>
    openSession(trx, current, context.clock.now()),
  );
};

export const signOut = ({ db }, sessionId) =>
  db.write((trx) => accounts.deleteSession(trx, sessionId));

export const changePassword = async (context, userId, sessionId, body) => {
  const user = await accounts.findUser(context.db, 'id', userId);
  const refusal = invalid('That is not your current password.', 'currentPassword');
  const guess = { user, login: loginOf(user), password: body.currentPassword, refusal };
  await checkPassword(context, guess);
  const passwordHash = await hashPassword(body.newPassword, context.passwordCost);
  return writeAsChecked(context, guess, (trx) =>
    replacePassword(trx, userId, passwordHash, sessionId),
  );
};

/** For the server's operator. Signs the user out everywhere, and gives their new password. */
export const resetPassword = async ({ db, defaultRegion }, typed) => {
  const { column, login } = readLogin(typed, defaultRegion);
  const user = await accounts.findUser(db, column, login);
  if (!user) throw invalid(`There is no account for ${login}.`);
  const password = randomBytes(6).toString('hex').match(/.{4}/g).join('-');
  const passwordHash = await hashPassword(password);
  await db.write(async (trx) => {
    await replacePassword(trx, user.id, passwordHash);
    await accounts.forgetGuessesAt(trx, login);
  });
  return { login, password };
};
