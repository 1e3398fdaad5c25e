import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../src/config.js';
import { clientOf, ok, PASSWORD, refused, signUp } from './support/api.js';
import { newPhone, reviewer } from './support/arrivals.js';
import { runCommand, startCommand } from './support/command.js';
import { freshDatabase } from './support/database.js';
import { scratchFolder } from './support/scratch.js';

const start = async (t, command, settings) => {
  const server = await startCommand(command, settings);
  t.after(() => server.stop('SIGKILL'));
  return server;
};

const signIn = async (server, login, password = PASSWORD) => {
  const { token, user } = await ok(clientOf(server).post('/sessions', { login, password }));
  return { ...user, ...clientOf(server, token) };
};

test('a wrong setting is named', () => {
  const wrong = {
    HOST: ['a b'],
    PORT: ['65536', '-1', '80a'],
    DATABASE_URL: ['mysql://sample:secret@db'],
    NTP_HOST: ['a:b', 'ntp://a'],
    DEFAULT_REGION: ['India'],
    TRUST_PROXY: ['true', '10.0.0.0/33'],
    LOG_LEVEL: ['loud'],
    RATE_LIMIT: ['59'],
    DAILY_PHOTO_MB: ['9'],
    DISK_RESERVE_MB: ['1 GB'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      const isNamed = ({ message }) => message.startsWith(name) && !message.includes('secret');
      assert.throws(() => readConfig({ [name]: value }), isNamed, value);
    }
  }
  const config = readConfig({ PORT: '', DEFAULT_REGION: 'be', TRUST_PROXY: '::1, 10.0.0.0/8' });
  assert.deepEqual(
    [config.host, config.port, config.defaultRegion, config.trustProxy],
    ['127.0.0.1', 3000, 'BE', ['::1', '10.0.0.0/8']],
  );
});

test('a setting that cannot be used stops the command, with its name and no stack', async (t) => {
  const folder = await scratchFolder(t);
  const file = join(folder, 'file');
  await writeFile(file, '');
  const running = await start(t, 'serve', { DATA_DIR: join(folder, 'running') });
  for (const [name, value] of [
    ['PORT', 'eighty'],
    ['PORT', new URL(running.url).port],
    ['DATA_DIR', file],
    ['PHOTO_DIR', file],
    ['DATABASE_URL', `postgres://sample@${encodeURIComponent(folder)}/none`],
  ]) {
    const { code, output } = await runCommand(['serve'], { DATA_DIR: folder, [name]: value });
    assert.equal(code, 1);
    assert.match(output, new RegExp(`^pigeon-race: .*${name}.*\\n$`));
  }
  const { output } = await runCommand(['backup', folder], { DATA_DIR: join(folder, 'typo') });
  assert.match(output, /Check DATA_DIR/);
});

test('SIGTERM finishes a request in hand, and its write outlives the process', async (t) => {
  const settings = { DATA_DIR: await scratchFolder(t) };
  const server = await start(t, 'serve', settings);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const call = request(`${server.url}/api/accounts`, { method: 'POST', headers });
  await once(call, 'continue');

  const stopping = server.stop();
  const isListening = () => fetch(`${server.url}/api/ping`).then(Boolean, () => false);
  while (await isListening()) await sleep(20);
  call.end(JSON.stringify({ login: 'late@example.org', password: PASSWORD }));
  const [reply] = await once(call, 'response');
  assert.deepEqual([reply.resume().statusCode, (await stopping).code], [200, 0]);
  await signIn(await start(t, 'serve', settings), 'late@example.org');
});

test("reset-password works beside a running server, and signs the user's phones out", async (t) => {
  const database = await freshDatabase();
  const settings = { DATA_DIR: await scratchFolder(t), DATABASE_URL: database.url };
  const server = await start(t, 'serve', settings);
  t.after(database.drop);
  const user = await signUp(server, { login: '98400 12345' });
  const { output } = await runCommand(['reset-password', '098400-12345'], settings);
  await refused(user.get('/me'), 401);
  await signIn(server, user.login, /New password: (\S+)/.exec(output)[1]);
  const unknown = await runCommand(['reset-password', 'nobody@example.org'], settings);
  assert.deepEqual([unknown.code, /no account/.test(unknown.output)], [1, true]);
});

test('the demo can be raced, passes the audit from a backup, and leaves nothing', async (t) => {
  const [temporary, backup] = [await scratchFolder(t), await scratchFolder(t)];
  const ignored = { HOST: 'not a host', DATABASE_URL: 'not a url' };
  const server = await start(t, 'demo', { TMPDIR: temporary, ...ignored });
  const fancier = await signIn(server, 'fancier@example.org');
  const admin = await signIn(server, 'admin@example.org');
  const [race] = (await ok(fancier.get('/me/races'))).items;
  const { items: races } = await ok(admin.get(`/clubs/${race.clubId}/races`));
  assert.deepEqual(
    races.map(({ status }) => status),
    ['open', 'live', 'closed'],
  );
  const review = reviewer(admin, race);
  const waiting = (await review.cards()).map(({ status }) => status);
  assert.deepEqual(waiting, ['flagged', 'flagged', 'uploaded']);

  const DATA_DIR = join(temporary, (await readdir(temporary))[0]);
  assert.equal((await runCommand(['backup', backup], { DATA_DIR })).code, 0);
  assert.match((await runCommand(['audit'], { DATA_DIR: backup })).output, new RegExp(race.id));
  const audit = () => runCommand(['audit', race.id], { DATA_DIR: backup });
  assert.deepEqual(await audit(), {
    code: 0,
    output: 'Sample Coast Race. Arrivals: 6. Photos: 6.\nNo differences.\n',
  });
  await writeFile(join(backup, 'photos', 'originals', (await review.cards())[0].photoKey), 'other');
  assert.equal((await audit()).code, 2);

  const phone = await newPhone(fancier);
  const arrival = await phone.send(
    phone.clock(race.entries.at(-1), Date.now(), { platform: 'web' }),
  );
  const { flags, position } = await ok(review.approve(arrival));
  assert.deepEqual([flags, position], [[], 4]);
  assert.equal((await server.stop('SIGINT')).code, 0);
  assert.deepEqual(await readdir(temporary), []);
});
