import Sntp from '@hapi/sntp';
import { HOUR, MINUTE, SECOND } from '#rules';

const ATTEMPTS = 3;
const SYNC_EVERY_MS = 5 * MINUTE;
// A few lost packets must not make the clock jump in the middle of a race.
const SYNC_STANDS_MS = 6 * HOUR;

const measureOffset = async (server, timeout, attemptsLeft = ATTEMPTS) => {
  let reply;
  try {
    reply = await Sntp.time({ ...server, timeout });
  } catch (error) {
    if (attemptsLeft > 1) return measureOffset(server, timeout, attemptsLeft - 1);
    throw new Error(`The NTP server did not answer (${error.message}).`, { cause: error });
  }
  // The library takes both of these for good answers.
  if (reply.leapIndicator === 'alarm') throw new Error('The NTP server is not synchronised.');
  if (reply.stratum === 'death') throw new Error('The NTP server refused to serve (stratum 0).');
  return Math.round(reply.t);
};

/** The host's clock, corrected by NTP for as long as `ntpServer` (or null) answers. */
export const startClock = async ({ ntpServer, logger, timeoutMs = SECOND }) => {
  const onHost = (problem) => ({ source: 'host', offsetMs: 0, problem });
  let state = onHost('NTP is switched off.');
  const now = () => Date.now() + state.offsetMs;

  const sync = async () => {
    try {
      const offsetMs = await measureOffset(ntpServer, timeoutMs);
      if (state.source === 'host') logger.info({ offsetMs }, 'Taking the time from NTP');
      state = { source: 'ntp', offsetMs, syncedAt: Date.now() + offsetMs, problem: null };
    } catch ({ message: problem }) {
      const stands = state.source === 'ntp' && now() - state.syncedAt <= SYNC_STANDS_MS;
      state = stands ? { ...state, problem } : onHost(problem);
      logger.warn(`${problem} Using ${stands ? 'its last answer' : "the host's clock"}.`);
    }
  };

  if (ntpServer) await sync();
  const timer = ntpServer && setInterval(sync, SYNC_EVERY_MS).unref();
  return { now, status: () => state, stop: () => clearInterval(timer) };
};
