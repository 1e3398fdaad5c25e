import { readSecret, removeSecret, writeSecret } from '../../services/keychain';
import { takeTurns } from '../../utils/turns';

// The token is held here and in the keychain, never in the store. The user's id is kept with it,
// so that the outbox is found even when the cache cannot be read. An expired token is null.

const SECRET = 'session';

const inTurn = takeTurns();

let held = null;

export const heldSession = () => held;

export const readSession = async () => {
  held = JSON.parse(await readSecret(SECRET));
  return held;
};

export const keepSession = (session) =>
  inTurn(async () => {
    await writeSecret(SECRET, JSON.stringify(session));
    held = session;
  });

/** It is stored, so that a restart with no signal does not open the owner's screens again. */
export const dropToken = () => {
  const expired = { userId: held.userId, token: null };
  held = expired;
  inTurn(() => held === expired && writeSecret(SECRET, JSON.stringify(expired))).catch(() => {});
};

export const forgetSession = () =>
  inTurn(async () => {
    await removeSecret(SECRET);
    held = null;
  });
