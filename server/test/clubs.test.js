import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules';
import { at, createClub, ok, openRace, refused, signUp, startLine } from './support/api.js';
import { raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const clubWithStranger = async () => {
  const line = await startLine(server);
  return { ...line, stranger: await signUp(server), path: `/clubs/${line.club.id}` };
};

test('club search ignores case, accents and spacing, and has no wildcards', async () => {
  const user = await signUp(server);
  for (const name of ['Société  Colombophile', 'சென்னை புறா', '100% Fond']) {
    await createClub(user, { name });
  }
  const search = async (text) =>
    (await ok(user.get(`/clubs?search=${encodeURIComponent(text)}`))).items.map((it) => it.name);
  assert.deepEqual(await search(' SOCIETE colom'), ['Société  Colombophile']);
  assert.deepEqual(await search('புறா'), ['சென்னை புறா']);
  assert.deepEqual(await search('%'), ['100% Fond']);
});

test('a request is pending until approved, and then the races show', async () => {
  const { admin, stranger, path, race } = await clubWithStranger();
  const { cursor } = await ok(stranger.get('/me/decisions'));
  const asked = await ok(stranger.post(`${path}/membership`));
  assert.deepEqual([asked.membership.status, asked.memberCount], ['pending', 2]);
  assert.equal((await ok(stranger.get('/me/clubs'))).items[0].nextRace, null);
  assert.equal((await ok(admin.get(`${path}/members`))).items[0].userId, stranger.id);

  await ok(admin.post(`${path}/members/${stranger.id}/approval`));
  await refused(admin.post(`${path}/members/${stranger.id}/rejection`), 409);
  assert.equal((await ok(stranger.get('/me/clubs'))).items[0].nextRace.id, race.id);
  assert.equal((await ok(stranger.post(`${path}/membership`))).membership.status, 'active');

  const news = await ok(stranger.get(`/me/decisions?after=${cursor}`));
  assert.deepEqual(
    news.items.map(({ kind, body }) => [kind, body]),
    [['join', 'You are now a member of Sample Club.']],
  );
  const nothingNew = { items: [], cursor: news.cursor };
  for (const query of ['', `?after=${news.cursor}`, '?after=99']) {
    assert.deepEqual(await ok(stranger.get(`/me/decisions${query}`)), nothingNew);
  }
});

test('a rejected fancier sees that, and may ask again or withdraw', async () => {
  const { admin, stranger, path } = await clubWithStranger();
  await ok(stranger.post(`${path}/membership`));
  await ok(admin.post(`${path}/members/${stranger.id}/rejection`));
  assert.equal((await ok(stranger.get(path))).membership.status, 'rejected');
  assert.equal((await ok(stranger.post(`${path}/membership`))).membership.status, 'pending');
  await ok(stranger.delete(`${path}/membership`));
  assert.equal((await ok(stranger.get(path))).membership, null);
});

test("an admin cannot read the contact details of someone who is no longer the club's", async () => {
  const { admin, fancier, stranger, path } = await clubWithStranger();
  await ok(admin.delete(`${path}/members/${fancier.id}`));
  await refused(admin.put(`${path}/members/${fancier.id}/role`, { role: 'admin' }), 409);
  await refused(admin.post(`${path}/members/${fancier.id}/approval`), 409);
  await refused(admin.post(`${path}/members/${stranger.id}/approval`), 404);
});

test('the last admin cannot leave, be demoted or be removed', async () => {
  const { admin, fancier, path } = await clubWithStranger();
  const setRole = ({ id }, role) => admin.put(`${path}/members/${id}/role`, { role });
  assert.ok((await refused(setRole(admin, 'member'), 409)).fields.role);
  await refused(admin.delete(`${path}/membership`), 409);
  await refused(admin.delete(`${path}/members/${admin.id}`), 409);
  await ok(setRole(fancier, 'admin'));
  await ok(admin.delete(`${path}/membership`));
  await refused(fancier.delete(`${path}/membership`), 409);
});

test('a removed admin comes back as a member', async () => {
  const { admin, fancier, path } = await clubWithStranger();
  await ok(admin.put(`${path}/members/${fancier.id}/role`, { role: 'admin' }));
  await ok(admin.delete(`${path}/members/${fancier.id}`));
  await ok(fancier.post(`${path}/membership`));
  assert.equal((await ok(admin.post(`${path}/members/${fancier.id}/approval`))).role, 'member');
});

test('an invite works once, for 7 days, and a member does not use it up', async () => {
  const { admin, stranger, path } = await clubWithStranger();
  const invite = () => ok(admin.post(`${path}/invites`, { phone: '098400-12345' }));
  const [first, second] = [await invite(), await invite()];
  assert.equal(first.phone, '+919840012345');
  assert.ok((await refused(admin.post(`${path}/invites`, { phone: '98' }), 400)).fields.phone);
  assert.equal((await ok(admin.post('/invites/acceptance', first))).membership.role, 'admin');

  server.set({ fixedTime: at('06:00') + 7 * DAY });
  assert.equal((await ok(stranger.post('/invites/preview', first))).membership, null);
  for (let send = 0; send < 2; send += 1) {
    const { membership } = await ok(stranger.post('/invites/acceptance', first));
    assert.deepEqual(membership, { role: 'member', status: 'active' });
  }
  await ok(admin.delete(`${path}/members/${stranger.id}`));
  assert.match((await refused(stranger.post('/invites/acceptance', first), 409)).message, /used/);

  server.set({ fixedTime: at('06:00') + 7 * DAY + 1 });
  assert.match((await refused(stranger.post('/invites/preview', second), 409)).message, /expired/);
  await refused(stranger.post('/invites/acceptance', { token: 'unknown' }), 404);
  server.reset();
});

test('the next race is the soonest that has not closed', async () => {
  const { admin, club, race } = await startLine(server);
  const later = await openRace(admin, club, { startAt: at('19:00'), endAt: at('22:00') });
  const nextAt = async (time) => {
    server.set({ fixedTime: at(time) });
    const { nextRace } = (await ok(admin.get('/me/clubs'))).items[0];
    return nextRace && [nextRace.id, nextRace.status];
  };
  assert.deepEqual(await nextAt('08:00'), [race.id, 'live']);
  assert.deepEqual(await nextAt('18:01'), [later.id, 'open']);
  assert.equal(await nextAt('22:01'), null);
});

test("standings total each fancier's points, and follow reversals and new names", async () => {
  const day = await raceDay(server, { categories: [{ pointsLadder: [10, 5, 5, 2] }] });
  const mine = [await day.enter(), await day.enter()];
  const [winner, fourth] = [await day.rival(), await day.rival()];
  const first = await day.place(winner.entry, '08:10', { from: winner.phone });
  await day.place(mine[0], '08:20');
  await day.place(mine[1], '08:21');
  await day.place(fourth.entry, '08:30', { from: fourth.phone });
  const standings = async (query = '') =>
    (await ok(day.fancier.get(`/clubs/${day.club.id}/standings${query}`))).items;
  const table = async (query) => (await standings(query)).map((it) => [it.position, it.points]);

  assert.deepEqual(await table(), [
    [1, 10],
    [1, 10],
    [3, 2],
  ]);
  assert.equal((await table(`?from=${at('07:00')}&to=${at('07:00') + 1}`)).length, 3);
  assert.deepEqual(await table(`?to=${at('07:00')}`), []);
  await ok(day.reverse(first));
  assert.deepEqual(await table(), [
    [1, 15],
    [2, 5],
  ]);

  await day.results();
  await ok(day.fancier.put('/me', { displayName: 'New', loftName: 'Loft', loft: mine[0].loft }));
  assert.equal((await standings())[0].displayName, 'New');
  assert.equal((await day.results()).items[0].ownerName, 'New');
});
