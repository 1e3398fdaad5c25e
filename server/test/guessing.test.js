import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { resetPassword } from '../src/features/accounts/service.js';
import { at, clientOf, ok, PASSWORD, refused, signUp } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';

const BEHIND_PROXY = { trustProxy: ['127.0.0.1'] };
const server = await sharedServer(BEHIND_PROXY);
const realCost = await sharedServer({
  ...BEHIND_PROXY,
  passwordCost: undefined,
  passwordsFromOneCaller: undefined,
});

const HOME = '127.0.0.1';
const from = (address, path, body, to = server) =>
  clientOf(to).call('POST', path, body, { 'x-forwarded-for': address });
const signIn = (address, login, password = PASSWORD) =>
  from(address, '/sessions', { login, password });
const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const countOf = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

test('ten wrong passwords shut out only the address that sent them', async () => {
  const { login } = await signUp(server);
  const guesses = await times(50, () => signIn('192.0.2.1', login, 'guess'));
  assert.deepEqual([countOf(guesses, 400), countOf(guesses, 429)], [10, 40]);
  await refused(signIn('192.0.2.1', login), 429);
  await ok(signIn(HOME, login));
  await ok(signIn('192.0.2.2', login));
  await refused(signIn('192.0.2.1', login, 'guess'), 429);
});

test('the addresses of one IPv6 host count as one', async () => {
  const { login } = await signUp(server);
  const guesses = await times(20, (it) => signIn(`2001:db8::${it + 1}`, login, 'guess'));
  assert.equal(countOf(guesses, 400), 10);
});

test('guesses from many addresses stop at 30, and the owner gets in from where she has been', async () => {
  server.set({ fixedTime: at('06:00') });
  const user = await signUp(server);
  await ok(signIn('198.51.100.1', user.login));
  const roaming = { 'x-forwarded-for': '198.51.100.2' };
  await ok(user.call('DELETE', '/sessions/current', undefined, roaming));

  server.set({ fixedTime: at('07:00') });
  const guesses = await times(80, (it) => signIn(`192.0.2.${it}`, user.login, 'guess'));
  assert.deepEqual([countOf(guesses, 400), countOf(guesses, 429)], [30, 50]);
  for (const known of [HOME, '198.51.100.1', '198.51.100.2']) await ok(signIn(known, user.login));
  await refused(signIn('192.0.2.200', user.login), 429);
  server.set({ fixedTime: at('07:15') });
  await ok(signIn('192.0.2.200', user.login));
});

test("a reset's password gets in even from the guesser's own address, until it is changed", async () => {
  const { login } = await signUp(server);
  const { password } = await resetPassword(server.context, login);
  const guessTen = () => times(10, () => signIn(HOME, login, 'guess'));
  await guessTen();
  await refused(signIn(HOME, login, 'guess'), 429);
  const user = clientOf(server, (await ok(signIn(HOME, login, password))).token);

  await guessTen();
  await ok(user.put('/me/password', { currentPassword: password, newPassword: PASSWORD }));
  await refused(signIn(HOME, login), 429);
});

test('a phone that is signed in gets ten guesses at the current password', async () => {
  const user = await signUp(server);
  const change = { currentPassword: 'guess', newPassword: 'another password' };
  assert.equal(countOf(await times(12, () => user.put('/me/password', change)), 429), 2);
  await ok(signIn(HOME, user.login));
});

test('a change of password that is sent again succeeds, afterwards or at the same time', async () => {
  const user = await signUp(server);
  const change = { currentPassword: PASSWORD, newPassword: 'another password' };
  await times(2, () => ok(user.put('/me/password', change)));
  await ok(user.put('/me/password', change));
  await refused(user.put('/me/password', { ...change, newPassword: 'a third password' }), 400);
  await ok(signIn(HOME, user.login, change.newPassword));
});

test('an account keeps its 50 newest sessions', async () => {
  server.set({ fixedTime: at('06:00') });
  const user = await signUp(server);
  server.set({ fixedTime: at('06:01') });
  for (let count = 1; count < 50; count += 1) await ok(signIn(HOME, user.login));
  await ok(user.get('/me'));
  await ok(clientOf(server, (await ok(signIn(HOME, user.login))).token).get('/me'));
  await refused(user.get('/me'), 401);
});

test('of 100 sign-ups at once the excess is turned away, and a sign-in goes ahead of the rest', async () => {
  const { login } = await signUp(realCost);
  let made = 0;
  let resolve;
  const isFull = new Promise((settle) => (resolve = settle));
  const signUps = times(100, async () => {
    const account = { login: `${randomUUID()}@example.org`, password: PASSWORD };
    const reply = await from(HOME, '/accounts', account, realCost);
    if (reply.status === 200) made += 1;
    else resolve(reply);
    return reply;
  });
  const { status, headers } = await isFull;
  assert.deepEqual([status, headers.get('retry-after')], [429, '5']);
  const madeBefore = made;
  await ok(from(HOME, '/sessions', { login, password: PASSWORD }, realCost));
  assert.ok(made - madeBefore < 15, `${made - madeBefore} sign-ups went first`);
  assert.equal(countOf(await signUps, 429), 100 - made);
});
