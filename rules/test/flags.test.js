import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as rules from '../index.js';
import { at, COURSE, FIX, LOFT, PAUSE, readingAt, recordOf, syncAt } from './support.js';

const { DAY, EARTH_RADIUS_M, HOUR, MINUTE, SECOND, wordFlag } = rules;

const SHUTTER = at('08:20');
const NIGHT = { from: at('12:00'), to: at('13:00') };

const north = (metres) => ({
  ...LOFT,
  lat: LOFT.lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI),
});

const judged = ({ signed, altered, ...given }) => {
  const record = { ...recordOf(signed), ...altered };
  const facts = {
    ...{ record, fix: record.fix, loft: LOFT, liberation: north(-100_000) },
    ...{ receivedAt: SHUTTER + MINUTE, firstContactAt: null, reportWithinMin: 120, clockSteps: [] },
    ...{ signatureValid: true, earlierFromKey: [], earlierAttempts: 0, photoReused: false },
    ...{ userId: record.userId, startAt: COURSE.startAt, basketedAt: null, loftMovedM: null },
    ...given,
  };
  const kinds = ['receiptFlags', 'claimFlags', 'placeFlags', 'clockFlags', 'basketingFlags'];
  return kinds.flatMap((kind) => rules[kind](facts)).map(wordFlag);
};

const flown = (ntpTime, course, distanceM = 100_000) =>
  rules.raceFlags({ course: { ...COURSE, ...course }, distanceM, ntpTime }).map(wordFlag);
const fixed = (fix) => judged({ signed: { fix: { ...FIX, ...fix } } });
const northBy = (metres) => fixed(north(metres));
const slowBy = (ms) => judged({ signed: { sync: syncAt(at('06:00'), { wallErrorMs: -ms }) } });
const uploaded = (afterMs, firstContactAt) =>
  judged({ receivedAt: SHUTTER + afterMs, firstContactAt });
const sent = (time, seq, photoSha256 = 'b') => ({ ntpTime: at(time), seq, photoSha256 });
const after = (...earlierFromKey) => judged({ earlierFromKey });
const names = (flags) => flags.map(({ name }) => name);

// Each case is on its limit at 0, and one step past it at 1.
const LIMITS = [
  ['outside race window', 'the start', (past) => flown(COURSE.startAt - past)],
  ['outside race window', 'the end', (past) => flown(COURSE.endAt + past)],
  ['during pause', 'its start', (past) => flown(PAUSE.from + past, { pauses: [PAUSE] })],
  ['during pause', 'its end', (past) => flown(PAUSE.to - past, { pauses: [PAUSE] })],
  ['in the dark', 'its start', (past) => flown(NIGHT.from + past, { nights: [NIGHT] })],
  ['in the dark', 'its end', (past) => flown(NIGHT.to - past, { nights: [NIGHT] })],
  ['short of the loft', '50 m and the accuracy', (past) => northBy(-58 - past)],
  ['loft moved', '50 m', (past) => judged({ loftMovedM: 50 + past })],
  ['basketed late', 'the start', (past) => judged({ basketedAt: COURSE.startAt + past })],
  ['implausible speed', '2,500 m/min', (past) => flown(SHUTTER, {}, 200_000 + past)],
  ['far from loft', '200 m', (past) => northBy(200 + past)],
  ['poor accuracy', '100 m', (past) => fixed({ accuracyM: 100 + past / 10 })],
  ['no GPS fix', 'a fix 30 s old', (past) => fixed({ ageMs: 30 * SECOND + past })],
  ['no GPS fix', 'a fix 30 s later', (past) => fixed({ ageMs: -30 * SECOND - past })],
  ['clock offset', '120 s slow', (past) => slowBy(120 * SECOND + past)],
  ['clock offset', '120 s fast', (past) => slowBy(-120 * SECOND - past)],
  ['unsynced clock', '24 h', (past) => judged({ signed: { sync: syncAt(SHUTTER - DAY - past) } })],
  [
    'clock unverified',
    'a witness within 10 s',
    (past) =>
      judged({
        signed: { reading: readingAt(SHUTTER, { counterId: 'after-sleep' }) },
        receivedAt: SHUTTER + 10 * SECOND + past,
      }),
  ],
  ['impossible time', '5 s ahead', (past) => uploaded(-5 * SECOND - past, null)],
  [
    'impossible time',
    'its own readings',
    (past) => judged({ altered: { ntpTime: SHUTTER - past } }),
  ],
  ['impossible time', 'its own offset', (past) => judged({ altered: { offsetMs: past } })],
  ['late upload', '2 h', (past) => uploaded(2 * HOUR + past, at('08:25'))],
  ['late upload', 'contact 10 min before', (past) => uploaded(3 * HOUR, at('11:10') - past)],
];

for (const [name, limit, flagsAt] of LIMITS) {
  test(`${name}: passes on ${limit}, and is raised past it`, () => {
    assert.deepEqual(flagsAt(0), []);
    assert.deepEqual(names(flagsAt(1)), [name]);
  });
}

test('a flag shows its numbers', () => {
  assert.deepEqual(northBy(1000), [
    { name: 'far from loft', detail: '1,000 m from the loft; limit 200 m' },
  ]);
  assert.equal(fixed({ accuracyM: 100.1 })[0].detail, '101 m accuracy; limit 100 m');
  assert.equal(flown(at('06:50'))[0].detail, '10 min before the start');
});

test('silent until 19:00 is clean; contact at 08:25 and upload at 10:26 is late', () => {
  assert.deepEqual(judged({ receivedAt: at('19:00') }), []);
  assert.deepEqual(names(judged({ receivedAt: at('10:26'), firstContactAt: at('08:25') })), [
    'late upload',
  ]);
});

test('each fact of origin raises its own flag', () => {
  assert.deepEqual(names(judged({ signed: { fix: null } })), ['no GPS fix']);
  assert.deepEqual(names(fixed({ mocked: true })), ['mock location']);
  assert.deepEqual(names(judged({ signatureValid: false })), ['bad signature']);
  assert.deepEqual(names(judged({ earlierAttempts: 1 })), ['second arrival']);
  assert.deepEqual(names(judged({ photoReused: true })), ['reused photo']);
  assert.deepEqual(names(judged({ signed: { platform: 'web' } })), ['browser capture']);
  assert.deepEqual(judged({ signed: { platform: 'web' }, trustBrowsers: true }), []);
});

test('seqs must rise with time, whatever order the records come in', () => {
  assert.deepEqual(after(sent('08:10', 4), sent('08:30', 6)), []);
  assert.deepEqual(after(sent('08:20', 4)), []);
  for (const clash of [
    sent('08:10', 5),
    sent('08:10', 6),
    sent('08:30', 5),
    sent('08:30', 4),
    sent('08:20', 6),
  ]) {
    assert.deepEqual(names(after(clash)), ['out of sequence']);
  }
});

test('the records of one shutter press may come in any order, but not share a seq', () => {
  const samePress = (seq) => sent('08:20', seq, 'a'.repeat(64));
  assert.deepEqual(after(samePress(6), samePress(4)), []);
  assert.deepEqual(names(after(samePress(5))), ['out of sequence']);
});

test('a step of the server clock is blamed on the server, for the records that span it', () => {
  const stepped = (step, receivedAt = SHUTTER - 90 * SECOND) =>
    names(judged({ receivedAt, clockSteps: [{ byMs: 90 * SECOND, ...step }] }));
  assert.deepEqual(stepped({ since: at('07:30'), at: at('09:00') }), ['server clock changed']);
  assert.deepEqual(stepped({ since: at('08:30'), at: at('09:00') }, SHUTTER), []);
  assert.deepEqual(stepped({ since: at('05:00'), at: at('05:59') }), ['impossible time']);
  assert.deepEqual(stepped({ since: at('07:30'), at: at('09:00') }, SHUTTER - HOUR / 2), [
    'server clock changed',
    'impossible time',
  ]);
});
