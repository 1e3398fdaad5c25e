import { stampTime } from './clock.js';
import { LIMITS } from './limits.js';

export const RECORD_VERSION = 1;

const LATEST_TIME = Date.UTC(9999, 0);

const matches = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const between = (low, high) => (value) => Number.isFinite(value) && value >= low && value <= high;
const whole = (low, high) => (value) => Number.isInteger(value) && between(low, high)(value);

export const isId = matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
// eslint-disable-next-line no-control-regex
const isLabel = matches(/^[^\u0000-\u001f]{0,200}$/);
const isMs = whole(-LATEST_TIME, LATEST_TIME);

const READING = {
  wallTime: isMs,
  counterMs: isMs,
  counterId: (value) => value === null || isLabel(value),
};

// The fields in their signed order. Checked by hand because a signed record must be taken exactly
// as it stands, with no casting, and because every upload passes through here.
const FIELDS = {
  version: (value) => value === RECORD_VERSION,
  arrivalId: isId,
  userId: isId,
  raceId: isId,
  entryId: isId,
  keyId: isId,
  photoSha256: matches(/^[0-9a-f]{64}$/),
  fix: {
    lat: between(-90, 90),
    lng: between(-180, 180),
    accuracyM: between(0, 1e9),
    ageMs: isMs,
    mocked: (value) => typeof value === 'boolean',
  },
  ntpTime: isMs,
  offsetMs: isMs,
  reading: READING,
  sync: { serverTime: isMs, roundTripMs: isMs, ...READING },
  seq: whole(1, 2 ** 31 - 1),
  platform: matches(/^(android|ios|web)$/),
  deviceModel: isLabel,
};
const NULLABLE = ['fix', 'sync'];

export class RecordError extends Error {}

const inSignedOrder = (fields, source, prefix = '') =>
  Object.fromEntries(
    Object.entries(fields).map(([name, rule]) => {
      const value = source?.[name];
      if (value === null && NULLABLE.includes(name)) return [name, null];
      if (typeof rule === 'object') return [name, inSignedOrder(rule, value, `${name}.`)];
      if (!rule(value)) throw new RecordError(`The record's ${prefix}${name} is missing or wrong.`);
      return [name, value];
    }),
  );

/** The one string that is signed, sent, verified and stored. Its time follows from its readings. */
export const encodeRecord = (facts) => {
  const { ntpTime, offsetMs } = stampTime(facts.sync, facts.reading);
  const record = { ...facts, version: RECORD_VERSION, ntpTime, offsetMs };
  return JSON.stringify(inSignedOrder(FIELDS, record));
};

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    throw new RecordError('The record is not JSON.');
  }
};

/** The fields of a record. Throws a RecordError that names the first one that is wrong. */
export const decodeRecord = (text) => {
  if (typeof text !== 'string' || text.length > LIMITS.recordChars) {
    throw new RecordError(`The record must be text of at most ${LIMITS.recordChars} characters.`);
  }
  return inSignedOrder(FIELDS, parseJson(text));
};
