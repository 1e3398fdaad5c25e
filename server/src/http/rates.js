import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '#rules';
import { tooMany } from './errors.js';

const CALLERS_TRACKED = 50_000;
// A whole village may sign in from one address.
const SIGN_INS_SHARE = 0.1;

/** An IPv6 host can have a whole /64, which counts as one address. */
export const addressOf = ({ ip }) => rateLimit.normalizeIP(ip ?? '');

/** Gives { limitAccount, limitAddress }, which throw a 429 once the caller's minute is used up. */
export const createRateLimits = async (app, requestsPerMinute) => {
  await app.register(rateLimit, { global: false });
  const limiter = (options) => {
    const count = app.createRateLimit({ timeWindow: MINUTE, cache: CALLERS_TRACKED, ...options });
    return async (request) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (isExceeded) throw tooMany('Too many requests. Try again in a minute.', ttlInSeconds);
    };
  };
  return {
    // Reads and writes are counted apart, so that polling never holds up an arrival.
    limitAccount: limiter({
      max: requestsPerMinute,
      keyGenerator: ({ user, method }) => (method === 'GET' ? user.id : `${user.id} writes`),
    }),
    limitAddress: limiter({ max: requestsPerMinute * SIGN_INS_SHARE }),
  };
};
