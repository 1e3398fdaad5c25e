import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as uuid } from 'uuid';
import { parseStored } from '../../../utils/stored.js';
import { takeTurns } from '../../../utils/turns.js';

const VERSION = 1;

/** ECDSA P-256 over SHA-256, as r and s in hex. */
const signerOf = (secret) => (text) => bytesToHex(p256.sign(utf8ToBytes(text), hexToBytes(secret)));

/**
 * This install's key for one user, and the seqs given out under it. The key's id is kept in the
 * app's storage, which a reinstall clears, so a secret that outlives the app is never used again.
 * The last seq is stored with the id: whatever loses the one loses the other.
 */
export const createDeviceKey = ({ userId, storage, keychain }) => {
  const name = `key/${userId}`;
  const inStorageTurn = takeTurns();
  const inKeychainTurn = takeTurns();
  let opened = null;

  const read = async () => {
    const stored = parseStored(await storage.getItem(name), VERSION);
    return Number.isInteger(stored?.lastSeq) ? stored : { version: VERSION, key: null, lastSeq: 0 };
  };

  const change = (changes) =>
    inStorageTurn(async () => {
      const stored = await read();
      const next = { ...stored, ...changes(stored) };
      await storage.setItem(name, JSON.stringify(next));
      return next;
    });

  const make = async () => {
    const secretKey = p256.utils.randomSecretKey();
    const key = { id: uuid(), publicKey: bytesToHex(p256.getPublicKey(secretKey, false)) };
    const secret = bytesToHex(secretKey);
    await keychain.writeSecret(`key.${key.id}`, secret);
    await change(() => ({ key }));
    return { key, sign: signerOf(secret) };
  };

  /** Gives { key, sign }. It rejects while the keychain cannot be read, and replaces nothing. */
  const open = () =>
    inKeychainTurn(async () => {
      const { key } = await read();
      if (key && key.id === opened?.key.id) return opened;
      const secret = key && (await keychain.readSecret(`key.${key.id}`));
      opened = secret ? { key, sign: signerOf(secret) } : await make();
      return opened;
    });

  /** The first of `count` new seqs, all above `highestHeld`. They are spent before they are used. */
  const takeSeqs = async (count, highestHeld) => {
    const { lastSeq } = await change((stored) => ({
      lastSeq: Math.max(stored.lastSeq, highestHeld) + count,
    }));
    return lastSeq - count + 1;
  };

  return { open, takeSeqs };
};
