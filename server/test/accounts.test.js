import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { hashPassword, matchesPassword } from '../src/features/accounts/passwords.js';
import { at, clientOf, ok, PASSWORD, refused, signUp } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';
import { startStandIn } from './support/standIn.js';

const server = await sharedServer();
const visitor = clientOf(server);
const register = (login, password = PASSWORD) => visitor.post('/accounts', { login, password });
const signIn = (login, password = PASSWORD) => visitor.post('/sessions', { login, password });

beforeEach(server.reset);

test('a phone number is one account, however it is typed', async () => {
  const { user } = await ok(register('98400 12345'));
  assert.deepEqual([user.phone, user.email, user.loft], ['+919840012345', null, null]);
  const ways = ['098400-12345', '+91 9840012345', '\u202a+91\u00a098400\u201112345\u202c'];
  for (const login of [...ways, '(0) 98400.12345', '0091 98400 12345']) {
    assert.equal((await ok(signIn(login))).user.id, user.id, login);
    assert.ok((await refused(register(login), 409)).fields.login);
  }
});

test('DEFAULT_REGION gives the country of a number without one', async (t) => {
  const belgian = await startStandIn({ defaultRegion: 'BE' });
  t.after(belgian.close);
  assert.equal((await signUp(belgian, { login: '0470 12 34 56' })).phone, '+32470123456');
});

test('e-mails that differ in case or outer spaces are one account', async () => {
  const { user } = await ok(register(' Sample@Example.ORG '));
  assert.equal(user.email, 'sample@example.org');
  assert.equal((await ok(signIn('SAMPLE@example.org'))).user.id, user.id);
});

test('a login that is neither, or a short password, is refused at its field', async () => {
  for (const login of ['12', 'sample', 'sample@', 'a b@example.org', '98400 12345 x', '']) {
    assert.ok((await refused(register(login), 400)).fields.login, login);
  }
  assert.ok((await refused(register('short@example.org', '1234567'), 400)).fields.password);
  await ok(register('short@example.org', '12345678'));
});

test('a wrong password and an unknown login get the same answer', async () => {
  const { login } = await signUp(server);
  const wrong = await refused(signIn(login, 'not the password'), 400);
  assert.ok(wrong.fields.password);
  assert.deepEqual(await refused(signIn('unknown@example.org'), 400), wrong);
});

test('neither a password nor a token is stored', async () => {
  const { token } = await signUp(server);
  for (const table of ['users', 'sessions']) {
    const stored = JSON.stringify(await server.context.db.selectFrom(table).selectAll().execute());
    assert.ok(!stored.includes(token) && !stored.includes(PASSWORD));
  }
});

test('a password is salted, and matches however its accents are encoded', async () => {
  const [one, other] = await Promise.all([hashPassword('caf\u00e9'), hashPassword('caf\u00e9')]);
  assert.match(one, /^scrypt\$16384\$8\$5\$/);
  assert.notEqual(one, other);
  assert.equal(await matchesPassword('cafe\u0301', one), true);
  assert.equal(await matchesPassword('cafe', one), false);
});

test('ten wrong guesses shut a login for 15 minutes, even if sent at once', async () => {
  server.set({ fixedTime: at('06:00') });
  const [user, neighbour] = [await signUp(server), await signUp(server)];
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(user.login, 'guess')));
  assert.equal(guesses.filter(({ status }) => status === 400).length, 10);

  server.set({ fixedTime: at('06:14') });
  const shut = await signIn(user.login.toUpperCase());
  assert.deepEqual([shut.status, shut.headers.get('retry-after')], [429, '60']);
  await ok(signIn(neighbour.login));
  await ok(user.get('/me'));
  server.set({ fixedTime: at('06:15') });
  await ok(signIn(user.login));
});

test('the right password clears the count of guesses', async () => {
  const { login } = await signUp(server);
  for (let round = 0; round < 2; round += 1) {
    for (let guess = 0; guess < 9; guess += 1) await refused(signIn(login, 'guess'), 400);
    await ok(signIn(login));
  }
});

test('signing out revokes that token alone', async () => {
  const user = await signUp(server);
  const other = clientOf(server, (await ok(signIn(user.login))).token);
  assert.equal((await user.delete('/sessions/current')).status, 204);
  await refused(user.get('/me'), 401);
  await ok(other.get('/me'));
});

test('a change of password needs the old one, and signs the other phones out', async () => {
  const user = await signUp(server);
  const other = clientOf(server, (await ok(signIn(user.login))).token);
  const change = (currentPassword) =>
    user.put('/me/password', { currentPassword, newPassword: 'another password' });
  assert.ok((await refused(change('guess'), 400)).fields.currentPassword);
  await ok(change(PASSWORD));
  await ok(user.get('/me'));
  await refused(other.get('/me'), 401);
  await refused(signIn(user.login), 400);
  await ok(signIn(user.login, 'another password'));
});

test('a profile takes names in any script, and coordinates as they are typed', async () => {
  const displayName = 'José முருகன் राम';
  const user = await signUp(server, { displayName, loft: `13°4'57.72"N 80°16'14.52"E` });
  const { loft, ...saved } = await ok(user.get('/me'));
  assert.equal(saved.displayName, displayName);
  assert.deepEqual([loft.lat.toFixed(6), loft.lng.toFixed(6)], ['13.082700', '80.270700']);
  const { fields } = await refused(user.put('/me', { ...saved, loft: '13,08' }), 400);
  assert.match(fields.loft, /decimal marks/);
});
