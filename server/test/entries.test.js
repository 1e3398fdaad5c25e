import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LATE_CLOCKING_MS } from '#rules';
import * as api from './support/api.js';
import { raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const { addBird, enrol, ok, refused } = api;
const server = await sharedServer();

const addBirds = (owner, length) => Promise.all(Array.from({ length }, () => addBird(owner)));
const entriesOf = async (user, race) => (await ok(user.get(`/races/${race.id}/entries`))).items;

test('enrolment is all or nothing, up to the limit per member', async () => {
  const { fancier, admin, race } = await raceDay(server, { categories: [{ maxPerMember: 2 }] });
  const birds = await addBirds(fancier, 3);
  assert.match((await refused(enrol(fancier, race, birds), 409)).fields.birdIds, /2 birds per/);
  await refused(enrol(fancier, race, [birds[0], await addBird(admin)]), 400);
  assert.deepEqual(await entriesOf(fancier, race), []);

  assert.equal((await ok(enrol(fancier, race, [birds[0], birds[1], birds[1]]))).items.length, 2);
  await refused(enrol(fancier, race, [birds[2]]), 409);
  await api.enterBird(admin, race);
});

test('a withdrawal frees a place in a full category, until the start', async () => {
  const day = await raceDay(server, { categories: [{ maxTotal: 2 }] });
  const { fancier, admin, race } = day;
  const birds = await addBirds(admin, 2);
  const entry = await day.enter();
  assert.match((await refused(enrol(admin, race, birds), 409)).message, /room for only 1 bird\./);
  assert.equal((await day.results()).entered, 1);
  await ok(fancier.delete(`/entries/${entry.id}`));
  assert.equal((await day.results()).entered, 0);
  const { items } = await ok(enrol(admin, race, birds));
  assert.equal((await day.results()).entered, 2);
  assert.match((await refused(enrol(fancier, race, [{ id: entry.birdId }]), 409)).message, /full/);

  day.setTime('07:00');
  await refused(admin.delete(`/entries/${items[0].id}`), 409);
});

test('enrolment closes at the start', async () => {
  const { fancier, race, setTime } = await raceDay(server);
  setTime('06:59:59.999');
  await api.enterBird(fancier, race);
  setTime('07:00');
  await refused(enrol(fancier, race, [await addBird(fancier)]), 409);
});

test('a bird may enter several categories, each once', async () => {
  const { fancier, race } = await raceDay(server, { categories: [{}, { name: 'Pool' }] });
  const bird = await addBird(fancier);
  for (const category of race.categories) await ok(enrol(fancier, race, [bird], category));
  assert.match((await refused(enrol(fancier, race, [bird]), 409)).message, /already entered/);
  const [foreign] = (await api.startLine(server)).race.categories;
  assert.ok((await refused(enrol(fancier, race, [bird], foreign), 400)).fields.categoryId);
});

test('an entry keeps its own ring, loft and distance', async () => {
  const { fancier, race, enter } = await raceDay(server);
  const entry = await enter();
  assert.deepEqual([entry.loft, entry.distanceM], [api.LOFT, 100_000]);
  await ok(fancier.put('/me', { displayName: 'Sample', loftName: 'Moved', loft: '13.2, 80.3' }));
  await ok(fancier.put(`/birds/${entry.birdId}`, api.birdBody()));
  assert.deepEqual(await entriesOf(fancier, race), [entry]);
});

test('a bird that was clocked early cannot be withdrawn', async () => {
  const { fancier, enter, arrive } = await raceDay(server);
  const entry = await enter();
  await arrive(entry, '06:50');
  assert.match((await refused(fancier.delete(`/entries/${entry.id}`), 409)).message, /clocked/);
});

test('a fancier with no loft position is told to set it', async () => {
  const { admin, club, race } = await raceDay(server);
  const account = { login: 'no-loft@example.org', password: api.PASSWORD };
  const { token, user } = await ok(api.clientOf(server).post('/accounts', account));
  const newcomer = await api.joinClub(admin, club, { ...user, ...api.clientOf(server, token) });
  const { message } = await refused(enrol(newcomer, race, [await addBird(newcomer)]), 409);
  assert.match(message, /loft's position/);
});

test('my races are those that I entered and can still clock in, with my entries', async () => {
  const { admin, fancier, club, race, enter, setTime } = await raceDay(server);
  await api.openRace(admin, club);
  const entries = [await enter(), await enter()];
  await enter(admin);
  const myRaces = async (user) => (await ok(user.get('/me/races'))).items;
  setTime('18:00');
  const described = await ok(fancier.get(`/races/${race.id}`));
  assert.deepEqual(await myRaces(fancier), [{ ...described, entries }]);
  await ok(admin.delete(`/clubs/${club.id}/members/${fancier.id}`));
  assert.deepEqual(await myRaces(fancier), []);
  for (const [pastMs, statuses] of [
    [0, ['closed']],
    [1, []],
  ]) {
    server.set({ fixedTime: api.at('18:00') + LATE_CLOCKING_MS + pastMs });
    assert.deepEqual(
      (await myRaces(admin)).map(({ status }) => status),
      statuses,
    );
  }
});

test('leaving or being removed frees a place in an open race, but not in one that is flying', async () => {
  const { admin, fancier, club, race, enter, rival, setTime, results } = await raceDay(server);
  const [removed, flying] = [await rival(), await rival()];
  await enter();
  const remove = ({ id }) => ok(admin.delete(`/clubs/${club.id}/members/${id}`));
  await ok(fancier.delete(`/clubs/${club.id}/membership`));
  await remove(removed);
  assert.equal((await results()).entered, 1);

  await setTime('08:00');
  await remove(flying);
  assert.equal((await ok(admin.get(`/races/${race.id}`))).categories[0].entryCount, 1);
});
