import { randomBytes, randomUUID } from 'node:crypto';
import { lockRow } from '../../db/index.js';
import { conflict, invalid } from '../../http/errors.js';
import { hashToken, newToken } from '../../tokens.js';
import { countGuess, forgetGuesses, trustAddress } from './guesses.js';
import { readLogin, readNewLogin } from './login.js';
import { inPasswordLine } from './passwordLine.js';
import { hashPassword, matchesPassword } from './passwords.js';
import * as accounts from './queries.js';
import { presentUser } from './userService.js';

const SESSIONS_KEPT = 50;

const loginOf = (user) => user.phone ?? user.email;

const openSession = async (trx, user, address, createdAt) => {
  const token = newToken();
  const session = { id: randomUUID(), tokenHash: hashToken(token), userId: user.id, createdAt };
  await accounts.keepNewestSessions(trx, user.id, SESSIONS_KEPT - 1);
  await accounts.insertSession(trx, session);
  await trustAddress(trx, { user, login: loginOf(user), caller: address }, createdAt);
  return { token, user: presentUser(user) };
};

/** Throws unless one of `passwords` is the user's. */
const checkGuess = async (context, guess, passwords, priority) => {
  const { user, refusal } = guess;
  const throttled = await countGuess(context, guess);
  // A reset's password is too random to guess, so it gets in even while guessers are kept out.
  if (user && (!throttled || user.passwordIssued)) {
    for (const password of passwords) {
      if (await matchesPassword(password, user.passwordHash, priority)) return;
    }
  }
  throw throttled ?? refusal;
};

/** Runs `work(trx, user)` unless the password has been changed since it was checked. */
const writeAsChecked = ({ db }, guess, work, ifChanged) =>
  db.write(async (trx) => {
    const current = await lockRow(trx, 'users', guess.user.id);
    if (current.passwordHash !== guess.user.passwordHash) return ifChanged();
    await forgetGuesses(trx, guess);
    return work(trx, current);
  });

const replacePassword = async (trx, userId, password, keptSessionId = '') => {
  const user = await accounts.updateUser(trx, userId, password);
  await accounts.deleteOtherSessions(trx, userId, keptSessionId);
  return presentUser(user);
};

export const signUp = async (context, body, address = '') => {
  const { db, clock, defaultRegion, passwordCost } = context;
  const { column, login } = readNewLogin(body.login, defaultRegion);
  const passwordHash = await inPasswordLine(
    context,
    { caller: address, isSignUp: true },
    (priority) => hashPassword(body.password, passwordCost, priority),
  );
  const createdAt = clock.now();
  return db.write(async (trx) => {
    const account = { id: randomUUID(), [column]: login, passwordHash, createdAt };
    const user = await accounts.insertUser(trx, account);
    if (!user) throw conflict('There is already an account for this. Sign in instead.', 'login');
    return openSession(trx, user, address, createdAt);
  });
};

export const signIn = async (context, { login: typed, password }, address) => {
  const { column, login } = readLogin(typed, context.defaultRegion);
  const user = await accounts.findUser(context.db, column, login);
  const refusal = invalid('The phone number, e-mail or password is wrong.', 'password');
  const guess = { user, login, caller: address, refusal };
  await inPasswordLine(context, guess, (priority) =>
    checkGuess(context, guess, [password], priority),
  );
  const open = (trx, current) => openSession(trx, current, address, context.clock.now());
  return writeAsChecked(context, guess, open, () => Promise.reject(refusal));
};

/** The next sign-in is likely to come from the same address. */
export const signOut = ({ db, clock }, { userId, sessionId }, address) =>
  db.write(async (trx) => {
    const user = await lockRow(trx, 'users', userId);
    await trustAddress(trx, { user, login: loginOf(user), caller: address }, clock.now());
    await accounts.deleteSession(trx, sessionId);
  });

/** A retry finds the new password in place, or put in place meanwhile, and succeeds as well. */
export const changePassword = async (context, { userId, sessionId }, body) => {
  const { currentPassword, newPassword } = body;
  const user = await accounts.findUser(context.db, 'id', userId);
  const refusal = invalid('That is not your current password.', 'currentPassword');
  const guess = { user, login: loginOf(user), caller: sessionId, isSignedIn: true, refusal };
  const passwordHash = await inPasswordLine(context, { caller: userId }, async (priority) => {
    await checkGuess(context, guess, [currentPassword, newPassword], priority);
    return hashPassword(newPassword, context.passwordCost, priority);
  });
  const replace = (trx) =>
    replacePassword(trx, userId, { passwordHash, passwordIssued: 0 }, sessionId);
  const changed = await writeAsChecked(context, guess, replace, () => null);
  return changed ?? changePassword(context, { userId, sessionId }, body);
};

/** For the server's operator. Signs the user out everywhere, and gives their new password. */
export const resetPassword = async ({ db, defaultRegion }, typed) => {
  const { column, login } = readLogin(typed, defaultRegion);
  const user = await accounts.findUser(db, column, login);
  if (!user) throw invalid(`There is no account for ${login}.`);
  const password = randomBytes(6).toString('hex').match(/.{4}/g).join('-');
  const passwordHash = await hashPassword(password);
  await db.write((trx) => replacePassword(trx, user.id, { passwordHash, passwordIssued: 1 }));
  return { login, password };
};
