import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, LOFT, ok, refused } from './support/api.js';
import { flagNames, newPhone, northOf, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const ids = (items) => items.map(({ id }) => id);

const awaitingPhoto = async () => {
  const day = await raceDay(server);
  const capture = day.phone.clock(await day.enter(), at('08:20'));
  await day.setTime('08:20');
  await ok(day.phone.sendRecord(capture));
  return { ...day, capture };
};

test('every arrival waits for an admin, fastest first, with counts', async () => {
  const day = await raceDay(server);
  const noFlight = await day.arrive(await day.enter(), '06:50');
  const placed = await day.place(await day.enter(), '08:10');
  const slow = await day.arrive(await day.enter(), '08:20');
  const far = await day.rival(120_000);
  const fast = await day.arrive(far.entry, '08:21', { from: far.phone });

  const queue = await ok(day.admin.get(`/races/${day.race.id}/review`));
  assert.deepEqual(ids(queue.items), ids([fast, slow, noFlight]));
  assert.deepEqual(queue.counts, { waiting: 3, flagged: 1, decided: 1 });
  assert.deepEqual(
    queue.items.map((card) => card.positionIfApproved),
    [1, 2, null],
  );
  assert.deepEqual(ids(await day.cards('flagged')), [noFlight.id]);
  assert.deepEqual(ids(await day.cards('decided')), [placed.id]);
  assert.deepEqual(ids((await day.results()).items), [placed.id]);
});

test('a card shows who, where, when and on what', async () => {
  const day = await raceDay(server);
  const position = northOf(LOFT, 35);
  const arrival = await day.arrive(await day.enter(), '08:20', { position });
  const { version, ...card } = await day.card(arrival);
  assert.deepEqual(card, {
    ...arrival,
    ...{ ownerName: 'Sample Fancier', loftName: 'Sample Loft', loft: LOFT, metresFromLoft: 35 },
    fix: { ...position, accuracyM: 8, ageMs: 500, mocked: false },
    ...{ deviceTime: at('08:20'), offsetMs: 0, platform: 'android', deviceModel: 'Sample phone' },
    ...{ categoryColour: '#FFCC00', positionIfApproved: 1, needsConfirmation: false },
    ...{ decision: null, otherAttempts: [], attemptCount: 1, samePhoto: [] },
    ...{ userId: day.fancier.id, seal: null, sealed: false, positionIfTimedAtReceipt: 1 },
  });
});

test("an entry's own approved attempt does not count ahead of its other one", async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.place(entry, '08:20');
  assert.equal((await day.card(await day.arrive(entry, '08:25'))).positionIfApproved, 1);
});

test('rejection and reversal need a reason, which the owner is told', async () => {
  const day = await raceDay(server);
  const { cursor } = await ok(day.fancier.get('/me/decisions'));
  const arrival = await day.arrive(await day.enter(), '08:20');
  assert.ok((await refused(day.reject(arrival, { reason: ' ' }), 400)).fields.reason);
  const rejected = await ok(day.reject(arrival));
  const [mine] = (await ok(day.fancier.get('/me/arrivals'))).items;
  assert.deepEqual([mine.status, mine.rejectReason], ['rejected', 'The ring cannot be read']);

  assert.ok((await refused(day.reverse(rejected, { reason: null }), 400)).fields.reason);
  const waiting = await ok(day.reverse(rejected));
  assert.deepEqual(
    [waiting.status, waiting.rejectReason, waiting.decision],
    ['uploaded', null, null],
  );
  await ok(day.approve(waiting));
  const { items } = await ok(day.fancier.get(`/me/decisions?after=${cursor}`));
  assert.deepEqual(
    items.map(({ title, body }) => `${title}: ${body}`),
    [
      `${arrival.ring} rejected: The ring cannot be read`,
      `${arrival.ring} is back in review: Decided by mistake`,
      `${arrival.ring} approved: 1250.000 m/min`,
    ],
  );
});

test('a decision is changed only by reversing it', async () => {
  const day = await raceDay(server);
  const waiting = await day.arrive(await day.enter(), '08:20');
  await refused(day.reverse(waiting), 409);
  const approved = await ok(day.approve(waiting));
  await refused(day.approve(approved), 409);
  await refused(day.reject(approved), 409);
  await ok(day.reverse(approved));
  assert.equal((await day.results()).total, 0);
  await refused(day.approve(await ok(day.reject(waiting))), 409);
});

test('"photo missing" stays until an admin confirms with the photo there', async () => {
  const day = await awaitingPhoto();
  assert.ok((await refused(day.approve(day.capture), 409)).fields.withoutPhoto);
  const approved = await ok(day.approve(day.capture, { withoutPhoto: true }));
  assert.deepEqual([flagNames(approved), await day.cards()], [['photo missing'], []]);

  await ok(day.phone.sendPhoto(day.capture));
  const [returned] = await day.cards();
  assert.deepEqual([returned.needsConfirmation, returned.position], [true, 1]);
  const { items, undecided } = await day.results();
  assert.deepEqual([flagNames(items[0]), undecided], [['photo missing'], 1]);

  await ok(day.approve(returned));
  assert.deepEqual([(await day.results()).items[0].flags, await day.cards()], [[], []]);
});

test('a photo that comes while the admin looks at the card must be seen first', async () => {
  const day = await awaitingPhoto();
  const seen = await day.card(day.capture);
  await ok(day.phone.sendPhoto(day.capture));
  const { current } = await refused(day.approve(seen, { withoutPhoto: true }), 409);
  assert.deepEqual((await ok(day.approve(current))).flags, []);
});

test('an approved arrival that gains a flag keeps its place and returns to the queue', async () => {
  const day = await raceDay(server);
  const [first, second] = [await day.enter(), await day.enter()];
  await day.place(first, '08:20');
  const inPause = await day.place(second, '08:35');
  await day.place(await day.enter(), '08:50');
  await day.correct({ pauses: [{ from: at('08:30'), to: at('08:40') }] });

  const [returned, ...others] = await day.cards();
  assert.deepEqual([returned.id, returned.position, others], [inPause.id, 2, []]);
  assert.deepEqual(flagNames(await ok(day.approve(returned))), ['during pause']);
  assert.deepEqual(await day.cards(), []);
});

test('an approved arrival left with no flight time leaves the results, to be reversed', async () => {
  const day = await raceDay(server);
  await day.place(await day.enter(), '08:20');
  await day.correct({ startAt: at('08:20') });
  const [returned] = await day.cards();
  assert.deepEqual([returned.position, (await day.results()).total], [null, 0]);
  await refused(day.approve(returned), 409);
  await ok(day.reverse(returned));
});

test('the result says so when an admin approved their own bird', async () => {
  const day = await raceDay(server);
  await day.place(await day.enter(day.admin), '08:20', { from: await newPhone(day.admin) });
  assert.equal((await day.results()).items[0].selfApproved, true);
});

test('decisions, pauses and corrections go in a log that is only added to', async () => {
  const day = await raceDay(server);
  const approved = await day.place(await day.enter(), '08:20');
  await day.control('pause', '08:30');
  await day.control('resume', '08:40');
  await ok(day.reject(await ok(day.reverse(approved))));
  await day.correct({ startAt: at('07:05') });
  await day.control('close', '09:00');

  const log = (query = '') => ok(day.admin.get(`/races/${day.race.id}/log${query}`));
  const { items } = await log();
  assert.equal(
    items.map(({ action }) => action).join(' '),
    'closed corrected rejected reversed resumed paused approved published',
  );
  assert.deepEqual([items[1].reason, items[1].detail.after.startAt], ['Late release', at('07:05')]);
  const { id, ...reversal } = items[3];
  assert.deepEqual(reversal, {
    ...{ at: at('08:40'), byName: 'Sample Admin', action: 'reversed', ring: approved.ring },
    ...{ reason: 'Decided by mistake', detail: null, categoryName: 'Old birds', ownBird: false },
  });
  assert.equal((await log(`?arrivalId=${approved.id}`)).total, 3);

  const { db } = server.context;
  const edit = (trx) => trx.updateTable('log').set({ reason: 'Other' }).execute();
  await assert.rejects(db.write(edit), /only added to/);
  await assert.rejects(
    db.write((trx) => trx.deleteFrom('log').execute()),
    /only added to/,
  );
});
