import Sntp from '@hapi/sntp';
import { MINUTE } from '#rules';

const MOST_QUERIES = 5;
const MOST_SILENCES = 3;
const SAMPLES_NEEDED = 3;
const AGREE_WITHIN_MS = 500;
const CONFIRM_WITHIN_MS = 50;
// Some servers drop queries that come close together, so a retry builds on the last try's samples.
const SAMPLE_STANDS_MS = 3 * MINUTE;

/** The library takes both of these for good answers. */
const checkReply = ({ leapIndicator, stratum }) => {
  if (leapIndicator === 'alarm') throw new Error('The NTP server is not synchronised.');
  if (stratum === 'death') throw new Error('The NTP server refused to serve (stratum 0).');
};

/** The middle one of several values that lie together, or undefined. */
const agreedAmong = (values) => {
  const sorted = values.toSorted((a, b) => a - b);
  const first = sorted.findIndex(
    (it, at) => sorted[at + SAMPLES_NEEDED - 1] - it <= AGREE_WITHIN_MS,
  );
  return first < 0 ? undefined : sorted[first + (SAMPLES_NEEDED >> 1)];
};

/**
 * Gives `measure(expected)`, which finds the origin: the true time at which `monotonic()` read 0.
 * One sample can confirm the expected origin, but it takes several that agree to give another.
 */
export const originFromNtp = ({ ntpServer, monotonic, timeoutMs }) => {
  let samples = [];
  const settled = (origin) => {
    samples = [];
    return origin;
  };

  return async (expected) => {
    samples = samples.filter(({ takenAt }) => monotonic() - takenAt < SAMPLE_STANDS_MS);
    let silences = 0;
    for (let query = 0; query < MOST_QUERIES; query += 1) {
      const reply = await Sntp.time({ ...ntpServer, timeout: timeoutMs }).catch((error) => {
        silences += 1;
        if (silences < MOST_SILENCES) return null;
        throw new Error(`The NTP server did not answer (${error.message}).`, { cause: error });
      });
      if (!reply) continue;
      checkReply(reply);
      const takenAt = monotonic();
      const origin = Date.now() + reply.t - takenAt;
      if (Math.abs(origin - expected) <= CONFIRM_WITHIN_MS) return settled(expected);
      samples.push({ origin, takenAt });
      const agreed = agreedAmong(samples.map((sample) => sample.origin));
      if (agreed !== undefined) return settled(agreed);
    }
    throw new Error("The NTP server's answers do not agree.");
  };
};
