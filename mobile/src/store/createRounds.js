/**
 * A worker's `wake` and `stop`. Rounds of `work(signal)` never overlap, and a wake during one earns
 * another. The next comes by itself after `retryMs` if it failed, or else after `everyMs` if given.
 */
export const createRounds = (work, { retryMs, everyMs }) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  let last = Promise.resolve();
  let waiting = false;
  let timer;

  const round = async () => {
    waiting = false;
    clearTimeout(timer);
    if (signal.aborted) return;
    const pauseMs = await work(signal).then(
      () => everyMs,
      ({ retryAfterMs = 0 }) => Math.max(retryMs, retryAfterMs),
    );
    if (pauseMs && !signal.aborted) timer = setTimeout(wake, pauseMs);
  };

  const wake = () => {
    if (!waiting) last = last.then(round);
    waiting = true;
    return last;
  };

  const stop = () => {
    stopping.abort();
    clearTimeout(timer);
  };
  return { wake, stop };
};
