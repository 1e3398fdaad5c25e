import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CLUBS_FOUNDED } from '../src/features/clubs/service.js';
import { WAITING_REQUESTS } from '../src/features/members/service.js';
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

test('withdrawing a request that was approved meanwhile does not leave the club', async () => {
  const { admin, stranger, path } = await clubWithStranger();
  await ok(stranger.post(`${path}/membership`));
  await ok(admin.post(`${path}/members/${stranger.id}/approval`));
  await refused(stranger.delete(`${path}/membership?status=pending`), 409);
  assert.equal((await ok(stranger.get(path))).membership.status, 'active');

  await ok(stranger.delete(`${path}/membership?status=active`));
  await ok(stranger.delete(`${path}/membership?status=active`));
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

test('only admins are given the count of waiting requests', async () => {
  const { admin, fancier, stranger, path } = await clubWithStranger();
  await ok(stranger.post(`${path}/membership`));
  const countFor = async (user) => (await ok(user.get('/me/clubs'))).items[0].requestCount;
  assert.deepEqual(await Promise.all([admin, fancier, stranger].map(countFor)), [1, null, null]);
});

test('a removed member is told, and can list the club until they clear it away', async () => {
  const { admin, fancier, path } = await clubWithStranger();
  const { cursor } = await ok(fancier.get('/me/decisions'));
  await ok(admin.delete(`${path}/members/${fancier.id}`));
  const { items } = await ok(fancier.get(`/me/decisions?after=${cursor}`));
  assert.match(items[0].body, /removed you from Sample Club/);

  const mine = async (query) => (await ok(fancier.get(`/me/clubs${query}`))).items;
  assert.deepEqual(await mine(''), []);
  const [{ membership, nextRace }] = await mine('?state=all');
  assert.deepEqual([membership.status, nextRace], ['removed', null]);
  await ok(fancier.delete(`${path}/membership`));
  assert.deepEqual(await mine('?state=all'), []);
});

test('a renamed club is found by its new name, and an old form cannot undo that', async () => {
  const admin = await signUp(server);
  const { id, version } = await createClub(admin);
  const rename = (name, seen) =>
    admin.put(`/clubs/${id}`, { name, region: 'Salem', version: seen });
  await ok(rename('Salem Flyers', version));
  await ok(rename('Salem Flyers', version));
  assert.equal((await ok(admin.get('/clubs?search=salem'))).items[0].id, id);
  assert.equal((await refused(rename('Old Form', version), 409)).current.name, 'Salem Flyers');
  assert.equal((await ok(rename('No Version'))).name, 'No Version');
});

test('an account founds only so many clubs, and a retry makes no twin', async () => {
  const admin = await signUp(server);
  const found = (id, user = admin) =>
    user.post('/clubs', { id, name: 'Sample', region: 'Chennai' });
  const id = randomUUID();
  await Promise.all([ok(found(id)), ok(found(id))]);
  await refused(found(id, await signUp(server)), 409);
  await Promise.all(Array.from({ length: CLUBS_FOUNDED }, () => found()));
  assert.equal((await ok(admin.get('/me/clubs'))).total, CLUBS_FOUNDED);
  assert.match((await refused(found(), 409)).message, /10 clubs at most/);
  assert.equal((await ok(found(id))).id, id);
  await ok(admin.delete(`/clubs/${id}`));
  await ok(found());
});

test('an account has only so many requests waiting', async () => {
  const fancier = await signUp(server);
  const paths = [];
  while (paths.length <= WAITING_REQUESTS) {
    paths.push(`/clubs/${(await createClub(await signUp(server))).id}/membership`);
  }
  const [last, ...others] = paths;
  for (const path of others) await ok(fancier.post(path));
  await refused(fancier.post(last), 409);
  await ok(fancier.post(others[0]));
  await ok(fancier.delete(others[0]));
  await ok(fancier.post(last));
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
