import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { at, ok, refused } from './support/api.js';
import { flagNames, newPhoto } from './support/arrivals.js';
import { auditedDay, rowsOf } from './support/corrections.js';
import { allCards, enterIn, press, TWO_CATEGORIES } from './support/presses.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

const wholePhoto = { wholePhoto: true };

const placedRings = async (day) => {
  const rings = [];
  for (const category of day.race.categories)
    rings.push((await day.results(category)).items.map(({ ring }) => ring));
  return rings;
};

const approveAll = async (day) => {
  for (const { id } of await day.cards()) await ok(day.approve({ id }));
};

test('an arrival credited to another bird keeps its time, and the first bird is no longer home', async (t) => {
  const day = await begin(t);
  const [named, flown, rival] = [await day.enter(), await day.enter(), await day.rival()];
  const arrival = await day.place(named, '08:20');
  const homeLater = await day.arrive(named, '08:40');
  assert.ok((await refused(day.fix.credit(arrival, rival.entry), 400)).fields.birdId);
  await refused(day.fix.credit(arrival, named), 409);

  const card = await ok(day.fix.credit(arrival, flown));
  assert.deepEqual(
    [card.ring, card.photoKey, card.needsConfirmation],
    [flown.ring, arrival.photoKey, true],
  );
  assert.match(card.flags[0].detail, new RegExp(named.ring));
  assert.deepEqual(rowsOf(await day.results()), [[flown.ring, 1250, 'other bird named']]);
  assert.deepEqual(flagNames(await ok(day.approve({ id: homeLater.id }))), []);

  assert.match(
    (await refused(day.fix.credit(arrival, named), 409)).message,
    /approved arrival already/,
  );
  await ok(day.reverse({ id: homeLater.id }));
  assert.deepEqual(flagNames(await ok(day.fix.credit(arrival, named))), []);
});

test('a credit clocks the other bird in each of its categories, and the first in none', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [single, double, young] = [
    await enterIn(day, 0),
    await enterIn(day, 0, 1),
    await enterIn(day, 1),
  ];
  const [arrival] = await press(day, single, '08:20');
  const standing = async () =>
    (await allCards(day)).map((it) => [it.ring, it.categoryName, it.status]).sort();

  await ok(day.fix.credit(arrival, double[0]));
  assert.deepEqual(await standing(), [
    [double[0].ring, 'Old birds', 'flagged'],
    [double[0].ring, 'Young birds', 'flagged'],
  ]);
  await ok(day.fix.credit(arrival, young[0]));
  assert.deepEqual(await standing(), [
    [double[0].ring, 'Old birds', 'rejected'],
    [young[0].ring, 'Young birds', 'flagged'],
  ]);
});

test('a fancier who reports the wrong bird sends it back to review, a few times at most', async (t) => {
  const day = await begin(t);
  const [named, flown] = [await day.enter(), await day.enter()];
  const arrival = await day.place(named, '08:20');
  const report = ({ birdId }) => day.fancier.post(`/arrivals/${arrival.id}/wrong-bird`, { birdId });
  assert.deepEqual(await ok(report(flown)), await ok(report(flown)));
  const [card] = await day.cards();
  assert.deepEqual(
    [card.claimedBird, flagNames(card)],
    [{ birdId: flown.birdId, ring: flown.ring }, ['wrong bird reported']],
  );
  for (const bird of [named, flown, named, flown]) await ok(report(bird));
  await refused(report(named), 409);
  const credited = await ok(day.fix.credit(arrival, flown));
  assert.deepEqual([credited.claimedBird, flagNames(credited)], [null, ['other bird named']]);
});

test('one decision covers a photo in every category, and the log names each', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [first, second] = await press(day, await enterIn(day, 0, 1), '08:20');
  const statuses = async () => (await allCards(day)).map(({ status }) => status);
  await ok(day.approve(first, wholePhoto));
  assert.deepEqual(await statuses(), ['approved', 'approved']);
  await ok(day.reverse(second, wholePhoto));
  await ok(day.reject(second, wholePhoto));
  assert.deepEqual(await statuses(), ['rejected', 'rejected']);
  const { items } = await ok(day.admin.get(`${day.path}/log?limit=2`));
  assert.deepEqual(
    items.map(({ categoryName }) => categoryName),
    ['Old birds', 'Young birds'],
  );
});

test('a photo rejected in one category sends its approval in the other back to the queue', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [first, second] = await press(day, await enterIn(day, 0, 1), '08:20');
  await ok(day.approve(first));
  await ok(day.reject(second, { reason: 'Wrong bird', ...wholePhoto }));
  const [card] = await day.cards();
  assert.deepEqual(card.samePhoto, [
    { id: second.id, categoryName: 'Young birds', status: 'rejected', rejectReason: 'Wrong bird' },
  ]);
  assert.equal((await day.results()).provisional, true);
});

test('an approval does not reach a category where the photo has a flag that was not seen', async (t) => {
  const day = await begin(t, { categories: [{}, { name: 'Late', startOffsetMin: 70 }] });
  const [first, second] = await press(day, await enterIn(day, 0, 1), '08:20');
  await ok(day.approve(first, { wholePhoto: true }));
  assert.deepEqual(
    (await day.cards()).map((it) => [it.id, ...flagNames(it)]),
    [[second.id, 'implausible speed']],
  );
});

test('crediting back undoes a credit in every category', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [double, single] = [await enterIn(day, 0, 1), await enterIn(day, 0)];
  const [arrival] = await press(day, double, '08:20');
  for (const [bird, categories] of [
    [single, 1],
    [double, 2],
    [single, 1],
    [double, 2],
  ]) {
    await ok(day.fix.credit(arrival, bird[0]));
    await approveAll(day);
    assert.deepEqual((await placedRings(day)).flat(), Array(categories).fill(bird[0].ring));
  }
});

test('a credit sends what was rejected, or approved as another bird, back to review', async (t) => {
  const day = await begin(t);
  const [named, second, third] = [await day.enter(), await day.enter(), await day.enter()];
  const arrival = await ok(day.reject(await day.arrive(named, '08:20'), { reason: 'Wrong bird' }));
  assert.equal((await ok(day.fix.credit(arrival, second))).status, 'flagged');
  await approveAll(day);
  const stale = { birdId: third.birdId, seenBirdId: named.birdId, reason: 'From an old screen' };
  await refused(day.admin.post(`/arrivals/${arrival.id}/credit`, stale), 409);
  assert.equal((await ok(day.fix.credit(arrival, third))).needsConfirmation, true);
});

test('a record of the same press that comes after a credit is flagged', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [named, flown, photo] = [await enterIn(day, 0, 1), await enterIn(day, 0, 1), newPhoto()];
  await ok(day.fix.credit(await day.arrive(named[0], '08:20', { photo }), flown[0]));
  const late = await ok(day.phone.sendRecord(day.phone.clock(named[1], at('08:20'), { photo })));
  assert.deepEqual(flagNames(late), ['credited away']);
});

test('rejecting a time that was entered twice leaves the first in every category', async (t) => {
  const day = await begin(t, TWO_CATEGORIES);
  const [entries, other, id] = [await enterIn(day, 0, 1), await enterIn(day, 0, 1), randomUUID()];
  await day.setTime('09:00');
  await ok(day.fix.byHand(entries[0], '08:20', id));
  await ok(day.fix.byHand(entries[1], '08:20'));
  await ok(day.approve({ id }, wholePhoto));
  await ok(day.reject(await ok(day.fix.byHand(entries[0], '08:20')), wholePhoto));
  assert.deepEqual(await placedRings(day), [[entries[0].ring], [entries[0].ring]]);

  await ok(day.fix.credit({ id }, other[0]));
  assert.equal((await ok(day.fix.byHand(entries[0], '08:20', id))).ring, other[0].ring);
});

test('a wrong bird reported while the race is called off is flagged once it reopens', async (t) => {
  const day = await begin(t);
  const [named, { birdId }] = [await day.enter(), await day.enter()];
  const arrival = await day.place(named, '08:20');
  await ok(day.fix.cancel());
  await ok(day.fancier.post(`/arrivals/${arrival.id}/wrong-bird`, { birdId }));
  await ok(day.fix.reopen());
  assert.deepEqual((await day.cards()).map(flagNames), [['wrong bird reported']]);
});
