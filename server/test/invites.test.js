import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '#rules';
import { clubUpkeep } from '../src/db/migrations/004-clubs.js';
import { createInvite, INVITES_A_WEEK } from '../src/features/invites/service.js';
import { at, clientOf, createClub, ok, refused, signUp, startLine } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();
const { db } = server.context;

const begin = async () => {
  const line = await startLine(server);
  const path = `/clubs/${line.club.id}`;
  const make = (maker = line.admin, id) =>
    maker.post(`${path}/invites`, { id, phone: '098400-12345' });
  return {
    ...line,
    ...{ path, make, stranger: await signUp(server) },
    invite: (...how) => ok(make(...how)),
    listed: async () => (await ok(line.admin.get(`${path}/invites`))).items,
    setRole: ({ id }, role) => ok(line.admin.put(`${path}/members/${id}/role`, { role })),
    remove: ({ id }) => ok(line.admin.delete(`${path}/members/${id}`)),
  };
};

const accept = (user, invite) => user.post('/invites/acceptance', invite);

const assertSpent = async (calling, why) =>
  assert.match((await refused(calling, 409)).message, why);

test('an invite works once, for 7 days, and a member does not use it up', async () => {
  const { admin, stranger, path, invite } = await begin();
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

test('an earlier invite never readmits someone removed, whatever they do in between', async () => {
  const { fancier, stranger, path, invite, remove } = await begin();
  const earlier = await invite();
  await remove(fancier);
  const assertBarred = () => assertSpent(accept(fancier, earlier), /before you were removed/);
  await assertSpent(fancier.post('/invites/preview', earlier), /before you were removed/);
  await assertBarred();
  await ok(fancier.post(`${path}/membership`));
  await assertBarred();
  await ok(fancier.delete(`${path}/membership`));
  await assertBarred();

  await ok(accept(fancier, await invite()));
  await ok(fancier.delete(`${path}/membership`));
  await assertBarred();
  await ok(accept(stranger, earlier));
});

const WAYS_DOWN = {
  'is removed': ({ fancier, remove }) => remove(fancier),
  leaves: ({ fancier, path }) => ok(fancier.delete(`${path}/membership`)),
  'is demoted, even for a moment': async ({ fancier, setRole }) => {
    await setRole(fancier, 'member');
    await setRole(fancier, 'admin');
  },
};

for (const [way, stepDown] of Object.entries(WAYS_DOWN)) {
  test(`an invite dies when its maker ${way}`, async () => {
    const club = await begin();
    await club.setRole(club.fancier, 'admin');
    const [hers, his] = [await club.invite(club.fancier), await club.invite()];
    await stepDown(club);
    await assertSpent(accept(club.stranger, hers), /cancelled/);
    await ok(accept(club.stranger, his));
  });
}

test('invites that work are listed, and only their own club can cancel them', async () => {
  const { admin, stranger, path, invite, listed } = await begin();
  const [used, { token, ...unwanted }] = [await invite(), await invite()];
  await ok(accept(stranger, used));
  assert.deepEqual(await listed(), [{ ...unwanted, byName: 'Sample Admin' }]);

  const other = await createClub(stranger);
  await refused(stranger.delete(`/clubs/${other.id}/invites/${unwanted.id}`), 404);
  await assertSpent(admin.delete(`${path}/invites/${used.id}`), /used/);
  for (let send = 0; send < 2; send += 1) await ok(admin.delete(`${path}/invites/${unwanted.id}`));
  await assertSpent(accept(await signUp(server), { token }), /cancelled/);
  await invite();
  server.set({ fixedTime: at('06:00') + 7 * DAY + 1 });
  assert.deepEqual(await listed(), []);
});

test('a link can be checked with no account, which tells nothing of the club', async () => {
  const { stranger, invite } = await begin();
  const { token, expiresAt } = await invite();
  const check = () => clientOf(server).post('/invites/check', { token });
  assert.deepEqual(await ok(check()), { expiresAt });
  await ok(accept(stranger, { token }));
  await assertSpent(check(), /used/);
});

test('a retry makes no second invite, and only its link works', async () => {
  const { admin, stranger, invite, make, listed } = await begin();
  const id = randomUUID();
  const [lost, retried] = [await invite(admin, id), await invite(admin, id)];
  assert.equal((await listed()).length, 1);
  await refused(accept(stranger, lost), 404);
  await ok(accept(stranger, retried));
  await assertSpent(make(admin, id), /used/);
});

test('a stored invite, with no maker, dies when any admin steps down', async () => {
  const { fancier, stranger, invite, setRole } = await begin();
  const stored = await invite();
  await db.write((trx) =>
    trx.updateTable('invites').set({ createdBy: null }).where('id', '=', stored.id).execute(),
  );
  await setRole(fancier, 'admin');
  await ok(stranger.post('/invites/preview', stored));
  await setRole(fancier, 'member');
  await assertSpent(accept(stranger, stored), /cancelled/);
});

test('the upgrade cancels the invites that are older than a removal, and no others', async () => {
  const { fancier, invite, remove, listed } = await begin();
  await invite();
  await remove(fancier);
  server.set({ fixedTime: at('06:01') });
  const { id } = await invite();
  const step = clubUpkeep(db.engine).find((text) => text.includes('update invites'));
  await db.write((trx) => sql.raw(step).execute(trx));
  assert.deepEqual(
    (await listed()).map((it) => it.id),
    [id],
  );
});

test('a club makes only so many invites in a week', async () => {
  const { admin, club, make } = await begin();
  const caller = { clubId: club.id, userId: admin.id };
  for (let made = 0; made < INVITES_A_WEEK; made += 1) {
    await createInvite(server.context, caller, { phone: '98400 12345' });
  }
  await assertSpent(make(), /1,000 invites in a week/);
  server.set({ fixedTime: at('06:00') + 7 * DAY + 1 });
  await ok(make());
});
