import { setImmediate as settle } from 'node:timers/promises';

/** True time. It jumps from event to event, and stands still while the server answers. */
export const createTime = (start) => {
  const events = [];
  let now = start;

  const later = (ms, run) => {
    const event = { at: now + Math.max(0, Math.round(ms)), run };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => {
      event.run = null;
    };
  };

  const sleep = (ms) => new Promise((resolve) => later(ms, resolve));

  return {
    now: () => now,
    later,
    sleep,
    sleepUntil: (at) => sleep(at - now),

    /** For work that takes real time, which nothing else may overtake. */
    standStill: (work) =>
      new Promise((resolve, reject) => later(0, () => work().then(resolve, reject))),

    /** Runs events until `story` has ended, and gives its value. */
    tell: async (story) => {
      let ended = false;
      const telling = story().finally(() => {
        ended = true;
      });
      telling.catch(() => {});
      for (await settle(); !ended; await settle()) {
        const event = events.shift();
        if (!event) throw new Error('The race day is stuck: nothing is left to happen.');
        now = event.at;
        await event.run?.();
      }
      return telling;
    },
  };
};
