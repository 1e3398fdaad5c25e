import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules';
import { addBird, at, birdBody, enrol, ok, openRace, refused, signUp } from './support/api.js';
import { northOf, raceDay, reviewer } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

test('a ring is trimmed, upper-cased and unique in its loft', async () => {
  const [user, other] = [await signUp(server), await signUp(server)];
  const bird = await addBird(user, { ring: ' tn-24-0117 ', sireRing: '' });
  assert.deepEqual([bird.ring, bird.sireRing], ['TN-24-0117', null]);
  assert.ok((await refused(user.post('/birds', bird), 409)).fields.ring);
  await addBird(other, bird);

  const second = await addBird(user);
  assert.ok((await refused(user.put(`/birds/${second.id}`, bird), 409)).fields.ring);
  assert.equal((await ok(user.put(`/birds/${bird.id}`, { ...bird, sex: 'cock' }))).sex, 'cock');
  await ok(user.delete(`/birds/${bird.id}`));
  await refused(user.get(`/birds/${bird.id}`), 404);
  await addBird(user, bird);
});

test("the ring's rule is enforced, with each fault at its field", async () => {
  const user = await signUp(server);
  const faults = async (bird) =>
    Object.keys((await refused(user.post('/birds', birdBody(bird)), 400)).fields);
  for (const ring of ['AB', 'A'.repeat(21), 'GB 21 F10234']) {
    assert.deepEqual(await faults({ ring }), ['ring']);
  }
  assert.deepEqual(await faults({ ring: 'ABC', sireRing: 'abc' }), ['sireRing']);
  for (const ring of ['ABC', 'A'.repeat(20)]) await addBird(user, { ring });
});

test('search ignores case and separators, and has no wildcards', async () => {
  const user = await signUp(server);
  for (const ring of ['NHPA15-2041', 'GB-21-F10234']) await addBird(user, { ring });
  const search = async (text) =>
    (await ok(user.get(`/birds?search=${encodeURIComponent(text)}`))).items.map((it) => it.ring);
  assert.deepEqual(await search('gb 21/f1'), ['GB-21-F10234']);
  assert.deepEqual(await search('152041'), ['NHPA15-2041']);
  assert.deepEqual(await search(''), ['GB-21-F10234', 'NHPA15-2041']);
  assert.deepEqual([await search('%'), await search('G_')], [[], []]);
});

test('a bird cannot be deleted until its race has closed, and its result stays', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  const path = `/birds/${entry.birdId}`;
  await day.place(entry, '08:20');
  await ok(day.fancier.put(path, birdBody({ ring: 'RENAMED' })));
  day.setTime('18:00');
  assert.match((await refused(day.fancier.delete(path), 409)).message, /entered in Sample Race/);
  day.setTime('18:00:00.001');
  await ok(day.fancier.delete(path));
  await ok(day.admin.delete(`/clubs/${day.club.id}/members/${day.fancier.id}`));
  const [row] = (await day.results()).items;
  assert.deepEqual([row.ring, row.velocityMpm], [entry.ring, 1250]);
});

test("a bird's history gives each race, newest first, with its position and velocity", async () => {
  const day = await raceDay(server);
  const [entry, faster] = [await day.enter(), await day.enter()];
  const later = await openRace(day.admin, day.club, { name: 'Later', startAt: at('12:00') });
  await ok(enrol(day.fancier, later, [{ id: entry.birdId }]));
  await day.place(faster, '08:10');
  await day.place(entry, '08:20');
  const { items } = await ok(day.fancier.get(`/birds/${entry.birdId}/history`));
  assert.deepEqual(
    items.map((it) => [it.raceName, it.raceStatus, it.distanceM, it.position, it.velocityMpm]),
    [
      ['Later', 'open', 100_000, null, null],
      ['Sample Race', 'live', 100_000, 2, 1250],
    ],
  );
});

test('four birds, two with both parents, one raced and 8 of 10 approved score 52', async () => {
  const categories = Array.from({ length: 13 }, (_, index) => ({ name: `Pool ${index}` }));
  const day = await raceDay(server, { categories });
  const health = () => ok(day.fancier.get('/me/loft-health'));
  assert.equal((await health()).score, 0);

  const parents = { sireRing: 'SIRE', damRing: 'DAM' };
  for (const bird of [parents, parents, { sireRing: 'SIRE' }]) await addBird(day.fancier, bird);
  const racer = await addBird(day.fancier);
  const entries = [];
  for (const category of day.race.categories) {
    entries.push(...(await ok(enrol(day.fancier, day.race, [racer], category))).items);
  }
  assert.equal((await health()).terms.racing.count, 0);

  // The first two fall outside the last ten, and the last is not decided.
  for (const [index, entry] of entries.entries()) {
    const arrival = await day.arrive(entry, `08:${20 + index}`);
    if (index < 12) await ok(index < 4 ? day.reject(arrival) : day.approve(arrival));
  }
  const { score, terms } = await health();
  assert.deepEqual([score, ...Object.values(terms).map(({ points }) => points)], [52, 20, 24, 7.5]);

  for (const [late, raced] of [
    [0, 1],
    [1, 0],
  ]) {
    server.set({ fixedTime: at('07:00') + 90 * DAY + late });
    assert.equal((await health()).terms.racing.count, raced);
  }
});

test('suggestions put similar distances first, then other results, then the rest', async () => {
  const day = await raceDay(server);
  const { admin, fancier, club } = day;
  const raceOver = (metres) =>
    openRace(admin, club, { liberation: northOf(fancier.loft, -metres) });
  const [sprint, next] = [await raceOver(50_000), await raceOver(80_000)];
  const unraced = await addBird(fancier);
  const [slow, fast, sprinter] = [await day.enter(), await day.enter(), await addBird(fancier)];
  const {
    items: [sprintEntry],
  } = await ok(enrol(fancier, sprint, [sprinter]));
  const { id } = await day.arrive(sprintEntry, '07:25');
  const {
    items: [{ version }],
  } = await ok(admin.get(`/races/${sprint.id}/review`));
  await ok(admin.post(`/arrivals/${id}/approval`, { version }));
  await day.place(fast, '08:20');
  await day.place(slow, '08:40');

  const { items } = await ok(fancier.get(`/races/${next.id}/suggestions`));
  assert.deepEqual(
    items.map((it) => [it.id, it.basis, it.resultCount, it.meanVelocityMpm]),
    [
      [fast.birdId, 'similar', 1, 1250],
      [slow.birdId, 'similar', 1, 1000],
      [sprinter.id, 'other', 1, 2000],
      [unraced.id, 'none', 0, null],
    ],
  );
});

test('suggestions count a flight once: 1600 in three categories and 1000 in one give 1300', async () => {
  const day = await raceDay(server, { categories: ['A', 'B', 'C'].map((name) => ({ name })) });
  const { admin, fancier, club, race } = day;
  const [slow, next] = [await openRace(admin, club), await openRace(admin, club)];
  const bird = await addBird(fancier);
  const enter = async (into, category) =>
    (await ok(enrol(fancier, into, [bird], category))).items[0];
  const slowEntry = await enter(slow);
  const entries = await Promise.all(race.categories.map((category) => enter(race, category)));
  for (const entry of entries) await day.place(entry, '08:02:30');
  await ok(reviewer(admin, slow).approve(await day.arrive(slowEntry, '08:40')));

  const [{ resultCount, meanVelocityMpm }] = (
    await ok(fancier.get(`/races/${next.id}/suggestions`))
  ).items;
  assert.deepEqual([resultCount, meanVelocityMpm], [2, 1300]);
});

test('a bird cannot be born after this year, wherever on Earth it has begun', async () => {
  const user = await signUp(server);
  server.set({ fixedTime: Date.parse('2027-12-31T09:59:59Z') });
  const bird = await addBird(user, { birthYear: 2027 });
  for (const birthYear of [2028, 2099]) {
    for (const sending of [
      user.post('/birds', birdBody({ birthYear })),
      user.put(`/birds/${bird.id}`, { ...bird, birthYear }),
    ]) {
      assert.match((await refused(sending, 400)).fields.birthYear, /after 2027/);
    }
  }
  server.set({ fixedTime: Date.parse('2027-12-31T10:00:00Z') });
  await addBird(user, { birthYear: 2028 });
});

const rename = (user, bird, ring) => user.put(`/birds/${bird.id}`, birdBody({ ring }));

const parentsOf = async (user, { id }) => {
  const { sireRing, damRing } = await ok(user.get(`/birds/${id}`));
  return [sireRing, damRing];
};

test("a parent's corrected ring keeps its young, in its own loft only", async () => {
  const [user, other] = [await signUp(server), await signUp(server)];
  const [sire, dam] = [
    await addBird(user, { ring: 'SIRE-1' }),
    await addBird(user, { ring: 'DAM-1' }),
  ];
  const young = await addBird(user, { sireRing: 'SIRE-1', damRing: 'DAM1' });
  const halfSister = await addBird(user, { ring: 'HALF', sireRing: 'SIRE-1', damRing: 'AWAY' });
  const stranger = await addBird(other, { sireRing: 'SIRE-1' });
  await ok(rename(user, sire, 'SIRE-7'));
  await ok(rename(user, dam, 'DAM-7'));
  const { fields } = await refused(rename(user, sire, 'AWAY'), 409);
  assert.equal(fields.ring, 'AWAY is the other parent of HALF.');

  assert.deepEqual(await parentsOf(user, young), ['SIRE-7', 'DAM-7']);
  assert.deepEqual(await parentsOf(user, halfSister), ['SIRE-7', 'AWAY']);
  assert.deepEqual(await parentsOf(other, stranger), ['SIRE-1', null]);
});

test('a loft cannot gain a ring twice by its separators, and stored twins can be edited', async () => {
  const user = await signUp(server);
  const first = await addBird(user, { ring: 'GB-09-J-31666' });
  const second = await addBird(user);
  for (const sending of [
    user.post('/birds', birdBody({ ring: 'GB09J31666' })),
    rename(user, second, 'GB09J31666'),
  ]) {
    assert.equal(
      (await refused(sending, 409)).fields.ring,
      'GB-09-J-31666 is already in your loft.',
    );
  }

  await server.context.db.write((trx) =>
    trx.updateTable('birds').set({ ring: 'GB09J31666' }).where('id', '=', second.id).execute(),
  );
  const young = await addBird(user, { sireRing: first.ring });
  await ok(rename(user, first, first.ring));
  await ok(rename(user, second, 'GB09J31666'));
  await refused(rename(user, second, first.ring), 409);
  await ok(rename(user, second, 'GB-09-J-31667'));
  assert.deepEqual(await parentsOf(user, young), [first.ring, null]);
});

test('a cancelled race is named so in a history, and counts for nothing', async () => {
  const day = await raceDay(server);
  const { admin, fancier, race } = day;
  const entry = await day.enter();
  const next = await openRace(admin, day.club, { startAt: at('12:00') });
  await day.place(entry, '08:20');
  await ok(admin.post(`/races/${race.id}/cancellation`, { reason: 'Fog' }));

  const [flight] = (await ok(fancier.get(`/birds/${entry.birdId}/history`))).items;
  assert.deepEqual(
    [flight.raceStatus, flight.position, flight.velocityMpm],
    ['cancelled', null, null],
  );
  assert.equal((await ok(fancier.get(`/races/${next.id}/suggestions`))).items[0].basis, 'none');
  assert.equal((await ok(fancier.get('/me/loft-health'))).terms.racing.count, 0);
  await ok(fancier.delete(`/birds/${entry.birdId}`));
});
