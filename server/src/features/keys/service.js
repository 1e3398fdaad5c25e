import { LRUCache } from 'lru-cache';
import { MINUTE } from '#rules';
import { conflict, invalid } from '../../http/errors.js';
import { importPublicKey, signatureVerifies } from '../../signing/verify.js';
import { perDatabase } from '../perDatabase.js';
import { bindSession, countSessionsOfKey, findKey, insertPing, insertKey } from './queries.js';

// Importing a key costs more than checking a signature.
const importedKeys = new LRUCache({ max: 5000, memoMethod: (hex) => importPublicKey(hex) });
const lastPings = perDatabase(() => new LRUCache({ max: 50_000 }));

// Each record's flags read the pings of every session that its key has been used in.
const MOST_SESSIONS_OF_KEY = 500;

const checkOnCurve = (publicKey) => {
  try {
    importPublicKey(publicKey);
  } catch {
    throw invalid('The public key is not a point on P-256.', 'publicKey');
  }
};

export const registerKey = async ({ db, clock }, { userId, sessionId }, id, publicKey) => {
  checkOnCurve(publicKey);
  return db.write(
    async (trx) => {
      await insertKey(trx, { id, userId, publicKey, createdAt: clock.now() });
      const stored = await findKey(trx, { id });
      if (stored.userId !== userId || stored.publicKey !== publicKey) {
        throw conflict('This id already belongs to another key.');
      }
      const { count } = await countSessionsOfKey(trx, { keyId: id });
      if (count < MOST_SESSIONS_OF_KEY) await bindSession(trx, { keyId: id, sessionId });
      return { id };
    },
    { urgent: true },
  );
};

/** Whether `signed`, a { record, signature }, verifies against that key of that user. */
export const isSignedBy = async (db, { userId, keyId }, signed) => {
  const stored = await findKey(db, { id: keyId });
  return (
    stored?.userId === userId && signatureVerifies(importedKeys.memo(stored.publicKey), signed)
  );
};

export const storePing = (trx, ping) => insertPing(trx, ping);

/** Evidence for the "late upload" flag. A full disk must not stop reads, so this never throws. */
export const notePing = async ({ db, clock, logger }, sessionId) => {
  const at = clock.now();
  const pings = lastPings(db);
  if (Math.abs(at - pings.get(sessionId)) < MINUTE) return;
  pings.set(sessionId, at);
  await db
    .writeApart(storePing, { sessionId, at })
    .catch((error) => logger.error({ err: error }, 'Could not store a session ping'));
};
