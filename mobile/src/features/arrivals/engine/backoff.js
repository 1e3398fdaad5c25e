import { MINUTE, SECOND } from '@pigeon-race/rules';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = MINUTE;
// Well inside the 10 minutes after which a phone that was online has been slow to upload.
const LONGEST_RETRY_AFTER_MS = 5 * MINUTE;

const retryDelayMs = (failures, { retryAfterMs = 0 }, random) => {
  const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS) + (backoffMs * (1 + random())) / 2;
};

/** `after(failure)` is told how each try ended, null being success, and sets the time of the next. */
export const createBackoff = ({ later, random, signal }, tryAgain) => {
  let failures = 0;
  let last = null;
  let cancel = null;
  signal.addEventListener('abort', () => cancel?.());

  const after = (failure) => {
    cancel?.();
    last = failure;
    failures = failure ? failures + 1 : 0;
    // Without a token there is nothing to try, and signing in sends again.
    if (!failure || failure.kind === 'signedOut' || signal.aborted) return;
    cancel = later(retryDelayMs(failures, failure, random), tryAgain);
  };
  return { after, failure: () => last };
};
