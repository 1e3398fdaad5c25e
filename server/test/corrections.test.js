import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addBird, at, enrol, LIBERATION, LOFT, ok, refused } from './support/api.js';
import { flagNames, newPhone, newPhoto, northOf } from './support/arrivals.js';
import { auditedDay, raceNotices, rowsOf } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

const TWO_CATEGORIES = { categories: [{}, { name: 'Young birds' }] };

/** One bird's entries in these categories. */
const enterIn = async ({ fancier, race }, ...places) => {
  const bird = await addBird(fancier);
  const entries = [];
  for (const place of places)
    entries.push(...(await ok(enrol(fancier, race, [bird], race.categories[place]))).items);
  return entries;
};

const press = async (day, entries, time) => {
  const photo = newPhoto();
  const arrivals = [];
  for (const entry of entries) arrivals.push(await day.arrive(entry, time, { photo }));
  return arrivals;
};

const allCards = async (day) => [...(await day.cards()), ...(await day.cards('decided'))];

test('distances follow the liberation point, and a preview saves nothing', async (t) => {
  const day = await begin(t);
  const [entry, far] = [await day.enter(), await day.rival(130_000)];
  await day.place(entry, '08:20');
  await day.place(far.entry, '08:43', { from: far.phone });
  const [moved, before] = [northOf(LIBERATION, -10_000), await day.results()];
  assert.deepEqual((await ok(day.preview.liberation(moved))).changes, [
    ...[
      [entry, 2, 1250, 1, 1375],
      [far.entry, 1, 1262.136, 2, 1359.223],
    ].map(([{ ring }, was, from, position, velocityMpm]) => ({
      ...{ categoryName: 'Old birds', ring, ownerName: 'Sample Fancier' },
      ...{ before: { position: was, velocityMpm: from }, after: { position, velocityMpm } },
    })),
  ]);
  assert.deepEqual([await day.results(), await raceNotices(day.fancier)], [before, []]);

  const [{ action, detail, ownBird }] = (await ok(day.fix.liberation(moved))).corrections;
  assert.deepEqual([action, detail.movedM, ownBird], ['liberation moved', 10_000, false]);
  assert.deepEqual(rowsOf(await day.results()), [
    [entry.ring, 1375],
    [far.entry.ring, 1359.223],
  ]);
  assert.equal((await raceNotices(far)).length, 1);
  await refused(day.fix.liberation(moved), 409);
  await refused(day.preview.liberation(moved), 409);
});

test('a corrected pin gives the true velocity, and members see no position', async (t) => {
  const day = await begin(t);
  const [owner, bystander] = [await day.rival(105_000), await day.rival()];
  await day.place(owner.entry, '08:22', { from: owner.phone, position: LOFT });
  assert.deepEqual(rowsOf(await day.results()), [[owner.entry.ring, 1280.488, 'far from loft']]);
  await ok(day.fix.loft(owner, LOFT));
  assert.deepEqual(rowsOf(await day.results()), [[owner.entry.ring, 1219.512]]);
  assert.deepEqual((await day.read()).corrections[0].detail, {
    ownerName: 'Sample Fancier',
    before: { distanceM: 105_000 },
    after: { distanceM: 100_000 },
  });
  assert.deepEqual([(await raceNotices(owner)).length, await raceNotices(bystander)], [1, []]);
  await refused(day.fix.loft(owner, LOFT), 409);
  await refused(day.fix.loft(day.admin, LOFT), 404);
});

test('a pin corrected before the start stands for birds entered later', async (t) => {
  const day = await begin(t);
  const owner = await day.rival(105_000);
  await ok(day.fix.loft(owner, LOFT));
  assert.equal((await day.enter(owner)).distanceM, 100_000);
});

test("a correction that touches the admin's own bird says so", async (t) => {
  const day = await begin(t);
  await day.enter();
  await day.enter(day.admin);
  await ok(day.fix.loft(day.fancier, northOf(LOFT, 100)));
  await ok(day.fix.loft(day.admin, northOf(LOFT, 100)));
  await day.correct({ startAt: at('07:05') });
  assert.deepEqual(
    (await day.read()).corrections.map(({ ownBird }) => ownBird),
    [false, true, true],
  );
});

test('a time entered by hand waits for review, needs no photo, and is marked for good', async (t) => {
  const day = await begin(t);
  const [entry, other, id] = [await day.enter(), await day.enter(), randomUUID()];
  await day.place(other, '08:30');
  assert.ok((await refused(day.fix.byHand(entry, '08:31'), 400)).fields.ntpTime);
  const { changes } = await ok(day.preview.byHand(entry, '08:20', id));
  assert.deepEqual(
    changes.map(({ ring, before, after }) => [ring, before?.position, after.position]),
    [
      [entry.ring, undefined, 1],
      [other.ring, 1, 2],
    ],
  );

  const arrival = await ok(day.fix.byHand(entry, '08:20', id));
  assert.deepEqual(
    [arrival.status, arrival.byHand, arrival.position],
    ['flagged', { witness: 'Sample Witness' }, null],
  );
  assert.deepEqual(await ok(day.fix.byHand(entry, '08:20', id)), arrival);
  await refused(day.fix.byHand(entry, '08:19', id), 409);
  await ok(day.approve(arrival));
  assert.deepEqual(rowsOf(await day.results())[0], [entry.ring, 1250, 'entered by hand']);
  assert.equal((await day.read()).correctionCount, 1);
  assert.deepEqual(
    flagNames(
      await day.arrive(entry, '08:21', { sentAt: '08:40', from: await newPhone(day.fancier) }),
    ),
    ['second arrival'],
  );
});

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
  const wholePhoto = { wholePhoto: true };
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
  await ok(day.reject(second, { reason: 'Wrong bird' }));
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

test("the owner and the next admin see a reversal's reason until it is decided again", async (t) => {
  const day = await begin(t);
  const card = await ok(day.reverse(await day.place(await day.enter(), '08:20')));
  const [mine] = (await ok(day.fancier.get('/me/arrivals'))).items;
  assert.deepEqual([card.reversal, mine.reversal], Array(2).fill({ reason: 'Decided by mistake' }));
  assert.equal((await ok(day.approve(card))).reversal, null);
});

test('any order of the same facts gives the same result', async (t) => {
  const resultAfter = async (order) => {
    const day = await begin(t);
    const [a, b, c, d] = [
      await day.enter(),
      await day.enter(),
      await day.enter(),
      await day.enter(),
    ];
    const far = await day.rival(105_000);
    const misnamed = await day.arrive(a, '08:20');
    const send = (phone, capture) => async () => ok(day.approve(await phone.send(capture)));
    await day.setTime('10:00');
    const facts = [
      () => ok(day.approve({ id: misnamed.id })),
      () => ok(day.fix.credit(misnamed, b)),
      send(day.phone, day.phone.clock(c, at('08:35'))),
      send(far.phone, far.phone.clock(far.entry, at('08:22'), { position: LOFT })),
      async () => ok(day.approve(await ok(day.fix.byHand(d, '08:50')))),
      () => ok(day.fix.loft(far, LOFT)),
      () => ok(day.fix.liberation(northOf(LIBERATION, -10_000))),
      () => day.correct({ startAt: at('07:05'), nights: [{ from: at('08:30'), to: at('08:40') }] }),
      () => ok(day.fix.basket(b, '4711')),
    ];
    for (const index of order) await facts[index]();
    const rings = [a, b, c, d, far.entry].map(({ ring }) => ring);
    return rowsOf(await day.results()).map(([ring, ...rest]) => [rings.indexOf(ring), ...rest]);
  };
  const steps = [0, 1, 2, 3, 4, 5, 6, 7, 8];
  const expected = [
    [1, 1466.667, 'other bird named', 'basketed late'],
    [4, 1428.571, 'not basketed'],
    [2, 1294.118, 'in the dark', 'not basketed'],
    [3, 1157.895, 'entered by hand', 'not basketed'],
  ];
  const property = fc.asyncProperty(
    fc.shuffledSubarray(steps, { minLength: steps.length }),
    async (order) => assert.deepEqual(await resultAfter(order), expected),
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});
