import { hash } from 'node:crypto';
import { MINUTE, SECOND } from '#rules';
import { tooMany } from '../../http/errors.js';
import * as accounts from './queries.js';

// Guesses at a login are counted for each caller, so that a guesser shuts out only himself. Those
// from addresses that the owner has never used are also counted together.

const MOST_FROM_ONE_CALLER = 10;
const MOST_FROM_STRANGERS = 30;
const GUESSES_COUNT_MS = 15 * MINUTE;
const ADDRESSES_KEPT = 20;

const callerKey = (login, caller) => hash('sha256', `${login} ${caller}`);

/** Sign-ins from here stay possible while others guess. */
export const trustAddress = async (trx, { user, login, caller }, seenAt) => {
  const addressHash = callerKey(login, caller);
  await accounts.keepAddress(trx, { userId: user.id, addressHash, seenAt }, ADDRESSES_KEPT);
};

export const forgetGuesses = (trx, { login, caller }) =>
  accounts.forgetGuessesAt(trx, callerKey(login, caller));

/**
 * Gives a refusal if this guess is one too many. It is counted before the password is looked at,
 * so that guesses sent together gain nothing.
 */
export const countGuess = ({ db, clock }, { user, login, caller, isSignedIn }) =>
  db.write(async (trx) => {
    const now = clock.now();
    const count = async (key, most) => {
      const { failures, lastAt } = await accounts.countGuess(trx, key, now, most);
      if (failures <= most) return null;
      const waitMs = lastAt + GUESSES_COUNT_MS - now;
      const message = `Too many wrong passwords. Try again in ${Math.ceil(waitMs / MINUTE)} min.`;
      return tooMany(message, Math.ceil(waitMs / SECOND));
    };

    await accounts.forgetGuessesUntil(trx, now - GUESSES_COUNT_MS);
    const key = callerKey(login, caller);
    const refusal = await count(key, MOST_FROM_ONE_CALLER);
    if (refusal || isSignedIn) return refusal;
    const isKnown = user && (await accounts.findAddress(trx, user.id, key));
    return isKnown ? null : count(login, MOST_FROM_STRANGERS);
  });
