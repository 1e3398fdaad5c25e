import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#rules';
import { clientOf, ok, refused } from './support/api.js';
import { flagNames, newPhoto, reviewer } from './support/arrivals.js';
import { startCommand } from './support/command.js';
import { clockEntry } from './support/crowd.js';
import { startNtpServer } from './support/ntpServer.js';
import { scratchFolder } from './support/scratch.js';
import { prepareLoad, sendAndApprove } from './support/underLoad.js';

// Only a real server process on SQLite has the thread.

const serve = async (t, settings) => {
  const server = await startCommand('serve', settings);
  t.after(() => server.stop('SIGKILL'));
  return server;
};

test("the thread's refusals reach the phone whole, and undo nothing beside them", async (t) => {
  const settings = { DATA_DIR: await scratchFolder(t) };
  const load = await prepareLoad(settings, 40);
  const server = await serve(t, settings);
  const [first, ...others] = load.race.entries;
  const send = (entry, sender = entry.owner) =>
    clientOf(server, sender.token).post('/arrivals', clockEntry(entry, { photo: newPhoto() }));

  const [attempts, foreign, honest] = await Promise.all([
    Promise.all(Array.from({ length: 25 }, () => send(first))),
    refused(send({ ...first, owner: others[0].owner }), 403),
    Promise.all(others.map((entry) => sendAndApprove(server, load, entry))),
  ]);
  const errors = attempts.flatMap(({ body }) => body.error ?? []);
  assert.deepEqual([errors.length, errors[0].code, foreign.code], [5, 'conflict', 'forbidden']);
  assert.match(errors[0].message, /20 times/);
  assert.deepEqual(new Set(honest), new Set([null]));
});

test('a server that restarts onto true time stores the step, and flags what it had taken', async (t) => {
  const behaviour = { leap: 3, now: () => Date.now() + HOUR };
  const { host, port } = await startNtpServer(t, behaviour);
  const settings = { DATA_DIR: await scratchFolder(t), NTP_HOST: `${host}:${port}` };
  const load = await prepareLoad(settings, 1);
  const astray = await serve(t, settings);
  assert.equal(await sendAndApprove(astray, load, load.race.entries[0]), null);
  await astray.stop('SIGKILL');

  behaviour.leap = 0;
  const admin = clientOf(await serve(t, settings), load.club.admin.token);
  const { clockSteps } = await ok(admin.get(`/races/${load.race.id}`));
  assert.deepEqual(
    clockSteps.map(({ byMs }) => Math.round(byMs / HOUR)),
    [1],
  );
  const [card] = await reviewer(admin, load.race).cards();
  assert.deepEqual(flagNames(card), ['server clock changed']);
});
