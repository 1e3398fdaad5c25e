import { tooMany, unavailable } from '../../http/errors.js';
import { perDatabase } from '../perDatabase.js';

const MOST_FROM_ONE_CALLER = 25;
const CALLERS_WORTH = 4;
const RETRY_AFTER_S = 5;

const lines = perDatabase(() => ({ checking: new Map(), signingUp: new Map() }));

/**
 * Bounds the requests that wait for scrypt, and runs `work(priority)`. A sign-in goes ahead of any
 * sign-up, and a caller with few requests waiting goes ahead of one with many.
 */
export const inPasswordLine = async (context, { caller, isSignUp }, work) => {
  const { db, passwordsFromOneCaller: most = MOST_FROM_ONE_CALLER } = context;
  const line = lines(db)[isSignUp ? 'signingUp' : 'checking'];
  const own = line.get(caller) ?? 0;
  const all = [...line.values()].reduce((sum, count) => sum + count, 0);
  if (own >= most) throw tooMany('Too many requests at once. Try again shortly.', RETRY_AFTER_S);
  // A few busy callers cannot fill the line: the last places are for those who have none.
  if (all >= most * CALLERS_WORTH * (own === 0 ? 2 : 1)) throw unavailable();

  line.set(caller, own + 1);
  try {
    return await work(isSignUp ? -1 - own : 1 / (1 + own));
  } finally {
    const left = line.get(caller) - 1;
    if (left > 0) line.set(caller, left);
    else line.delete(caller);
  }
};
