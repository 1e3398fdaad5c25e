import fc from 'fast-check';
import { decodeRecord, encodeRecord } from '../index.js';

fc.configureGlobal({ seed: 20270307, numRuns: 300 });

export { fc };

/** "08:20" or "08:28:00.047" on race day. */
export const at = (time) => Date.parse(`2027-03-07T${time}Z`);

export const LOFT = { lat: 13.0827, lng: 80.2707 };

export const COURSE = {
  startAt: at('07:00'),
  endAt: at('18:00'),
  pauses: [],
  pointsLadder: [10, 5, 2],
};

export const PAUSE = { from: at('08:30'), to: at('08:40') };

/** A reading at a true time, on a phone whose wall clock is `wallErrorMs` out. */
export const readingAt = (time, { wallErrorMs = 0, counterId = 'boot-1' } = {}) => ({
  wallTime: time + wallErrorMs,
  counterMs: time - at('00:00'),
  counterId,
});

export const syncAt = (time, phone) => ({
  serverTime: time,
  roundTripMs: 80,
  ...readingAt(time, phone),
});

const sampleId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

export const FIX = { ...LOFT, accuracyM: 8, ageMs: 1000, mocked: false };

/** An honest bird at 08:20. */
export const FACTS = {
  arrivalId: sampleId(1),
  userId: sampleId(2),
  raceId: sampleId(3),
  entryId: sampleId(4),
  keyId: sampleId(5),
  photoSha256: 'a'.repeat(64),
  fix: FIX,
  reading: readingAt(at('08:20')),
  sync: syncAt(at('06:00')),
  seq: 5,
  platform: 'android',
  deviceModel: 'Sample phone',
};

export const recordOf = (changes) => decodeRecord(encodeRecord({ ...FACTS, ...changes }));
