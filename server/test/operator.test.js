import assert from 'node:assert/strict';
import { chmod, mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, createClub, ok, refused, signUp } from './support/api.js';
import { drawing, newPhoto } from './support/arrivals.js';
import { runCommand, startCommand } from './support/command.js';
import { freshDatabase } from './support/database.js';
import { watchMemory } from './support/memory.js';
import { scratchFolder } from './support/scratch.js';
import { prepareLoad, sendAndApprove } from './support/underLoad.js';

const serve = async (t, settings) => {
  const server = await startCommand('serve', settings);
  t.after(() => server.stop('SIGKILL'));
  return server;
};

const openToOthers = async (folder) => {
  const open = [];
  for (const name of await readdir(folder, { recursive: true })) {
    if ((await stat(join(folder, name))).mode & 0o077) open.push(name);
  }
  return open;
};

test('new data, old data and a backup are private, in folders that anyone can read', async (t) => {
  const folder = await scratchFolder(t);
  const [DATA_DIR, backup] = ['data', 'backup'].map((name) => join(folder, name));
  await Promise.all([DATA_DIR, backup].map((path) => mkdir(path, { mode: 0o755 })));
  const first = await serve(t, { DATA_DIR });
  await signUp(first);
  assert.deepEqual(await openToOthers(DATA_DIR), []);
  await first.stop('SIGKILL');

  const names = await readdir(DATA_DIR, { recursive: true });
  const older = names.filter((name) => /sqlite|photos\//.test(name));
  assert.equal(older.length, 6);
  await Promise.all(older.map((name) => chmod(join(DATA_DIR, name), 0o755)));
  await serve(t, { DATA_DIR });
  assert.equal((await runCommand(['backup', backup], { DATA_DIR })).code, 0);
  assert.deepEqual(await openToOthers(folder), ['data']);
});

test('remove-club deletes one club and its photos beside a running server, once told to', async (t) => {
  const database = await freshDatabase();
  const settings = { DATA_DIR: await scratchFolder(t), DATABASE_URL: database.url };
  const [doomed, kept] = [await prepareLoad(settings, 2), await prepareLoad(settings, 1)];
  const server = await serve(t, settings);
  t.after(database.drop);
  for (const load of [doomed, kept]) {
    const admin = clientOf(server, load.club.admin.token);
    for (const entry of load.race.entries) {
      assert.equal(await sendAndApprove(server, load, entry), null);
      await ok(admin.get(`/arrivals/${entry.signed.id}/photo?size=small`));
    }
  }
  const stranger = clientOf(server, doomed.club.admin.token);
  const { id } = doomed.club;
  await ok(stranger.post(`/clubs/${id}/champion-photos`, newPhoto()));
  const remove = (...given) => runCommand(['remove-club', ...given], settings);
  const filesIn = async (name) => (await readdir(join(settings.DATA_DIR, 'photos', name))).length;

  assert.match((await remove()).output, new RegExp(`^${id} .* Members: 13. Photos: 3.\n`));
  assert.deepEqual([(await remove(id)).code, await filesIn('originals')], [1, 4]);
  assert.match((await remove(id, '--yes')).output, /Photos deleted: 3/);
  assert.deepEqual([await filesIn('originals'), await filesIn('thumbnails')], [1, 1]);
  await refused(stranger.get(`/clubs/${id}`), 404);
  assert.match((await remove(id, '--yes')).output, /club was not found/);
  assert.equal((await runCommand(['audit', kept.race.id], settings)).code, 0);
});

test(
  'twenty 50-megapixel photos leave the server under 350 MB',
  { skip: process.platform !== 'linux' },
  async (t) => {
    const server = await serve(t, { DATA_DIR: await scratchFolder(t) });
    const memory = watchMemory(server);
    const admin = await signUp(server);
    const path = `/clubs/${(await createClub(admin)).id}/champion-photos`;
    for (const [height, options, status, length = 20] of [
      [5000, { progressive: true }, 413],
      [1300, { progressive: true, chromaSubsampling: '4:4:4' }, 200, 4],
      [5000, {}, 200],
    ]) {
      const photo = await drawing(10_000, height).jpeg(options).toBuffer();
      const replies = await Promise.all(Array.from({ length }, () => admin.post(path, photo)));
      assert.deepEqual(new Set(replies.map((reply) => reply.status)), new Set([status]));
    }
    t.diagnostic(`Peak: ${Math.ceil(memory.peakMb())} MB`);
    assert.ok(memory.peakMb() <= 350);
  },
);
