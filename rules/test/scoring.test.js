import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, flightOf, HOUR, rankCategory } from '../index.js';
import { at, COURSE, fc, PAUSE } from './support.js';

const bird = (id, time, metres = 100_000) => ({ id, distanceM: metres, ntpTime: at(time) });
const velocity = (time, course) => flightOf({ ...COURSE, ...course }, bird('a', time)).velocityMpm;
const table = (...birds) =>
  rankCategory(COURSE, birds).map(({ id, position, points }) => [id, position, points]);

test('distance is haversine in whole metres', () => {
  assert.equal(distanceM({ lat: 52.205, lng: 0.119 }, { lat: 48.857, lng: 2.351 }), 404_279);
  assert.equal(distanceM({ lat: 0, lng: 80 }, { lat: 0.899322, lng: 80 }), 100_000);
  assert.equal(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }), 111_195);
  assert.equal(distanceM({ lat: 10, lng: 0 }, { lat: -10, lng: 180 }), 20_015_087);
});

test('100 km in 80 minutes is 1250.000 m/min and first', () => {
  assert.deepEqual(rankCategory(COURSE, [bird('a', '08:20')]), [
    { id: 'a', velocityMpm: 1250, position: 1, points: 10 },
  ]);
});

test('a bird is credited only with the pause that it flew through', () => {
  const pauses = [PAUSE];
  assert.equal(velocity('08:20', { pauses }), 1250);
  assert.equal(velocity('08:50', { pauses }), 1000);
  assert.equal(velocity('08:35', { pauses }), 1111.111);
  assert.equal(velocity('08:35', { pauses: [{ ...PAUSE, to: null }] }), 1111.111);
  assert.equal(velocity('10:20', { pauses, startAt: at('09:00') }), 1250);
  assert.equal(velocity('10:00', { pauses, startAt: at('08:35') }), 1250);
});

test('a corrected start, and a category offset, change the velocity', () => {
  assert.equal(velocity('08:45'), 952.381);
  assert.equal(velocity('08:45', { startAt: at('07:25') }), 1250);
  assert.equal(velocity('08:20', { startAt: at('07:10') }), 1428.571);
});

test('birds equal to three decimals rank by the earlier time', () => {
  const ranked = rankCategory(COURSE, [bird('a', '08:28:00.047', 110_001), bird('b', '08:20')]);
  assert.deepEqual(
    ranked.map(({ id, velocityMpm, position }) => [id, velocityMpm, position]),
    [
      ['b', 1250, 1],
      ['a', 1250, 2],
    ],
  );
});

test('a dead heat shares its place, the next is skipped, and past the ladder earns 0', () => {
  assert.deepEqual(
    table(bird('a', '08:20'), bird('b', '08:20'), bird('c', '08:21'), bird('d', '08:22')),
    [
      ['a', 1, 10],
      ['b', 1, 10],
      ['c', 3, 2],
      ['d', 4, 0],
    ],
  );
});

test('a flight time of zero or less has no velocity and never ranks', () => {
  assert.equal(velocity('07:00:00'), null);
  assert.equal(velocity('06:50'), null);
  assert.deepEqual(table(bird('a', '07:00'), bird('b', '06:50'), bird('c', '07:00:00.001')), [
    ['c', 1, 10],
  ]);
});

test('velocity is rounded half up, exactly', () => {
  assert.equal(flightOf(COURSE, bird('a', '08:20', 100_001)).velocityMpm, 1250.013);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 20_015_087 }),
      fc.integer({ min: 1, max: 200 * HOUR }),
      (metres, ms) => {
        const exact = (BigInt(metres) * 120_000_000n + BigInt(ms)) / (2n * BigInt(ms));
        const { velocityMpm } = flightOf(COURSE, {
          distanceM: metres,
          ntpTime: COURSE.startAt + ms,
        });
        assert.equal(velocityMpm.toFixed(3).replace('.', ''), String(exact).padStart(4, '0'));
      },
    ),
  );
});

test('any order of the same approvals gives the same table', () => {
  const flights = fc.array(
    fc.tuple(
      fc.constantFrom('06:59', '08:20', '08:35', '08:50'),
      fc.constantFrom(100_000, 125_000),
    ),
  );
  const orders = flights
    .map((list) => list.map(([time, metres], index) => bird(`bird-${index}`, time, metres)))
    .chain((birds) =>
      fc.tuple(fc.constant(birds), fc.shuffledSubarray(birds, { minLength: birds.length })),
    );
  const course = { ...COURSE, pauses: [PAUSE] };
  fc.assert(
    fc.property(orders, ([birds, shuffled]) =>
      assert.deepEqual(rankCategory(course, shuffled), rankCategory(course, birds)),
    ),
  );
});
