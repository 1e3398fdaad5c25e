import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '#rules';
import { at, LOFT, ok } from './support/api.js';
import { flagNames, newPhone, northOf, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const fix = (changes) => ({ fix: { ...LOFT, accuracyM: 8, ageMs: 0, mocked: false, ...changes } });

/** The readings at a true 08:20, on a phone whose own clock is `slowMs` behind. */
const readings = ({ sinceSyncMs = MINUTE, slowMs = 0, counterId = 'boot' }) => {
  const serverTime = at('08:20') - sinceSyncMs;
  const sync = { serverTime, roundTripMs: 40, wallTime: serverTime - slowMs };
  return {
    sync: { ...sync, counterMs: 0, counterId: 'boot' },
    reading: { wallTime: at('08:20') - slowMs, counterMs: sinceSyncMs, counterId },
  };
};

const brokenCounter = (sentAt) => ({ ...readings({ counterId: 'next boot' }), sentAt });

// A flag, what just passes, and what just does not. The time is 08:20 unless given.
const LIMITS = [
  ['outside race window', { time: '07:00' }, { time: '06:59:59.999' }],
  ['outside race window', { time: '18:00' }, { time: '18:00:00.001' }],
  ['far from loft', fix(northOf(LOFT, 200)), fix(northOf(LOFT, 201))],
  ['poor accuracy', fix({ accuracyM: 100 }), fix({ accuracyM: 100.1 })],
  ['no GPS fix', fix({ ageMs: 30 * SECOND }), fix({ ageMs: 30 * SECOND + 1 })],
  ['no GPS fix', fix({ ageMs: -30 * SECOND }), fix({ ageMs: -30 * SECOND - 1 })],
  ['no GPS fix', {}, { fix: null }],
  ['mock location', {}, fix({ mocked: true })],
  ['clock offset', readings({ slowMs: 120_000 }), readings({ slowMs: 120_001 })],
  ['clock offset', readings({ slowMs: -120_000 }), readings({ slowMs: -120_001 })],
  ['unsynced clock', readings({ sinceSyncMs: DAY }), readings({ sinceSyncMs: DAY + 1 })],
  ['unsynced clock', {}, { sync: null }],
  ['clock unverified', brokenCounter('08:20:10'), brokenCounter('08:20:10.001')],
  ['impossible time', { sentAt: '08:19:55' }, { sentAt: '08:19:54.999' }],
  ['implausible speed', { time: '07:40' }, { time: '07:39:59.999' }],
  ['browser capture', { platform: 'ios' }, { platform: 'web' }],
];

for (const [index, [flag, passing, failing]] of LIMITS.entries()) {
  test(`${flag}: both sides of limit ${index + 1}`, async () => {
    const day = await raceDay(server);
    const arrive = async ({ time = '08:20', ...how }) =>
      day.arrive(await day.enter(), time, { ...how, from: await newPhone(day.fancier) });
    const [clean, flagged] = [await arrive(passing), await arrive(failing)];
    assert.deepEqual([clean.status, clean.flags], ['uploaded', []]);
    assert.deepEqual([flagged.status, flagNames(flagged)], ['flagged', [flag]]);
  });
}

test('a flag shows its numbers, and stays in the results once approved', async () => {
  const day = await raceDay(server);
  await day.place(await day.enter(), '08:20', fix(northOf(LOFT, 1000)));
  assert.deepEqual((await day.results()).items[0].flags, [
    { name: 'far from loft', detail: '1,000 m from the loft; limit 200 m' },
  ]);
});

test("the window runs from the category's start to a manual close", async () => {
  const day = await raceDay(server, { categories: [{ startOffsetMin: 120 }] });
  const entries = [await day.enter(), await day.enter(), await day.enter()];
  await day.control('close', '12:00');
  const flags = [];
  for (const [index, time] of ['08:59', '12:00', '12:00:00.001'].entries()) {
    flags.push(flagNames(await day.arrive(entries[index], time)));
  }
  assert.deepEqual(flags, [['outside race window'], [], ['outside race window']]);
});

test('the first and last moments of a pause are clean', async () => {
  const day = await raceDay(server);
  const times = ['08:30', '08:30:00.001', '08:39:59.999', '08:40'];
  const entries = [await day.enter(), await day.enter(), await day.enter(), await day.enter()];
  await day.control('pause', '08:30');
  await day.control('resume', '08:40');
  const flags = [];
  for (const [index, time] of times.entries()) {
    flags.push(flagNames(await day.arrive(entries[index], time, { sentAt: '08:41' })));
  }
  assert.deepEqual(flags, [[], ['during pause'], ['during pause'], []]);
});

test('a signed time that its own readings do not give is impossible', async () => {
  const { phone, enter, setTime } = await raceDay(server);
  const honest = JSON.parse(phone.clock(await enter(), at('08:20')).record);
  const record = JSON.stringify({ ...honest, ntpTime: honest.ntpTime - 1 });
  await setTime('08:20');
  const arrival = await ok(phone.sendRecord({ record, signature: phone.sign(record) }));
  assert.deepEqual(flagNames(arrival), ['impossible time']);
});

test('a server that trusts browsers does not flag them', async () => {
  const day = await raceDay(await sharedServer({ trustBrowsers: true }));
  assert.deepEqual((await day.arrive(await day.enter(), '08:20', { platform: 'web' })).flags, []);
});
