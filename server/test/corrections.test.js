import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { at, LIBERATION, LOFT, ok, refused } from './support/api.js';
import { flagNames, newPhone, northOf } from './support/arrivals.js';
import { auditedDay, raceNotices, rowsOf } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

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

test("later corrections do not hide one to an admin's own loft, and those who left hear of none", async (t) => {
  const day = await begin(t);
  await day.enter();
  await day.enter(day.admin);
  await day.setTime('08:00');
  await ok(day.fancier.delete(`/clubs/${day.club.id}/membership`));
  await ok(day.fix.loft(day.admin, northOf(LOFT, 40)));
  for (let ms = 1; ms <= 51; ms += 1) await day.correct({ endAt: at('18:00') + ms });
  const { corrections, correctionCount } = await ok(day.admin.get(day.path));
  assert.deepEqual(
    [corrections[0].action, corrections.length, correctionCount],
    ['loft corrected', 51, 52],
  );
  assert.deepEqual(await raceNotices(day.fancier), []);
});
