import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, ok } from './support/api.js';
import { newPhoto } from './support/arrivals.js';
import { clockEntry } from './support/crowd.js';
import { freshDatabase } from './support/database.js';
import { scratchFolder } from './support/scratch.js';
import { startCommand } from './support/command.js';
import { assertNothingLost, killUnderLoad, prepareLoad } from './support/underLoad.js';

const freshSettings = async (t) => {
  const { url, drop } = await freshDatabase();
  t.after(drop);
  return { DATA_DIR: await scratchFolder(t), DATABASE_URL: url };
};

test('nothing that was acknowledged is lost to kill -9 under load', async (t) => {
  const settings = await freshSettings(t);
  const load = await prepareLoad(settings, 400);
  for (const count of [20, 35, 50]) await killUnderLoad(settings, load, count);
  await assertNothingLost(settings, load);
});

test('SIGTERM finishes an upload in hand', async (t) => {
  const settings = await freshSettings(t);
  const load = await prepareLoad(settings, 1);
  const server = await startCommand('serve', settings);
  t.after(() => server.stop('SIGKILL'));
  const [entry] = load.race.entries;
  const owner = clientOf(server, entry.owner.token);
  const photo = newPhoto();
  const { id, record, signature } = clockEntry(entry, { photo });
  await ok(owner.post('/arrivals', { record, signature }));

  const form = new FormData();
  form.append('photo', new Blob([photo]), 'photo.jpg');
  const encoded = new Response(form);
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': encoded.headers.get('content-type'),
    expect: '100-continue',
  };
  const upload = request(`${server.url}/api/arrivals/${id}/photo`, { method: 'PUT', headers });
  await once(upload, 'continue');

  const exiting = server.stop('SIGTERM');
  while (await ok(owner.get('/ping')).catch(() => false)) await sleep(10);
  const [response] = await once(upload.end(Buffer.from(await encoded.arrayBuffer())), 'response');
  load.acknowledged.set(id, await new Response(response).json());
  assert.deepEqual([response.statusCode, (await exiting).code], [200, 0]);
  await assertNothingLost(settings, load);
});
