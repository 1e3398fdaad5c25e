import { readSecret, removeSecret, writeSecret } from '../../services/keychain';

// The token is held here and in the keychain, never in the store. The user's id is kept with it,
// so that the outbox is found even when the cache cannot be read. An expired token is null.

const SECRET = 'session';

let held = null;

export const heldSession = () => held;

export const readSession = async () => {
  held = JSON.parse(await readSecret(SECRET));
  return held;
};

export const keepSession = async (session) => {
  await writeSecret(SECRET, JSON.stringify(session));
  held = session;
};

export const dropToken = () => {
  held = { userId: held.userId, token: null };
};

export const forgetSession = async () => {
  await removeSecret(SECRET);
  held = null;
};
