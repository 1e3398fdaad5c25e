import { MINUTE, SECOND } from '#rules';
import { originFromNtp } from './ntp.js';

const SYNC_EVERY_MS = 5 * MINUTE;
const RETRY_AFTER_MS = 30 * SECOND;
const WATCH_EVERY_MS = 5 * SECOND;
const LARGEST_SLEW_MS = 2 * SECOND;
const SLEW_RATE = 0.02;

const NO_MEMORY = { load: async () => null, save: async () => {} };

/** A monotonic clock plus an origin. A slew moves it gradually, so that it never runs backwards. */
const steerable = (monotonic, origin) => {
  let [from, to, since] = [origin, origin, 0];
  const originAt = (tick) =>
    from + Math.sign(to - from) * Math.min(Math.abs(to - from), (tick - since) * SLEW_RATE);
  return {
    now: () => {
      const tick = monotonic();
      return Math.round(tick + originAt(tick));
    },
    target: () => to,
    step: (next) => (from = to = next),
    slew: (next) => {
      const tick = monotonic();
      [from, to, since] = [originAt(tick), next, tick];
    },
  };
};

/**
 * The server's time, which follows `ntpServer`, or the host's clock if that is null. Each step of
 * over 2 s goes to `onStep({ at, byMs, since })`, again and again until that succeeds.
 */
export const startClock = async (options) => {
  const { ntpServer, logger, memory = NO_MEMORY, onStep = async () => {} } = options;
  const { monotonic = () => performance.now(), timeoutMs = SECOND } = options;
  const hostOrigin = () => Date.now() - monotonic();
  const measure = ntpServer ? originFromNtp({ ntpServer, monotonic, timeoutMs }) : hostOrigin;

  const saved = await memory.load();
  // A host with no battery for its clock starts in the past.
  const startsAt = saved ? Math.max(Date.now() + saved.offsetMs, saved.savedAt) : Date.now();
  const time = steerable(monotonic, startsAt - monotonic());
  const { now } = time;
  const unrecorded = saved?.unrecorded ?? [];
  let confirmedAt = saved?.confirmedAt ?? 0;
  let [problem, isServing, dueAt, hostOriginAtSync, syncing] = [null, false];

  const offsetMs = () => now() - Date.now();
  const remember = () =>
    memory.save({ offsetMs: offsetMs(), confirmedAt, savedAt: now(), unrecorded });

  const follow = (origin) => {
    const byMs = Math.round(origin - time.target());
    const isStep = Math.abs(byMs) > LARGEST_SLEW_MS;
    (isServing && !isStep ? time.slew : time.step)(origin);
    // On a first start, nobody has been given the time that was left behind.
    if (isStep && (isServing || saved)) {
      logger.warn({ byMs }, "The server's clock has been stepped");
      unrecorded.push({ at: now(), byMs, since: confirmedAt });
    }
    if (ntpServer) confirmedAt = now();
  };

  const recordSteps = async () => {
    while (unrecorded.length > 0) {
      await onStep(unrecorded[0]);
      unrecorded.shift();
      await remember();
    }
  };

  const syncOnce = async () => {
    hostOriginAtSync = hostOrigin();
    try {
      follow(await measure(time.target()));
      problem = null;
    } catch ({ message }) {
      const fallback = confirmedAt > 0 ? 'its last answer' : "the host's clock";
      if (problem !== message) logger.warn(`${message} Running on from ${fallback}.`);
      problem = message;
    }
    await remember();
    await recordSteps().catch((err) => logger.error({ err }, "Could not store the clock's step"));
    dueAt = monotonic() + (problem || unrecorded.length > 0 ? RETRY_AFTER_MS : SYNC_EVERY_MS);
  };
  const sync = () => (syncing ??= syncOnce().finally(() => (syncing = null)));

  // When the two clocks part, either the host's was set or the machine slept. Only NTP can tell.
  const watch = () => {
    const haveParted = Math.abs(hostOrigin() - hostOriginAtSync) > LARGEST_SLEW_MS;
    if (haveParted || monotonic() >= dueAt) sync();
  };

  await sync();
  isServing = true;
  const timer = setInterval(watch, WATCH_EVERY_MS).unref();

  return {
    now,
    status: () => ({
      ...(ntpServer && confirmedAt > 0
        ? { source: 'ntp', syncedAt: confirmedAt }
        : { source: 'host' }),
      offsetMs: offsetMs(),
      problem: ntpServer ? problem : 'NTP is switched off.',
      lostNtp: problem !== null,
    }),
    /** Settles once no sync is under way. */
    idle: async () => syncing,
    stop: async () => {
      clearInterval(timer);
      await syncing;
      await remember();
    },
  };
};
