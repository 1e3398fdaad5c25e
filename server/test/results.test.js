import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { rankCategory } from '#rules';
import { at, LOFT, ok, refused } from './support/api.js';
import { allPages, raceDay, resultsPath } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

test('an unchanged page answers 304, and any change that it shows ends that', async () => {
  const day = await raceDay(server);
  let etag = '"none"';
  const poll = () => day.fancier.get(resultsPath(day.race), { 'if-none-match': etag });
  const shows = async (change) => {
    const done = await change;
    const { status, headers } = await poll();
    assert.equal(status, 200);
    etag = headers.get('etag');
    assert.equal((await poll()).status, 304);
    return done;
  };
  const entry = await shows(day.enter());
  const arrival = await shows(day.arrive(entry, '08:20'));
  await shows(day.approve(arrival));
  await shows(day.fancier.put('/me', { displayName: 'Renamed', loftName: 'Loft', loft: LOFT }));
  await shows(day.correct({ startAt: at('07:05') }));
  await shows(day.reverse(arrival));
});

test('a category of another race is not found', async () => {
  const [day, other] = [await raceDay(server), await raceDay(server)];
  for (const category of [other.race.categories[0], { id: randomUUID() }]) {
    await refused(day.fancier.get(resultsPath(day.race, category)), 404);
  }
});

test('a dead heat keeps its position across a page break', async () => {
  const day = await raceDay(server);
  for (const time of ['08:20', '08:21', '08:21']) await day.place(await day.enter(), time);
  const { items, total } = await ok(day.fancier.get(`${resultsPath(day.race)}?offset=2`));
  assert.deepEqual([items.map(({ position }) => position), total], [[2], 3]);
});

const placeOf = ({ id, position, points }) => [id, { position, points }];

test('after any decisions in any order, every view agrees with the ranking rule', async () => {
  const day = await raceDay(server);
  const arrivals = [];
  for (const time of ['08:20', '08:20', '08:21', '08:25', '08:25', '08:25', '08:50']) {
    arrivals.push(await day.arrive(await day.enter(), time));
  }
  const approved = new Set();
  let { endAt } = day.race;
  const steps = fc.array(fc.constantFrom(...arrivals), { minLength: 1, maxLength: 5 });
  const property = fc.asyncProperty(steps, fc.nat(30), async (toggled, lateMin) => {
    for (const arrival of toggled) {
      const wasApproved = approved.delete(arrival);
      if (!wasApproved) approved.add(arrival);
      await ok(wasApproved ? day.reverse(arrival) : day.approve(arrival));
    }
    const startAt = at('07:00') + lateMin * 60_000;
    await day.correct({ startAt, endAt: (endAt += 1) });

    const flights = [...approved].map(({ id, flight }) => ({ id, ...flight }));
    const ranks = rankCategory({ startAt, pauses: [], pointsLadder: [10, 5, 2] }, flights);
    assert.deepEqual((await day.results()).items.map(placeOf), ranks.map(placeOf));
    for (const view of [await day.cards('decided'), await allPages(day.fancier, '/me/arrivals')]) {
      const placed = view.filter(({ position }) => position !== null);
      assert.deepEqual(new Map(placed.map(placeOf)), new Map(ranks.map(placeOf)));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
