import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '#rules';
import * as api from './support/api.js';
import { raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const { at, ok, refused } = api;
const server = await sharedServer();

const begin = async (raceChanges) => {
  const day = await raceDay(server, raceChanges);
  const path = `/races/${day.race.id}`;
  const raceAt = (time) => {
    day.setTime(time);
    return ok(day.fancier.get(path));
  };
  const edit = (changes) => day.admin.put(path, { ...day.race, version: null, ...changes });
  const tryCorrecting = (times) =>
    day.admin.put(`${path}/times`, { ...day.race, reason: 'Fog', ...times });
  return { ...day, path, raceAt, edit, tryCorrecting };
};

const fieldsOf = async (calling, status) => Object.keys((await refused(calling, status)).fields);

test('a race opens when published, and goes live and closes by the clock', async () => {
  const { raceAt } = await begin();
  const statuses = [];
  for (const time of ['06:59:59.999', '07:00', '18:00', '18:00:00.001']) {
    statuses.push((await raceAt(time)).status);
  }
  assert.deepEqual(statuses, ['open', 'live', 'live', 'closed']);
});

test('a draft takes typed coordinates and ladders, and only a draft can be deleted', async () => {
  const { admin, club, path } = await begin();
  const typed = { liberation: '(12.5, 80.25)', categories: [{ pointsLadder: '10 5, 2' }] };
  const draft = await ok(admin.post(`/clubs/${club.id}/races`, api.raceBody(typed)));
  assert.deepEqual(
    [draft.status, draft.liberation, draft.categories[0].pointsLadder],
    ['draft', { lat: 12.5, lng: 80.25 }, [10, 5, 2]],
  );
  await refused(api.enrol(admin, draft, [await api.addBird(admin)]), 409);
  server.set({ fixedTime: at('07:00') });
  assert.deepEqual(await fieldsOf(admin.post(`/races/${draft.id}/publish`), 409), ['startAt']);
  await ok(admin.delete(`/races/${draft.id}`));
  await refused(admin.get(`/races/${draft.id}`), 404);
  await refused(admin.delete(path), 409);
});

test('each control works only in the states that allow it', async () => {
  const { admin, path, control } = await begin();
  const barred = async (...actions) => {
    for (const action of actions) await refused(admin.post(`${path}/${action}`), 409);
  };
  await barred('publish', 'pause', 'resume', 'close');
  assert.equal((await control('pause', '08:30')).status, 'paused');
  await barred('pause');
  const resumed = await control('resume', '08:40');
  assert.deepEqual(
    [resumed.status, resumed.pausedMs, resumed.endAt],
    ['live', 600_000, at('18:00')],
  );
  await barred('resume');
  await control('pause', '09:00');
  const closed = await control('close', '09:05');
  assert.deepEqual(closed.pauses[1], { from: at('09:00'), to: at('09:05') });
  assert.deepEqual([closed.status, closed.endedWhilePaused], ['closed', false]);
  await barred('publish', 'pause', 'resume', 'close');
});

test('a race that ends while paused stays so until its times are corrected', async () => {
  const { admin, path, control, raceAt, correct } = await begin();
  await control('pause', '08:30');
  assert.equal((await raceAt('19:00')).endedWhilePaused, true);
  await refused(admin.post(`${path}/resume`), 409);
  await correct({ pauses: [{ from: at('08:30'), to: at('08:40') }], reason: 'Forgot to resume' });
  const race = await raceAt('19:01');
  assert.deepEqual([race.endedWhilePaused, race.pausedMs], [false, 600_000]);
  assert.deepEqual(
    race.corrections.map((it) => [it.at, it.byName, it.reason]),
    [[at('19:00'), 'Sample Admin', 'Forgot to resume']],
  );
});

test('a correction is refused if the times have changed since its admin saw them', async () => {
  const { race, control, correct, tryCorrecting } = await begin();
  const seen = { startAt: race.startAt, endAt: race.endAt, pauses: [] };
  const { pauses } = await control('pause', '08:30');
  const { message } = await refused(tryCorrecting({ startAt: at('07:25'), seen }), 409);
  assert.match(message, /Another admin has just changed the times/);
  const corrected = await correct({ startAt: at('07:25'), pauses, seen: { ...seen, pauses } });
  assert.deepEqual([corrected.startAt, corrected.pauses], [at('07:25'), pauses]);
});

test('the end can move later after it has passed, but that does not undo a close', async () => {
  const { setTime, correct, control, tryCorrecting } = await begin();
  setTime('19:00');
  assert.equal((await correct({ endAt: at('21:00') })).status, 'live');
  await control('close', '19:30');
  assert.equal((await correct({ endAt: at('22:00') })).status, 'closed');
  assert.deepEqual(
    await fieldsOf(tryCorrecting({ startAt: at('20:00'), endAt: at('22:00') }), 409),
    ['startAt'],
  );
  assert.equal((await correct({ startAt: at('07:25'), endAt: at('21:00') })).status, 'closed');
});

test('enrolment does not reopen by itself once a race has been live', async () => {
  const { admin, fancier, race, path, enter, arrive, setTime, correct, edit } = await begin();
  const entry = await enter();
  assert.equal((await correct({ startAt: at('07:10') })).enrolmentOpen, true);
  setTime('07:15');
  for (const startAt of [at('09:00'), at('10:00')]) {
    const corrected = await correct({ startAt });
    assert.deepEqual([corrected.status, corrected.enrolmentOpen], ['open', false]);
  }
  await refused(api.enrol(fancier, race, [await api.addBird(fancier)]), 409);
  await refused(fancier.delete(`/entries/${entry.id}`), 409);
  await arrive(entry, '07:20');
  await ok(admin.delete(`${path}/entries-closure`));
  const categories = [{ ...race.categories[0], startOffsetMin: 40 }];
  assert.match(
    (await refused(edit({ startAt: at('10:00'), categories }), 409)).message,
    /have been clocked/,
  );
});

test('a correction that cannot be true is refused at its field', async () => {
  const { setTime, control, tryCorrecting } = await begin({ categories: [{ startOffsetMin: 60 }] });
  setTime('09:00');
  const pause = (from, to) => ({ from: at(from), to: to ? at(to) : null });
  const fault = async (times) => (await fieldsOf(tryCorrecting(times), 400)).join();
  assert.equal(await fault({ reason: ' ' }), 'reason');
  assert.equal(await fault({ endAt: at('08:00') }), 'endAt');
  assert.equal(await fault({ pauses: [pause('09:01')] }), 'pauses.0.from');
  assert.equal(await fault({ pauses: [pause('08:00', '09:01')] }), 'pauses.0.to');
  assert.equal(await fault({ pauses: [pause('08:00'), pause('08:10', '08:20')] }), 'pauses.1.from');
  await control('close', '09:00');
  assert.equal(await fault({ pauses: [pause('08:00')] }), 'pauses.0.to');
});

test('an edit keeps ids, and may add, drop and reorder empty categories', async () => {
  const { race, edit, admin, path } = await begin({
    categories: [{}, { name: 'B' }, { name: 'C' }],
  });
  const [first, , third] = race.categories;
  const added = api.categoryBody({ name: 'New' }, 9);
  const edited = await ok(edit({ liberation: api.LOFT, categories: [third, added, first] }));
  assert.deepEqual(edited.categories, [third, { ...edited.categories[1], ...added }, first]);
  assert.deepEqual(edited.liberation, api.LOFT);
  assert.deepEqual(await fieldsOf(edit({ categories: [first], startAt: at('05:00') }), 409), [
    'startAt',
  ]);

  const foreign = (await api.startLine(server)).race.categories;
  for (const categories of [foreign, [first, { ...first, name: 'Twin', colour: '#000000' }]]) {
    assert.match((await fieldsOf(edit({ categories }), 400))[0], /^categories\.\d\.id$/);
  }
  server.set({ fixedTime: at('07:00') });
  await refused(admin.put(path, { ...edited, startAt: at('08:00') }), 409);
});

test('entries lock the liberation point, their category and the room that they take', async () => {
  const { race, enter, edit } = await begin({ categories: [{}, { name: 'Young birds' }] });
  await enter();
  await enter();
  const [entered, empty] = race.categories;
  const fault = async (changes) => (await fieldsOf(edit(changes), 409)).join();
  assert.equal(await fault({ liberation: api.LOFT }), 'liberation');
  assert.equal(await fault({ categories: [empty] }), 'categories');
  for (const limit of ['maxTotal', 'maxPerMember']) {
    assert.equal(
      await fault({ categories: [{ ...entered, [limit]: 1 }] }),
      `categories.0.${limit}`,
    );
  }
  const liberation = { ...race.liberation, lat: race.liberation.lat + 4e-7 };
  const categories = [{ ...entered, maxTotal: 2, maxPerMember: 2 }];
  const edited = await ok(edit({ liberation, categories }));
  assert.deepEqual(
    [edited.liberation, edited.categories],
    [race.liberation, [{ ...categories[0], entryCount: 2 }]],
  );
});

test('categories that differ only in case, or share a colour, are refused', async () => {
  const { admin, club } = await begin();
  const fault = (second) =>
    fieldsOf(
      admin.post(`/clubs/${club.id}/races`, api.raceBody({ categories: [{}, second] })),
      400,
    );
  assert.deepEqual(await fault({ name: 'OLD birds' }), ['categories.1.name']);
  assert.deepEqual(await fault({ name: 'Young', colour: '#ffcc00' }), ['categories.1.colour']);
});

test("an old form undoes no other admin's date or category, and a retry succeeds", async () => {
  const { race, edit } = await begin();
  const { version } = race;
  const moved = {
    version,
    startAt: at('08:00'),
    categories: [...race.categories, api.categoryBody({ name: 'New' }, 1)],
  };
  const saved = await ok(edit(moved));
  const { current } = await refused(edit({ version, name: 'Renamed' }), 409);
  assert.deepEqual(current, saved);
  assert.deepEqual(await ok(edit(moved)), saved);
});

test('a draft sent twice is one draft, and a club has 200 races ahead at most', async () => {
  const { admin, club } = await begin();
  const create = (id) => admin.post(`/clubs/${club.id}/races`, api.raceBody({ id }));
  const id = randomUUID();
  assert.deepEqual(await ok(create(id)), await ok(create(id)));
  for (let held = 2; held < LIMITS.racesAhead; held += 1) await ok(create());
  assert.match((await refused(create(), 409)).message, /200 drafts and races/);
  await ok(create(id));
});
