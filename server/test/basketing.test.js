import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules';
import * as api from './support/api.js';
import { flagNames, northOf } from './support/arrivals.js';
import { auditedDay, corrector } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

const { addBird, at, enrol, LOFT, ok, refused } = api;

const listOf = async ({ admin, path }, query = '') => ok(admin.get(`${path}/basketing${query}`));
const loftsOf = ({ admin, path }) => ok(admin.get(`${path}/lofts`));
const flagsNow = async (day, { id }) =>
  flagNames(await ok(day.admin.get(`/arrivals/${id}/review`)));
const movePin = (user, loft) =>
  ok(user.put('/me', { displayName: 'Sample', loftName: 'Sample', loft }));

test('the list has each entered bird once, and finds a ring by a few digits', async (t) => {
  const day = await begin(t, { categories: [{}, { name: 'Young birds' }] });
  const bird = await addBird(day.fancier, { ring: 'GB-09-J-31666' });
  const categories = [];
  for (const { id, name } of day.race.categories) {
    categories.push({
      id,
      name,
      entryId: (await ok(enrol(day.fancier, day.race, [bird], { id }))).items[0].id,
    });
  }
  const [rival, outlying] = [await day.rival(), await day.rival(300_000)];
  const row = await ok(day.fix.basket({ birdId: bird.id }, ' 4711 '));
  assert.deepEqual(row, {
    ...{ birdId: bird.id, ring: bird.ring, colour: 'Blue bar', categories, enteredAt: at('06:00') },
    ...{
      userId: day.fancier.id,
      ownerName: 'Sample Fancier',
      loftName: 'Sample Loft',
      distanceM: 100_000,
    },
    ...{ basketed: true, sealed: true, ringEnteredTwice: false, movedM: null },
  });
  assert.deepEqual((await listOf(day, '?search=j 316')).items, [row]);
  assert.deepEqual(
    [(await listOf(day)).total, (await listOf(day, `?userId=${rival.id}`)).total],
    [3, 1],
  );
  const { items, counts } = await loftsOf(day);
  assert.deepEqual(counts, { birds: 3, basketed: 1, sealed: 1 });
  assert.deepEqual(
    items.filter((it) => it.outlying).map(({ userId }) => userId),
    [outlying.id],
  );
  assert.ok((await refused(day.fix.basket(rival.entry, 'x'.repeat(21)), 400)).fields.seal);
  await refused(day.fix.basket({ birdId: (await addBird(rival)).id }), 404);
});

test('a result says whether its birds were basketed, and sealed', async (t) => {
  const day = await begin(t);
  const [first, second] = [await day.enter(), await day.enter()];
  const states = [(await day.read()).basketing];
  for (const step of [
    () => day.fix.basket(first, '4711'),
    () => day.admin.put(`${day.path}/lofts/${day.fancier.id}/basketing`),
    () => day.admin.put(`${day.path}/basketing/${first.birdId}`),
    () => day.fix.unbasket(second),
    () => day.fix.unbasket(first),
  ]) {
    await ok(step());
    states.push((await day.read()).basketing);
  }
  assert.deepEqual(states, [null, 'sealed', 'basketed', 'basketed', 'sealed', null]);
});

test('entries close and reopen ahead of the start, and a basketed bird stays in', async (t) => {
  const day = await begin(t);
  const [basketed, loose] = [await day.enter(), await day.enter()];
  await ok(day.fix.basket(basketed));
  await ok(day.admin.post(`${day.path}/entries-closure`));
  await refused(enrol(day.fancier, day.race, [await addBird(day.fancier)]), 409);
  await refused(day.fancier.delete(`/entries/${loose.id}`), 409);
  await ok(day.admin.delete(`${day.path}/entries-closure`));
  const { items } = await ok(day.admin.get(`${day.path}/log`));
  assert.deepEqual(
    items.map(({ action }) => action),
    ['entries reopened', 'entries closed', 'basketed', 'published'],
  );

  assert.match(
    (await refused(day.fancier.delete(`/entries/${basketed.id}`), 409)).message,
    /basketed/,
  );
  await ok(day.fancier.delete(`/clubs/${day.club.id}/membership`));
  assert.deepEqual(
    (await listOf(day)).items.map(({ ring }) => ring),
    [basketed.ring],
  );
});

test('once any bird is basketed, one that was not is flagged, even after approval', async (t) => {
  const day = await begin(t);
  const [home, other] = [await day.enter(), await day.rival()];
  const placed = await day.place(home, '10:25');
  assert.deepEqual(flagNames(placed), []);
  await ok(day.fix.basket(other.entry));
  assert.deepEqual((await day.cards()).map(flagNames), [['not basketed']]);
  await ok(day.fix.unbasket(other.entry));
  assert.deepEqual(await flagsNow(day, placed), []);
});

test('a seal changed after the start is flagged, and the same one sent again is not', async (t) => {
  const day = await begin(t);
  const entry = await day.enter();
  await ok(day.fix.basket(entry, '4711'));
  const arrival = await day.arrive(entry, '08:20');
  await ok(day.fix.basket(entry, '4711'));
  assert.deepEqual(await flagsNow(day, arrival), []);
  await ok(day.fix.basket(entry, '4712'));
  assert.deepEqual(await flagsNow(day, arrival), ['basketed late']);
});

test('an owner who baskets their own bird, or guesses at its seal, is flagged', async (t) => {
  const day = await begin(t);
  const entry = await day.enter();
  await ok(
    day.admin.put(`/clubs/${day.club.id}/members/${day.fancier.id}/role`, { role: 'admin' }),
  );
  await ok(day.fix.basket(entry, '4711'));
  await ok(corrector({ ...day, admin: day.fancier }).basket(entry, '4711'));
  assert.deepEqual(flagNames(await day.arrive(entry, '08:20')), ['own basketing']);
});

test('a card shows the seal only once the photo has come', async (t) => {
  const day = await begin(t);
  const entry = await day.enter();
  await ok(day.fix.basket(entry, '4711'));
  await day.setTime('08:20');
  const capture = day.phone.clock(entry, at('08:20'));
  const seals = [];
  for (const send of [day.phone.sendRecord, day.phone.sendPhoto]) {
    const { seal, sealed } = await day.card(await ok(send(capture)));
    seals.push([seal, sealed]);
  }
  assert.deepEqual(seals, [
    [null, true],
    ['4711', true],
  ]);
});

test('one owner cannot enter a ring twice by renaming a bird', async (t) => {
  const day = await begin(t, { categories: [{}, { name: 'Young birds' }] });
  const bird = await addBird(day.fancier, { ring: 'GB-09-J-31666' });
  await ok(enrol(day.fancier, day.race, [bird]));
  await ok(day.fancier.put(`/birds/${bird.id}`, { ...bird, ring: 'GB-09-J-1' }));
  const twin = await addBird(day.fancier, { ring: 'GB09J31666' });
  assert.match(
    (await refused(enrol(day.fancier, day.race, [twin]), 409)).message,
    /another of your birds/,
  );
  const renamed = enrol(day.fancier, day.race, [bird], day.race.categories[1]);
  assert.match((await refused(renamed, 409)).message, /in this race as GB-09-J-31666/);
});

test("a rival's ring is flagged for both, on the list too, until it is withdrawn", async (t) => {
  const day = await begin(t);
  const [entry, rival] = [await day.enter(), await day.rival()];
  const copy = await addBird(rival, { ring: entry.ring.replaceAll('-', '') });
  const [copied] = (await ok(enrol(rival, day.race, [copy]))).items;
  assert.equal((await listOf(day)).items.filter((it) => it.ringEnteredTwice).length, 2);
  assert.deepEqual(
    (await loftsOf(day)).items.map((it) => it.ringsEnteredTwice),
    [1, 1],
  );
  const arrival = await day.arrive(entry, '08:20');
  assert.deepEqual(flagNames(arrival), ['ring entered twice']);
  await day.setTime('06:00');
  await ok(rival.delete(`/entries/${copied.id}`));
  assert.deepEqual(await flagsNow(day, arrival), []);
});

test('a pin that has moved since the last race is flagged until an admin confirms it', async (t) => {
  const day = await begin(t);
  const raceAt = (times) => api.openRace(day.admin, day.club, times);
  server.set({ fixedTime: at('06:00') - 7 * DAY });
  await api.enterBird(
    day.fancier,
    await raceAt({ startAt: at('07:00') - 7 * DAY, endAt: at('18:00') - 7 * DAY }),
  );
  await movePin(day.fancier, northOf(LOFT, 18_000));
  // Entering a race in between, and withdrawing, does not launder it.
  await day.setTime('06:00');
  const decoy = await api.enterBird(day.fancier, await raceAt({ startAt: at('06:30') }));
  const entry = await day.enter();
  await ok(day.fancier.delete(`/entries/${decoy.id}`));

  assert.deepEqual(
    [(await listOf(day)).items[0].movedM, (await loftsOf(day)).items[0].movedM],
    [18_000, 18_000],
  );
  const arrival = await day.arrive(entry, '08:40');
  assert.deepEqual(flagNames(arrival), ['loft moved']);
  await ok(day.admin.post(`${day.path}/lofts/${day.fancier.id}/confirmation`));
  assert.deepEqual(
    [await flagsNow(day, arrival), (await loftsOf(day)).items[0].movedM],
    [[], null],
  );
});

test('a photo taken short of the pin is flagged', async (t) => {
  const day = await begin(t);
  await movePin(day.fancier, northOf(LOFT, 195));
  const [short, near] = [await day.enter(), await day.enter()];
  assert.deepEqual(flagNames(await day.arrive(short, '08:20', { position: LOFT })), [
    'short of the loft',
  ]);
  assert.deepEqual(
    flagNames(await day.arrive(near, '08:21', { position: northOf(LOFT, 150) })),
    [],
  );
});

for (const [reportWithinMin, sentAt, flags] of [
  [10, '08:35', ['late upload']],
  [10, '10:10', ['late upload']],
  [undefined, '10:10', []],
]) {
  test(`with ${reportWithinMin ?? 120} min to report, a shot held online until ${sentAt}`, async (t) => {
    const day = await begin(t, { reportWithinMin });
    const entry = await day.enter();
    await day.setTime('08:21');
    await ok(day.fancier.get('/me'));
    assert.deepEqual(flagNames(await day.arrive(entry, '08:20', { sentAt })), flags);
  });
}

test('members see it when an admin confirms their own moved pin', async (t) => {
  const day = await begin(t);
  await day.enter(day.admin);
  await movePin(day.admin, northOf(LOFT, 18_000));
  await day.enter(day.admin);
  await ok(day.admin.post(`${day.path}/lofts/${day.admin.id}/confirmation`));
  assert.deepEqual(
    (await day.read()).corrections.map((it) => [it.action, it.ownBird]),
    [['own loft confirmed', true]],
  );
});

test('a moved pin shows whichever of two races is entered first', async (t) => {
  const day = await begin(t);
  await movePin(day.fancier, northOf(LOFT, 18_000));
  await api.enterBird(
    day.fancier,
    await api.openRace(day.admin, day.club, { startAt: at('09:00') }),
  );
  await movePin(day.fancier, LOFT);
  await day.enter();
  assert.equal((await loftsOf(day)).items[0].movedM, 18_000);
});
