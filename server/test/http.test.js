import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY } from '#rules';
import { at, birdBody, clientOf, ok, refused, signUp } from './support/api.js';
import { newFolder, removeFolder } from './support/scratch.js';
import { sharedServer } from './support/sharedServer.js';

const webDir = await newFolder();
await mkdir(join(webDir, 'assets'));
await writeFile(join(webDir, 'index.html'), 'the app');
await writeFile(join(webDir, 'assets/app-1a2b.js'), 'plain');
await writeFile(join(webDir, 'assets/app-1a2b.js.gz'), gzipSync('compressed'));
after(() => removeFolder(webDir));

const server = await sharedServer({ webDir });

test("the web app's screens all get its page, which is never stale", async () => {
  for (const path of ['/', '/invite/Ab-c_9', '/clubs/1?near=13.08']) {
    const reply = await fetch(server.url + path);
    const seen = [reply.status, await reply.text(), reply.headers.get('cache-control')];
    assert.deepEqual(seen, [200, 'the app', 'no-cache'], path);
    assert.equal(reply.headers.get('referrer-policy'), 'no-referrer');
    const policy = reply.headers.get('content-security-policy');
    assert.match(policy, /script-src 'self';/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  }
});

test('a built file is sent compressed and kept for good', async () => {
  const reply = await fetch(`${server.url}/assets/app-1a2b.js`);
  assert.equal(await reply.text(), 'compressed');
  assert.match(reply.headers.get('cache-control'), /immutable/);
});

test('a missing file or route is a 404, never the page', async () => {
  for (const path of ['/api', '/api/nothing', '/assets/old-9z.js', '/favicon.ico']) {
    const reply = await fetch(server.url + path);
    assert.deepEqual([reply.status, (await reply.json()).error.code], [404, 'not-found'], path);
  }
});

test('a call with no body may name any content type', async () => {
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const user = await signUp(server);
    await ok(user.call('DELETE', '/sessions/current', undefined, { 'content-type': type }));
  }
});

test('a full disk or a busy database is a 503 to retry, and a fault gives no details', async (t) => {
  const user = await signUp(server);
  const failWith = (code, syscall) => {
    const fail = () => Promise.reject(Object.assign(new Error('Inner detail'), { code, syscall }));
    t.mock.method(server.context.db, 'write', fail, { times: 1 });
    return user.post('/birds', birdBody());
  };
  for (const code of [
    'ENOSPC',
    'SQLITE_FULL',
    'SQLITE_BUSY',
    'SQLITE_IOERR_WRITE',
    '53100',
    '55000',
  ]) {
    const { status, headers } = await failWith(code);
    assert.deepEqual([status, headers.get('retry-after')], [503, '5'], code);
  }
  await refused(failWith('ENOENT', 'connect'), 503);
  assert.doesNotMatch((await refused(failWith('OTHER'), 500)).message, /Inner/);
});

test('a forked stand-in takes its switches from its parent, and ends with it', async (t) => {
  const child = fork(new URL('support/standInProcess.js', import.meta.url));
  t.after(() => child.kill());
  const [standIn] = await once(child, 'message');
  const set = async (switches) => {
    child.send({ id: 1, reset: true, set: switches });
    assert.deepEqual((await once(child, 'message'))[0], { id: 1 });
  };
  const user = await signUp(standIn);
  await set({ failing: true });
  await refused(user.get('/me'), 503);
  await set({ unauthorised: true });
  await refused(user.get('/me'), 401);
  const serverTime = async () => (await ok(clientOf(standIn).get('/time'))).now;
  const dayAhead = Date.now() + DAY;
  await set({ clockOffsetMs: DAY });
  assert.ok((await serverTime()) >= dayAhead);
  await set({ fixedTime: at('08:20') });
  assert.equal(await serverTime(), at('08:20'));
  await set({ delayMs: 600_000 });
  const signal = AbortSignal.timeout(100);
  await assert.rejects(fetch(`${standIn.url}/api/ping`, { signal }), { name: 'TimeoutError' });
  child.disconnect();
  assert.equal((await once(child, 'exit'))[0], 0);
});
