import assert from 'node:assert/strict';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { auditRace } from '../src/features/audit/service.js';
import { eraseClub } from '../src/features/clubs/eraseService.js';
import {
  at,
  createClub,
  enterBird,
  joinClub,
  ok,
  openRace,
  refused,
  signUp,
} from './support/api.js';
import { drawing, newPhoto, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';
import { buildWorld } from './support/tour.js';

const server = await sharedServer();
const { db } = server.context;

const loneClub = async () => {
  server.set({ fixedTime: at('06:00') });
  const admin = await signUp(server);
  const club = await createClub(admin);
  return { admin, club, path: `/clubs/${club.id}`, race: await openRace(admin, club) };
};

const tablesNaming = async (ids) => {
  const { rows } = await sql`select current_schema() as name`.execute(db).catch(() => ({}));
  const tables = (await db.introspection.getTables()).filter(
    ({ schema }) => schema === rows?.[0].name,
  );
  const naming = [];
  for (const { name } of tables) {
    const text = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (ids.some((id) => text.includes(id))) naming.push(name);
  }
  return naming;
};

test('its only member deletes a club that has not raced, and whoever was waiting is told', async () => {
  const { admin, club, path, race } = await loneClub();
  const { birdId } = await enterBird(admin, race);
  const member = await joinClub(admin, club, await signUp(server));
  assert.match((await refused(admin.delete(path), 409)).message, /other members/);
  await ok(member.delete(`${path}/membership`));
  await ok(member.post(`${path}/membership`));

  const picture = await drawing(30, 20).jpeg().toBuffer();
  const { photoKey } = await ok(admin.post(`${path}/champion-photos`, picture));
  await access(join(server.context.photos.originals, photoKey));

  await ok(admin.delete(path));
  await assert.rejects(access(join(server.context.photos.originals, photoKey)), { code: 'ENOENT' });
  await refused(admin.get(path), 404);
  await ok(admin.delete(`/birds/${birdId}`));
  const { items } = await ok(member.get('/me/decisions?after=0'));
  assert.equal(items.at(-1).body, 'Sample Club has been deleted.');
});

test('a club that has raced cannot be deleted', async () => {
  const { admin, path } = await loneClub();
  server.set({ fixedTime: at('07:00') });
  assert.match((await refused(admin.delete(path), 409)).message, /has raced/);
});

test('a race that was called off is not one that was raced', async () => {
  const { admin, path, race } = await loneClub();
  await ok(admin.post(`/races/${race.id}/cancellation`, { reason: 'Fog' }));
  server.set({ fixedTime: at('09:00') });
  await ok(admin.delete(path));
});

test("moving a flown race's start ahead does not free its club for deletion", async () => {
  const day = await raceDay(server);
  await day.arrive(await day.enter(), '08:20');
  await ok(day.admin.delete(`/clubs/${day.club.id}/members/${day.fancier.id}`));
  await day.correct({ startAt: at('12:00') });
  assert.match((await refused(day.admin.delete(`/clubs/${day.club.id}`), 409)).message, /raced/);
});

test('erasing a club leaves none of its rows, and all of another', async () => {
  const [gone, kept] = [await buildWorld(server), await buildWorld(server)];
  const ownPhotos = [gone.approved.photoKey, gone.waiting.photoKey];
  const ids = [gone.club, gone.live, gone.open, gone.draft, gone.invite].map(({ id }) => id);
  assert.ok((await tablesNaming(ids)).includes('log'));

  // The two worlds' champion photos are one picture, and so one file.
  assert.equal(gone.honour.photoKey, kept.honour.photoKey);
  const { name, photoKeys } = await eraseClub(server.context, gone.club.id);
  assert.deepEqual([name, photoKeys.sort()], ['Sample Club', ownPhotos.sort()]);
  assert.deepEqual(await tablesNaming([...ids, ...ownPhotos]), []);
  assert.deepEqual((await auditRace(server.context, kept.live.id)).differences, []);
  await ok(gone.actors.member.get(`/birds/${gone.entries[0].birdId}`));
  await assert.rejects(eraseClub(server.context, gone.club.id), /not found/);
  await assert.rejects(
    db.write((trx) => trx.deleteFrom('log').execute()),
    /only added to/,
  );
});

test("a photo that another club's arrival also has is kept", async () => {
  const photo = newPhoto();
  const [gone, kept] = [await raceDay(server), await raceDay(server)];
  for (const day of [gone, kept]) await day.arrive(await day.enter(), '08:20', { photo });
  assert.deepEqual((await eraseClub(server.context, gone.club.id)).photoKeys, []);
  assert.equal((await eraseClub(server.context, kept.club.id)).photoKeys.length, 1);
});
