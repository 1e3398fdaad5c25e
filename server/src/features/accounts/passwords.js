import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Hashing shares Node's four worker threads with photo writes, so it keeps to two of them.
const lanes = [Promise.resolve(), Promise.resolve()];

const derive = (password, salt, cost) => {
  const key = lanes
    .shift()
    .then(() => promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost));
  lanes.push(Promise.allSettled([key]).then(() => {}));
  return key;
};

/** The hash names its own cost, so that the cost can be raised without breaking old ones. */
export const hashPassword = async (password, cost = COST) => {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
};

export const matchesPassword = async (password, passwordHash) => {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(await derive(password, salt, cost), Buffer.from(key, 'hex'));
};
