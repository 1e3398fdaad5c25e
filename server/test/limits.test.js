import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '#rules';
import * as api from './support/api.js';
import { raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const { at, ok, refused } = api;
const server = await sharedServer();
const strict = await sharedServer({ requestsPerMinute: 60 });

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('JSON may be 256 KB', async () => {
  const user = await api.signUp(server);
  const padded = (size) => {
    const bird = api.birdBody({ padding: '' });
    return { ...bird, padding: 'x'.repeat(size - JSON.stringify(bird).length) };
  };
  await ok(user.post('/birds', padded(256 * 1024)));
  assert.match((await refused(user.post('/birds', padded(256 * 1024 + 1)), 413)).message, /256 KB/);
});

test('a race may have 20 categories, each with a ladder of 1,000', async () => {
  const { admin, club } = await api.startLine(server);
  const create = (count, places) => {
    const pointsLadder = times(places, (index) => 1_000_000 - index);
    const categories = times(count, (index) => ({ name: `Pool ${index}`, pointsLadder }));
    return admin.post(`/clubs/${club.id}/races`, api.raceBody({ categories }));
  };
  await ok(create(20, 1000));
  assert.match((await refused(create(21, 3), 400)).fields.categories, /20/);
  assert.match((await refused(create(1, 1001), 400)).fields['categories.0.pointsLadder'], /1,000/);
});

test('a race may have 100 pauses', async () => {
  const { admin, race, setTime, correct, control } = await raceDay(server);
  setTime('09:00');
  await correct({
    pauses: times(99, (it) => ({ from: at('08:00') + it, to: at('08:00') + it + 1 })),
  });
  await control('pause', '09:00');
  assert.equal((await control('resume', '09:01')).pauses.length, 100);
  assert.match((await refused(admin.post(`/races/${race.id}/pause`), 409)).message, /100 pauses/);
});

test('a loft may hold 5,000 birds, and enter them all at once', async () => {
  const { fancier, race } = await api.startLine(server);
  const birds = times(LIMITS.birdsPerLoft - 1, () =>
    api.birdBody({ id: randomUUID(), ownerId: fancier.id }),
  );
  await server.context.db.write((trx) => trx.insertInto('birds').values(birds).execute());
  birds.push(await api.addBird(fancier));
  assert.match((await refused(fancier.post('/birds', api.birdBody()), 409)).message, /5,000/);
  assert.equal((await ok(api.enrol(fancier, race, birds))).items.length, 5000);
  const { items, total } = await ok(fancier.get('/birds'));
  assert.deepEqual([items.length, total], [50, 5000]);
});

test('an account that polls too fast is told when to retry, and can still send an arrival', async () => {
  const { admin, fancier, enter, arrive } = await raceDay(strict);
  const entry = await enter();
  const polls = await Promise.all(times(61, () => fancier.get('/me')));
  const [limited, ...others] = polls.filter(({ status }) => status !== 200);
  assert.deepEqual([limited.status, limited.body.error.code, others], [429, 'too-many', []]);
  assert.ok(Number(limited.headers.get('retry-after')) > 0);
  await ok(admin.get('/me'));
  await ok(api.clientOf(strict).get('/time'));
  assert.equal((await arrive(entry, '08:20')).status, 'uploaded');

  // Sign-ins from one address get a tenth of an account's rate.
  const signIns = times(7, () => api.clientOf(strict).post('/sessions', {}));
  assert.ok((await Promise.all(signIns)).some(({ status }) => status === 429));
});
