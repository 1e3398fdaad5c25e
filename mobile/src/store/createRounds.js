import { oneAtATime } from '../utils/turns';

/**
 * A worker's `wake` and `stop`, for rounds of `work(signal)` that never overlap. The next comes by
 * itself after `retryMs` if one failed, or else after `everyMs` if given.
 */
export const createRounds = (work, { retryMs, everyMs }) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  let timer;

  const wake = oneAtATime(async () => {
    clearTimeout(timer);
    if (signal.aborted) return;
    const pauseMs = await work(signal).then(
      () => everyMs,
      ({ retryAfterMs = 0 }) => Math.max(retryMs, retryAfterMs),
    );
    if (pauseMs && !signal.aborted) timer = setTimeout(wake, pauseMs);
  });

  const stop = () => {
    stopping.abort();
    clearTimeout(timer);
  };
  return { wake, stop };
};
