import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules';
import { addBird, at, birdBody, enrol, LOFT, ok, refused } from './support/api.js';
import { flagNames, newPhoto, northOf, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const column = ({ items }, name) => items.map((row) => row[name]);

test('100 km in 80 minutes is 1250.000 m/min and first', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  const card = await day.place(entry, '08:20');
  const flight = {
    distanceM: 100_000,
    startAt: at('07:00'),
    ntpTime: at('08:20'),
    pausedMs: 0,
    nightMs: 0,
    flightMs: 80 * MINUTE,
    velocityMpm: 1250,
  };
  const { revision, ...results } = await day.results();
  assert.deepEqual(results, {
    items: [
      {
        ...{ id: card.id, position: 1, ring: entry.ring, userId: day.fancier.id },
        ...{ ownerName: 'Sample Fancier', loftName: 'Sample Loft', distanceM: 100_000 },
        ...{ velocityMpm: 1250, points: 10, flags: [], selfApproved: false, flight },
      },
    ],
    ...{ total: 1, entered: 1, clocked: 1, undecided: 0, provisional: false, final: false },
  });
});

test('a loft pin moved home after enrolment leaves the arrival far from the loft', async () => {
  const day = await raceDay(server);
  const moveLoft = (loft) => ok(day.fancier.put('/me', { displayName: 'A', loftName: 'B', loft }));
  await moveLoft(northOf(LOFT, 5000));
  const entry = await day.enter();
  await moveLoft(LOFT);
  const arrival = await day.arrive(entry, '08:20', { position: LOFT });
  assert.deepEqual(flagNames(arrival), ['far from loft']);
  assert.equal(arrival.flight.distanceM, 105_000);
});

test('editing a ring, deleting the bird and removing the member change no result', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.place(entry, '08:20');
  await day.control('close', '12:00');
  const before = await day.results();
  await ok(day.fancier.put(`/birds/${entry.birdId}`, birdBody()));
  await ok(day.fancier.delete(`/birds/${entry.birdId}`));
  await ok(day.admin.delete(`/clubs/${day.club.id}/members/${day.fancier.id}`));
  assert.deepEqual((await day.results()).items, before.items);
});

test('a bird is credited only with the part of a pause that it flew through', async () => {
  const day = await raceDay(server, { categories: [{}, { name: 'Late', startOffsetMin: 120 }] });
  const lateCategory = day.race.categories[1];
  const [early, during, later] = [await day.enter(), await day.enter(), await day.enter()];
  const lateStarter = await day.enter(day.fancier, lateCategory);
  await day.control('pause', '08:30');
  const uploadedInPause = await day.arrive(early, '08:20', { sentAt: '08:32' });
  await day.place(during, '08:35');
  await day.control('resume', '08:40');
  await day.place(later, '08:50');
  await ok(day.approve(uploadedInPause));
  await day.place(lateStarter, '10:20');

  const results = await day.results();
  assert.deepEqual(column(results, 'velocityMpm'), [1250, 1111.111, 1000]);
  assert.deepEqual(results.items.map(flagNames), [[], ['during pause'], []]);
  assert.deepEqual(column(await day.results(lateCategory), 'velocityMpm'), [1250]);
});

test('birds that round to the same velocity rank by the earlier time', async () => {
  const day = await raceDay(server);
  const [entry, far] = [await day.enter(), await day.rival(110_001)];
  const second = await day.place(far.entry, '08:28:00.047', { from: far.phone });
  const first = await day.place(entry, '08:20');
  const results = await day.results();
  assert.deepEqual(column(results, 'velocityMpm'), [1250, 1250]);
  assert.deepEqual(column(results, 'id'), [first.id, second.id]);
  assert.deepEqual(column(results, 'position'), [1, 2]);
});

test('a dead heat shares position and points, and skips the next place', async () => {
  const day = await raceDay(server);
  for (const time of ['08:20', '08:20', '08:21', '08:22']) await day.place(await day.enter(), time);
  const results = await day.results();
  assert.deepEqual(column(results, 'position'), [1, 1, 3, 4]);
  assert.deepEqual(column(results, 'points'), [10, 10, 2, 0]);
});

test('a flight time of zero or less cannot be approved', async () => {
  const day = await raceDay(server);
  for (const time of ['07:00', '06:50']) {
    const arrival = await day.arrive(await day.enter(), time);
    assert.equal(arrival.flight.velocityMpm, null);
    assert.match((await refused(day.approve(arrival), 409)).message, /no flight time/);
  }
  assert.equal((await day.place(await day.enter(), '07:00:00.001')).position, 1);
  assert.equal((await day.results()).total, 1);
});

test('results and flags follow a corrected start', async () => {
  const day = await raceDay(server);
  const [entry, other] = [await day.enter(), await day.enter()];
  const tooEarly = await day.arrive(other, '07:20');
  assert.deepEqual(flagNames(tooEarly), ['implausible speed']);
  assert.equal((await day.place(entry, '08:45')).flight.velocityMpm, 952.381);
  await day.correct({ startAt: at('07:25') });
  assert.deepEqual(column(await day.results(), 'velocityMpm'), [1250]);
  assert.deepEqual(flagNames(await day.card(tooEarly)), ['outside race window']);
});

test('a race that ended while paused is provisional until an admin ends the pause', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.control('pause', '08:30');
  await day.place(entry, '08:50');
  assert.equal((await day.results()).provisional, false);
  await day.setTime('18:00:00.001');
  assert.equal((await day.results()).provisional, true);
  await day.correct({ pauses: [{ from: at('08:30'), to: at('08:40') }] });
  const { provisional, items } = await day.results();
  assert.deepEqual([provisional, items[0].velocityMpm, items[0].flags], [false, 1000, []]);
});

test('one shutter press clocks a bird in two categories, with one upload of the photo', async () => {
  const day = await raceDay(server, { categories: [{}, { name: 'Young', startOffsetMin: 10 }] });
  const bird = await addBird(day.fancier);
  const photo = newPhoto();
  const captures = [];
  for (const category of day.race.categories) {
    const { items } = await ok(enrol(day.fancier, day.race, [bird], category));
    captures.push(day.phone.clock(items[0], at('08:20'), { photo }));
  }
  await day.setTime('08:20');
  for (const capture of captures.toReversed()) await ok(day.phone.sendRecord(capture));
  await ok(day.phone.sendPhoto(captures[0]));
  for (const [index, velocityMpm] of [1250, 1428.571].entries()) {
    const { flight, flags, position } = await ok(day.approve(captures[index]));
    assert.deepEqual([flight.velocityMpm, flags, position], [velocityMpm, [], 1]);
  }
});

test('moving the end clears a bird that came after the old one, whenever it uploads', async () => {
  const day = await raceDay(server);
  const [online, offline] = [await day.enter(), await day.enter()];
  const flagged = await day.arrive(online, '18:10');
  assert.equal(flagged.status, 'flagged');
  await day.correct({ endAt: at('21:00') });
  assert.equal((await day.card(flagged)).status, 'uploaded');
  assert.deepEqual((await day.arrive(offline, '18:20', { sentAt: '19:00' })).flags, []);
});

test('a bird that uploads after the close can still win', async () => {
  const day = await raceDay(server);
  const [entry, other] = [await day.enter(), await day.rival()];
  const oldWinner = await day.place(other.entry, '08:30', { from: other.phone });
  const late = await day.arrive(entry, '08:20', { sentAt: '19:00' });
  const { provisional, undecided, clocked } = await day.results();
  assert.deepEqual([late.flags, provisional, undecided, clocked], [[], true, 1, 2]);
  await ok(day.approve(late));
  assert.deepEqual(column(await day.results(), 'id'), [late.id, oldWinner.id]);
});
