import { stampTime, SYNC_LIFETIME_MS } from './clock.js';
import { distanceM } from './distance.js';
import { flightOf } from './scoring.js';
import { MINUTE, SECOND } from './time.js';

/** A value exactly on a limit passes. */
export const FLAG_LIMITS = {
  fromLoftM: 200,
  shortOfLoftM: 50,
  loftMovedM: 50,
  accuracyM: 100,
  fixAgeMs: 30 * SECOND,
  fixWaitMs: 30 * SECOND,
  offsetMs: 120 * SECOND,
  witnessMs: 10 * SECOND,
  aheadMs: 5 * SECOND,
  reportWithinMin: 120,
  contactMs: 10 * MINUTE,
  velocityMpm: 2500,
};

// A flag is { code, ...values }, and flagWords.js words it. Each check gives the values, or a falsy
// value. Every member sees these in the results, so they never hold a position or a seal.
const raise = (checks) => (facts) =>
  Object.entries(checks).flatMap(([code, check]) => {
    const values = check(facts);
    return values ? [{ code, ...values }] : [];
  });

const overLimit = (value, limit, slack = 0) => value > limit + slack && { value, limit };

const timeInside = (spans, time) => {
  const span = spans.find(({ from, to }) => from < time && time < to);
  return span && { intoMs: time - span.from };
};

/** Takes { course, distanceM, ntpTime }. */
export const raceFlags = raise({
  'outside race window': ({ course: { startAt, endAt }, ntpTime }) =>
    (ntpTime < startAt && { beforeMs: startAt - ntpTime }) ||
    (ntpTime > endAt && { afterMs: ntpTime - endAt }),
  'during pause': ({ course, ntpTime }) => timeInside(course.pauses, ntpTime),
  'in the dark': ({ course, ntpTime }) => timeInside(course.nights ?? [], ntpTime),
  'implausible speed': ({ course, distanceM, ntpTime }) =>
    overLimit(flightOf(course, { distanceM, ntpTime }).velocityMpm, FLAG_LIMITS.velocityMpm),
});

/** Takes { fix, loft, liberation }. The camera screen shows these as warnings before the shutter. */
export const placeFlags = raise({
  'far from loft': ({ fix, loft }) => fix && overLimit(distanceM(fix, loft), FLAG_LIMITS.fromLoftM),
  'short of the loft': ({ fix, loft, liberation }) =>
    fix &&
    liberation &&
    distanceM(fix, loft) <= FLAG_LIMITS.fromLoftM &&
    overLimit(
      distanceM(liberation, loft) - distanceM(liberation, fix),
      Math.floor(FLAG_LIMITS.shortOfLoftM + fix.accuracyM),
    ),
  'poor accuracy': ({ fix }) => fix && overLimit(Math.ceil(fix.accuracyM), FLAG_LIMITS.accuracyM),
  'no GPS fix': ({ fix }) =>
    (!fix || fix.ageMs > FLAG_LIMITS.fixAgeMs || -fix.ageMs > FLAG_LIMITS.fixWaitMs) && {
      limit: FLAG_LIMITS.fixWaitMs,
    },
  'mock location': ({ fix }) => fix?.mocked && {},
});

/**
 * How far the server's own clock may have been out for a record. A step is { at, byMs, since }: the
 * old clock was last confirmed at `since`. It touches a record whose phone synced on the old clock,
 * unless the server already had that record by then.
 */
const serverDoubtMs = (steps, syncedAt, receivedAt) =>
  steps
    .filter(({ at, byMs }) => syncedAt < at + Math.max(0, -byMs))
    .filter(({ at, since }) => receivedAt >= Math.min(since, at))
    .reduce((total, { byMs }) => total + Math.abs(byMs), 0);

const raiseClockFlags = raise({
  'server clock changed': ({ doubtMs }) => doubtMs > 0 && { byMs: doubtMs },
  'clock offset': ({ record, doubtMs }) =>
    overLimit(Math.abs(record.offsetMs), FLAG_LIMITS.offsetMs, doubtMs),
  'unsynced clock': ({ stamp }) => !stamp.synced && { limit: SYNC_LIFETIME_MS },
  'clock unverified': ({ stamp, delayMs, doubtMs }) =>
    !stamp.unbroken && overLimit(Math.abs(delayMs), FLAG_LIMITS.witnessMs, doubtMs),
  'impossible time': ({ record, stamp, delayMs, doubtMs }) =>
    overLimit(-delayMs, FLAG_LIMITS.aheadMs, doubtMs) ||
    (record.ntpTime !== stamp.ntpTime && { timeOffMs: Math.abs(record.ntpTime - stamp.ntpTime) }) ||
    (record.offsetMs !== stamp.offsetMs && {
      offsetOffMs: Math.abs(record.offsetMs - stamp.offsetMs),
    }),
  'late upload': ({ receivedAt, delayMs, doubtMs, firstContactAt, reportWithinMin }) => {
    const onlineMs = receivedAt - (firstContactAt ?? receivedAt);
    const late = overLimit(delayMs, reportWithinMin * MINUTE, doubtMs);
    return late && onlineMs > FLAG_LIMITS.contactMs && { ...late, onlineMs };
  },
});

/**
 * Takes { record, receivedAt, firstContactAt, reportWithinMin, clockSteps }. `firstContactAt` is
 * that device's first signed-in call after the record's time, or null.
 */
export const clockFlags = (facts) => {
  const { record, receivedAt, clockSteps } = facts;
  const stamp = stampTime(record.sync, record.reading);
  const syncedAt = stamp.synced ? record.sync.serverTime - record.sync.roundTripMs : receivedAt;
  const doubtMs = serverDoubtMs(clockSteps, syncedAt, receivedAt);
  return raiseClockFlags({ ...facts, stamp, doubtMs, delayMs: receivedAt - record.ntpTime });
};

/**
 * `earlier` holds the { ntpTime, seq, photoSha256 } of the records already received from the same
 * key in the same race. Records of one shutter press may come in any order.
 */
const sequenceClash = (record, earlier) => {
  const inOrder = [...earlier].sort((a, b) => a.ntpTime - b.ntpTime || a.seq - b.seq);
  const comesFirst = (other) =>
    other.ntpTime < record.ntpTime ||
    (other.ntpTime === record.ntpTime &&
      (other.photoSha256 !== record.photoSha256 || other.seq <= record.seq));
  const before = inOrder.filter(comesFirst).pop();
  const after = inOrder.find((other) => !comesFirst(other));
  if (before?.seq >= record.seq) return { seq: record.seq, after: before.seq };
  return after?.seq <= record.seq && { seq: record.seq, before: after.seq };
};

/** The flags that are settled for good when the server receives a record. */
export const receiptFlags = raise({
  'bad signature': ({ signatureValid }) => !signatureValid && {},
  'out of sequence': ({ record, earlierFromKey }) => sequenceClash(record, earlierFromKey),
  'reused photo': ({ photoReused }) => photoReused && {},
  'browser capture': ({ record, trustBrowsers }) =>
    record.platform === 'web' && !trustBrowsers && {},
});

/** Which bird it was, and who says so. */
export const claimFlags = raise({
  'second arrival': ({ earlierAttempts }) =>
    earlierAttempts > 0 && { attempt: earlierAttempts + 1 },
  'entered by hand': ({ witness }) => witness && { witness },
  'other bird named': ({ namedRing }) => namedRing && { ring: namedRing },
  'credited away': ({ creditedToRing }) => creditedToRing && { ring: creditedToRing },
  'wrong bird reported': ({ claimedRing }) => claimedRing && { ring: claimedRing },
});

/** Takes { startAt, userId, hasBasketing, basketedAt, basketedBy, ringEnteredTwice, loftMovedM }. */
export const basketingFlags = raise({
  'not basketed': ({ hasBasketing, basketedAt }) => hasBasketing && basketedAt === null && {},
  'basketed late': ({ basketedAt, startAt }) =>
    basketedAt > startAt && { afterMs: basketedAt - startAt },
  'own basketing': ({ basketedBy, userId }) => basketedBy === userId && {},
  'ring entered twice': ({ ringEnteredTwice }) => ringEnteredTwice && {},
  'loft moved': ({ loftMovedM }) => overLimit(loftMovedM, FLAG_LIMITS.loftMovedM),
});

export const PHOTO_MISSING_FLAG = { code: 'photo missing' };
