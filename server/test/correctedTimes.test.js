import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '#rules';
import { recordClockStep } from '../src/features/races/clockSteps.js';
import { addBird, at, enrol, ok, refused } from './support/api.js';
import { flagNames } from './support/arrivals.js';
import { auditedDay, raceNotices, rowsOf } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

const nights = [{ from: at('19:00'), to: at('06:00') + DAY }];
const TOMORROW = { startAt: at('07:00') + DAY, endAt: at('18:00') + DAY };

const placeAt = async (day, { entry, phone }, time) => {
  server.set({ fixedTime: time });
  return ok(day.approve(await phone.send(phone.clock(entry, time))));
};

test('a night set ahead crowns the bird that flew on after it', async (t) => {
  const day = await begin(t, { endAt: TOMORROW.endAt, nights });
  const [near, far, dark] = [
    await day.rival(800_000),
    await day.rival(1e6),
    await day.rival(800_000),
  ];
  await placeAt(day, near, at('18:20'));
  await placeAt(day, dark, at('22:40'));
  await placeAt(day, far, at('07:30') + DAY);
  const results = await day.results();
  assert.deepEqual(rowsOf(results), [
    [far.entry.ring, 1234.568],
    [near.entry.ring, 1176.471],
    [dark.entry.ring, 1111.111, 'in the dark'],
  ]);
  assert.equal(results.items[0].flight.nightMs, 660 * MINUTE);

  const pauses = [{ from: at('18:30'), to: at('20:00') }];
  assert.deepEqual((await day.correct({ pauses })).nights, nights);
  assert.equal((await day.results()).items[0].velocityMpm, 1282.051);
  assert.equal((await day.correct({ nights: [] })).nightsMissing, true);
  assert.deepEqual(rowsOf(await day.results()).at(-1), [far.entry.ring, 680.272]);
});

test('an edit that leaves the nights out changes none', async (t) => {
  const { admin, race, path } = await begin(t, {
    endAt: TOMORROW.endAt,
    nights,
    reportWithinMin: 15,
  });
  const edited = await ok(
    admin.put(path, { ...race, nights: undefined, reportWithinMin: undefined, name: 'Renamed' }),
  );
  assert.deepEqual(
    [edited.nights, edited.reportWithinMin, edited.nightsMissing, edited.corrections],
    [nights, 15, false, []],
  );
});

test('a race paused for fog and moved to tomorrow starts tomorrow', async (t) => {
  const day = await begin(t);
  const entry = await day.enter();
  const { pauses } = await day.control('pause', '07:05');
  const moved = await day.correct({ ...TOMORROW, pauses });
  assert.deepEqual([moved.status, moved.pauses, moved.enrolmentOpen], ['open', [], false]);
  assert.deepEqual(await raceNotices(day.fancier), ['Sample Race: the start has moved']);
  assert.equal((await ok(day.fancier.get('/me/clubs'))).items[0].nextRace.movedFrom, at('07:00'));

  await ok(day.admin.delete(`${day.path}/entries-closure`));
  await ok(enrol(day.fancier, day.race, [await addBird(day.fancier)]));
  await placeAt(day, { entry, phone: day.phone }, at('08:20') + DAY);
  assert.deepEqual(rowsOf(await day.results()), [[entry.ring, 1250]]);
});

test('an edit to tomorrow is logged, and its entrants are told', async (t) => {
  const day = await begin(t);
  await day.enter();
  const { corrections, movedFrom, enrolmentOpen } = await ok(
    day.admin.put(day.path, { ...day.race, ...TOMORROW }),
  );
  assert.deepEqual([movedFrom, enrolmentOpen], [at('07:00'), true]);
  assert.deepEqual(
    corrections.map(({ action, detail }) => [action, detail.after.startAt]),
    [['rescheduled', TOMORROW.startAt]],
  );
  assert.deepEqual(
    [await raceNotices(day.fancier), await raceNotices(day.admin)],
    [['Sample Race: the start has moved'], []],
  );
});

test('a correction with only a reason is refused', async (t) => {
  const day = await begin(t);
  assert.match((await refused(day.fix.times(), 409)).message, /times already/);
  assert.deepEqual((await day.read()).corrections, []);
});

test('a race that is called off never goes live, places nobody and frees its birds', async (t) => {
  const day = await begin(t);
  const [flown, spare] = [await day.enter(), await day.enter()];
  await day.place(flown, '08:20');
  const waiting = await day.arrive(spare, '08:21');
  assert.equal((await ok(day.fix.cancel())).status, 'cancelled');

  const { items, total, provisional } = await day.results();
  assert.deepEqual([items, total, provisional], [[], 0, false]);
  assert.equal((await ok(day.fancier.get(`/clubs/${day.club.id}/standings`))).total, 0);
  assert.equal(
    (await ok(day.fancier.get(`/birds/${flown.birdId}/history`))).items[0].position,
    null,
  );
  assert.deepEqual((await ok(day.fancier.get('/me/races'))).items, []);
  assert.equal((await ok(day.fancier.get('/me/clubs'))).items[0].nextRace, null);
  await ok(day.fancier.delete(`/birds/${spare.birdId}`));
  for (const change of [
    day.approve(waiting),
    day.fix.cancel(),
    day.admin.post(`${day.path}/pause`),
  ])
    await refused(change, 409);
  await day.setTime('19:00');
  assert.equal((await day.read()).status, 'cancelled');

  assert.equal((await ok(day.fix.reopen())).status, 'closed');
  assert.deepEqual(rowsOf(await day.results()), [[flown.ring, 1250]]);
  assert.deepEqual(await raceNotices(day.fancier), [
    'Sample Race: called off',
    'Sample Race: reopened',
  ]);
});

test('a final result needs a closed and decided race, and then nothing changes it', async (t) => {
  const day = await begin(t);
  const [first, late] = [await day.enter(), await day.enter()];
  const arrival = await day.arrive(first, '08:20');
  assert.match((await refused(day.fix.makeFinal(), 409)).message, /is live/);
  await day.setTime('19:00');
  assert.match((await refused(day.fix.makeFinal(), 409)).message, /1 still waiting/);
  await ok(day.approve(arrival));
  assert.equal((await ok(day.fix.makeFinal())).finalAt, at('19:00'));

  const { revision, ...settled } = await day.results();
  const faster = await day.arrive(late, '08:10', { sentAt: '19:05' });
  const results = await day.results();
  assert.deepEqual([results, settled.final], [{ ...settled, revision: results.revision }, true]);
  assert.deepEqual(
    (await day.cards()).map(({ id, afterFinal }) => [id, afterFinal]),
    [[faster.id, true]],
  );
  const { fix } = day;
  for (const change of [
    ...[
      day.approve(faster),
      day.reverse(arrival),
      fix.times({ startAt: at('07:05') }),
      fix.cancel(),
    ],
    ...[fix.liberation({ lat: 12, lng: 80 }), fix.loft(day.fancier, { lat: 13, lng: 80 })],
    ...[fix.byHand(late, '08:00'), fix.credit(arrival, late), fix.basket(first)],
  ]) {
    assert.match((await refused(change, 409)).message, /is final/);
  }

  await ok(fix.reopen());
  assert.equal((await ok(day.approve(faster))).position, 1);
});

test('reopening undoes one thing at a time, and a mistyped end can be put back', async (t) => {
  const day = await begin(t);
  await day.control('pause', '08:30');
  await day.control('close', '09:00');
  const { pauses } = await day.correct({
    endAt: at('08:00'),
    pauses: [{ from: at('08:30'), to: at('09:00') }],
  });
  await day.correct({ pauses });
  await ok(day.fix.makeFinal());
  const states = [await ok(day.fix.reopen()), await ok(day.fix.reopen())];
  assert.deepEqual(
    states.map((it) => [it.status, it.reopenable, it.corrections.at(-1).detail.undid]),
    [
      ['closed', 'closed', 'final'],
      ['paused', null, 'closed'],
    ],
  );
  await refused(day.fix.reopen(), 409);
});

test("a step of the server's clock flags the arrivals that it may touch, and clears the phone", async (t) => {
  const day = await begin(t);
  const [before, during, after] = [await day.enter(), await day.enter(), await day.enter()];
  await day.place(before, '08:00');
  const early = await day.arrive(during, '08:20', { sentAt: '08:18:30' });
  assert.deepEqual(flagNames(early), ['impossible time']);
  await ok(day.approve(early));

  await recordClockStep(server.context.db, {
    at: at('08:30'),
    byMs: 90 * SECOND,
    since: at('08:10'),
  });
  await day.place(after, '08:40');
  assert.deepEqual(
    rowsOf(await day.results()).map(([, , ...flags]) => flags),
    [[], ['server clock changed'], []],
  );
  assert.deepEqual(
    (await day.cards()).map(({ id }) => id),
    [early.id],
  );
});

test('only admins are told that the server has lost NTP', async (t) => {
  const day = await begin(t);
  server.set({ lostNtp: true });
  t.after(() => server.set({ lostNtp: false }));
  assert.ok((await ok(day.admin.get(day.path))).serverClock);
  assert.equal((await day.read()).serverClock, null);
});

test('a reopening sent twice undoes one thing, and opens no pause under a later one', async (t) => {
  const day = await begin(t);
  await day.enter(day.admin);
  await day.control('pause', '09:00');
  const { pauses } = await day.control('close', '10:00');
  await day.setTime('12:00');
  pauses.push({ from: at('11:00'), to: at('11:30') });
  await day.correct({ pauses });
  await ok(day.fix.makeFinal());
  const undoFinal = () =>
    day.admin.post(`${day.path}/reopening`, { reason: 'Too soon', undo: 'final' });
  assert.equal((await ok(undoFinal())).corrections.at(-1).ownBird, true);
  await refused(undoFinal(), 409);
  assert.deepEqual((await ok(day.fix.reopen())).pauses, pauses);
});

test('a race that is postponed past its nights says that it has none', async (t) => {
  const day = await begin(t, { endAt: TOMORROW.endAt, nights });
  const moved = await day.correct({ startAt: at('07:00') + 7 * DAY, endAt: at('18:00') + 8 * DAY });
  assert.deepEqual([moved.nights, moved.nightsMissing], [nights, true]);
});

test('a step of the clock after "Final" shows only once the result is reopened', async (t) => {
  const day = await begin(t);
  const { ring } = await day.place(await day.enter(), '08:20');
  await day.control('close', '09:00');
  await ok(day.fix.makeFinal());
  await recordClockStep(server.context.db, {
    at: at('09:30'),
    byMs: 90 * SECOND,
    since: at('07:00'),
  });
  assert.deepEqual(rowsOf(await day.results()), [[ring, 1250]]);
  await ok(day.fix.reopen());
  assert.deepEqual(rowsOf(await day.results()), [[ring, 1250, 'server clock changed']]);
});

test('a step of the clock reaches a race that had ended before it went wrong', async (t) => {
  const day = await begin(t);
  await day.arrive(await day.enter(), '17:50', { sentAt: '18:40' });
  await recordClockStep(server.context.db, {
    at: at('19:00'),
    byMs: 90 * SECOND,
    since: at('18:30'),
  });
  assert.deepEqual((await day.cards()).map(flagNames), [['server clock changed']]);
});
