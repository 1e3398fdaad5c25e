import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY } from '#rules';
import * as api from './support/api.js';
import { twoServers } from './support/twoServers.js';

const { ok, refused } = api;
const { first, elsewhere } = await twoServers();
let admin;
const [member, third] = await Promise.all([1, 2].map(() => api.signUp(first)));

// An account may found only ten clubs.
beforeEach(async () => (admin = await api.signUp(first)));

const ROUNDS = 5;
const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const onEither = (user, index) => (index % 2 ? elsewhere(user) : user);
const winners = (replies) => replies.filter(({ status }) => status < 300).length;
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

const begin = async (category = {}) => {
  const club = await api.createClub(admin);
  await api.joinClub(admin, club, member);
  const startAt = Date.now() + DAY;
  const plan = { startAt, endAt: startAt + DAY, categories: [category] };
  return { club, path: `/clubs/${club.id}`, race: await api.openRace(admin, club, plan) };
};

test('of many requests for the last places, only as many succeed', async () => {
  const { race } = await begin({ maxTotal: 10 });
  const owner = (index) => (index < 15 ? admin : member);
  const birds = await times(30, (index) => api.addBird(owner(index)));
  const replies = await times(30, (it) => api.enrol(onEither(owner(it), it), race, [birds[it]]));
  assert.equal(winners(replies), 10);
  assert.ok(replies.every(({ status }) => status === 200 || status === 409));
  assert.equal((await ok(admin.get(`/races/${race.id}`))).categories[0].entryCount, 10);
});

test('of two admins demoting each other, or both leaving, one stays', () =>
  times(ROUNDS, async () => {
    for (const act of [
      (user, other, path) => user.put(`${path}/members/${other.id}/role`, { role: 'member' }),
      (user, _, path) => user.delete(`${path}/membership`),
    ]) {
      const { path } = await begin();
      await ok(admin.put(`${path}/members/${member.id}/role`, { role: 'admin' }));
      const calls = [act(admin, member, path), act(elsewhere(member), admin, path)];
      assert.equal(winners(await Promise.all(calls)), 1);
      const reads = [admin, member].map((user) => user.get(`${path}/members`));
      assert.deepEqual(await statuses(reads), [200, 403]);
    }
  }));

test('one invite admits one of two holders', () =>
  times(ROUNDS, async () => {
    const club = await api.createClub(admin);
    const invite = await ok(admin.post(`/clubs/${club.id}/invites`, { phone: '98400 12345' }));
    const calls = [member, elsewhere(third)].map((it) => it.post('/invites/acceptance', invite));
    assert.deepEqual(await statuses(calls), [200, 409]);
  }));

test('a bird is entered or deleted, never both, and a ring is added once', () =>
  times(ROUNDS, async () => {
    const { race } = await begin();
    const body = api.birdBody();
    const added = await times(2, (index) => onEither(member, index).post('/birds', body));
    assert.deepEqual(await statuses(added), [200, 409]);
    const bird = added.find(({ status }) => status === 200).body;
    const calls = [api.enrol(member, race, [bird]), elsewhere(member).delete(`/birds/${bird.id}`)];
    assert.equal(winners(await Promise.all(calls)), 1);
  }));

test('a removed member and a revoked token are refused at once by the other process', async () => {
  const { path, race } = await begin();
  const { token } = await ok(member.post('/sessions', { ...member, password: api.PASSWORD }));
  const phone = api.clientOf(first, token);
  const poll = () => elsewhere(phone).get(`/races/${race.id}/messages`);
  await ok(poll());
  await ok(admin.delete(`${path}/members/${member.id}`));
  await refused(poll(), 403);
  await ok(phone.delete('/sessions/current'));
  await refused(poll(), 401);
});

/** Polls from `cursor` while `writing` runs, and once more after it. */
const follow = async (writing, cursor, poll) => {
  let written = false;
  const finishing = writing.finally(() => (written = true));
  const seen = [];
  for (let last = false; !last;) {
    last = written;
    const page = await poll(cursor);
    seen.push(...page.items);
    cursor = page.cursor ?? page.items.at(-1)?.number ?? cursor;
  }
  await finishing;
  return seen;
};

test('a chat poll misses no message, whichever process took it', async () => {
  const path = `/races/${(await begin()).race.id}/messages`;
  const say = (index) => ok(onEither(admin, index).post(path, { id: randomUUID(), text: 'Home' }));
  const seen = await follow(times(40, say), 0, (after) => ok(member.get(`${path}?after=${after}`)));
  assert.deepEqual(
    seen.map(({ number }) => number),
    await times(40, (index) => index + 1),
  );
});

test('a poll for decisions misses none, whichever process made it', async () => {
  const admins = [admin, member];
  const clubs = await times(20, (index) => api.createClub(admins[index % 2]));
  const { cursor } = await ok(third.get('/me/decisions'));
  const joining = times(20, (index) =>
    api.joinClub(onEither(admins[index % 2], index), clubs[index], third),
  );
  const seen = await follow(joining, cursor, (it) => ok(third.get(`/me/decisions?after=${it}`)));
  assert.equal(new Set(seen.map(({ id }) => id)).size, 20);
  assert.equal(seen.length, 20);
});
