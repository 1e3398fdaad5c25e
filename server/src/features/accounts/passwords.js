import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import PQueue from 'p-queue';

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Hashing shares Node's four worker threads with photo writes, so it keeps to two of them.
const hashing = new PQueue({ concurrency: 2 });

const derive = (password, salt, cost, priority = 0) =>
  hashing.add(() => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost), {
    priority,
  });

/** The hash names its own cost, so that the cost can be raised without breaking old ones. */
export const hashPassword = async (password, cost = COST, priority) => {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost, priority);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
};

export const matchesPassword = async (password, passwordHash, priority) => {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(await derive(password, salt, cost, priority), Buffer.from(key, 'hex'));
};
