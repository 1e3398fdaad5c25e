import { stampTime, SYNC_LIFETIME_MS } from './clock.js';
import { distanceM } from './distance.js';
import { formatCount, formatDuration, formatMetres, formatVelocity } from './format.js';
import { flightOf } from './scoring.js';
import { HOUR, MINUTE, SECOND } from './time.js';

/** A value exactly on a limit passes. */
export const FLAG_LIMITS = {
  fromLoftM: 200,
  accuracyM: 100,
  fixAgeMs: 30 * SECOND,
  fixWaitMs: 30 * SECOND,
  offsetMs: 120 * SECOND,
  witnessMs: 10 * SECOND,
  aheadMs: 5 * SECOND,
  uploadMs: 2 * HOUR,
  contactMs: 10 * MINUTE,
  velocityMpm: 2500,
};

// Each check gives the flag's detail, or a falsy value. Every member sees these in the results,
// so they hold distances and spans of time, never a position. They are stored, and the audit
// compares them, so new wording needs a migration.
const raise = (checks) => (facts) =>
  Object.entries(checks).flatMap(([name, check]) => {
    const detail = check(facts);
    return detail ? [{ name, detail }] : [];
  });

const overLimit = (value, limit, format, words) =>
  value > limit && `${format(value)} ${words}; limit ${format(limit)}`;

/** Takes { course, distanceM, ntpTime }. These follow the race when its times are corrected. */
export const raceFlags = raise({
  'outside race window': ({ course: { startAt, endAt }, ntpTime }) =>
    (ntpTime < startAt && `${formatDuration(startAt - ntpTime)} before the start`) ||
    (ntpTime > endAt && `${formatDuration(ntpTime - endAt)} after the end`),
  'during pause': ({ course, ntpTime }) => {
    const pause = course.pauses.find(({ from, to }) => from < ntpTime && ntpTime < to);
    return pause && `${formatDuration(ntpTime - pause.from)} into a pause`;
  },
  'implausible speed': ({ course, ...arrival }) => {
    const { velocityMpm } = flightOf(course, arrival);
    const limit = FLAG_LIMITS.velocityMpm;
    return (
      velocityMpm > limit &&
      `${formatVelocity(velocityMpm)} m/min; limit ${formatCount(limit)} m/min`
    );
  },
});

/** Takes { fix, loft }. The camera screen shows these as warnings before the shutter. */
export const placeFlags = raise({
  'far from loft': ({ fix, loft }) =>
    fix && overLimit(distanceM(fix, loft), FLAG_LIMITS.fromLoftM, formatMetres, 'from the loft'),
  'poor accuracy': ({ fix }) =>
    fix && overLimit(fix.accuracyM, FLAG_LIMITS.accuracyM, formatMetres, 'accuracy'),
  'no GPS fix': ({ fix }) =>
    (!fix || fix.ageMs > FLAG_LIMITS.fixAgeMs || -fix.ageMs > FLAG_LIMITS.fixWaitMs) &&
    `No fix within ${formatDuration(FLAG_LIMITS.fixWaitMs)} of the shutter`,
  'mock location': ({ fix }) => fix?.mocked && 'The phone marked its position as simulated',
});

const clockFlags = raise({
  'clock offset': ({ record }) =>
    overLimit(Math.abs(record.offsetMs), FLAG_LIMITS.offsetMs, formatDuration, 'off true time'),
  'unsynced clock': ({ stamp }) =>
    !stamp.synced &&
    `No sync in ${formatDuration(SYNC_LIFETIME_MS)}; the phone's own time was used`,
  'clock unverified': ({ stamp, delayMs }) =>
    !stamp.unbroken &&
    overLimit(
      Math.abs(delayMs),
      FLAG_LIMITS.witnessMs,
      formatDuration,
      'from shutter to server, on a clock that could have been changed',
    ),
  'impossible time': ({ record, stamp, delayMs }) =>
    overLimit(-delayMs, FLAG_LIMITS.aheadMs, formatDuration, 'after the server received it') ||
    (record.ntpTime !== stamp.ntpTime &&
      `${formatDuration(record.ntpTime - stamp.ntpTime)} from what its clock readings give`) ||
    (record.offsetMs !== stamp.offsetMs &&
      `Its offset is ${formatDuration(record.offsetMs - stamp.offsetMs)} from what its readings give`),
  'late upload': ({ receivedAt, delayMs, firstContactAt }) =>
    firstContactAt !== null &&
    receivedAt - firstContactAt > FLAG_LIMITS.contactMs &&
    overLimit(
      delayMs,
      FLAG_LIMITS.uploadMs,
      formatDuration,
      `to upload, though the phone was online ${formatDuration(receivedAt - firstContactAt)} earlier`,
    ),
});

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
  if (before?.seq >= record.seq)
    return `Number ${record.seq} was clocked after number ${before.seq}`;
  return after?.seq <= record.seq && `Number ${record.seq} was clocked before number ${after.seq}`;
};

const originFlags = raise({
  'bad signature': ({ signatureValid }) =>
    !signatureValid && 'Does not verify against a key registered to this fancier',
  'out of sequence': ({ record, earlierFromKey }) => sequenceClash(record, earlierFromKey),
  'second arrival': ({ earlierAttempts }) =>
    earlierAttempts > 0 && `Attempt ${earlierAttempts + 1} for this entry`,
  'reused photo': ({ photoReused }) =>
    photoReused && 'The same photo was sent for another bird or race',
  'browser capture': ({ record, trustBrowsers }) =>
    record.platform === 'web' &&
    !trustBrowsers &&
    'Taken in a browser, where place and time are easy to fake',
});

/**
 * The flags that are settled when the server receives a record. `firstContactAt` is that device's
 * first signed-in call after the record's time, or null.
 */
export const receiptFlags = (facts) => {
  const { record, loft, receivedAt, firstContactAt } = facts;
  const stamp = stampTime(record.sync, record.reading);
  const delayMs = receivedAt - record.ntpTime;
  return [
    ...originFlags(facts),
    ...placeFlags({ fix: record.fix, loft }),
    ...clockFlags({ record, stamp, receivedAt, delayMs, firstContactAt }),
  ];
};

export const PHOTO_MISSING_FLAG = {
  name: 'photo missing',
  detail: 'Approved before an admin saw its photo',
};
