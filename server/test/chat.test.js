import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ok, refused, startLine } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = async () => {
  const { admin, fancier, race } = await startLine(server);
  const path = `/races/${race.id}/messages`;
  const say = (text, id = randomUUID(), user = fancier) => user.post(path, { id, text });
  const read = async (query = '') => {
    const { items, more } = await ok(admin.get(path + query));
    return [items.map(({ text }) => text).join(''), more];
  };
  return { admin, path, say, read };
};

test('messages are read as the latest, or before or after a number, oldest first', async () => {
  const { admin, path, say, read } = await begin();
  assert.deepEqual(await read(), ['', false]);
  for (const text of 'abcde') await ok(say(text));
  assert.deepEqual(await read('?limit=2'), ['de', true]);
  assert.deepEqual(await read('?before=4&limit=3'), ['abc', false]);
  assert.deepEqual(await read('?after=0&limit=2'), ['ab', true]);
  assert.deepEqual(await read('?after=3'), ['de', false]);
  assert.deepEqual(await read('?after=5'), ['', false]);
  await refused(admin.get(`${path}?after=1&before=3`), 400);
});

test('a message that is sent again arrives once, and its id serves nobody else', async () => {
  const { admin, say, read } = await begin();
  const id = randomUUID();
  const [first, ...again] = await Promise.all([1, 2, 3].map(() => ok(say('Home', id))));
  assert.deepEqual(again, [first, first]);
  await refused(say('Mine', id, admin), 409);
  await refused((await begin()).say('Elsewhere', id), 409);
  assert.deepEqual(await read(), ['Home', false]);
});

test('a message has 1 to 500 characters, and stays as it was typed', async () => {
  const { say } = await begin();
  for (const text of ['🐦'.repeat(500), `<b>'; -- \${x}\nவணக்கம்`]) {
    assert.equal((await ok(say(text))).text, text);
  }
  for (const text of ['a'.repeat(501), ' ']) assert.ok((await refused(say(text), 400)).fields.text);
});
