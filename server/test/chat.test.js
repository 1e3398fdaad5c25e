import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '#rules';
import { MESSAGES_A_DAY, sendMessage } from '../src/features/chat/service.js';
import { at, ok, openRace, raceBody, refused, startLine } from './support/api.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = async () => {
  const { admin, club, fancier, race } = await startLine(server);
  const path = `/races/${race.id}/messages`;
  const say = (text, id = randomUUID(), user = fancier) => user.post(path, { id, text });
  const read = async (query = '') => {
    const { items, more } = await ok(admin.get(path + query));
    return [items.map(({ text }) => text).join(''), more];
  };
  return { admin, club, fancier, race, path, say, read };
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

test('a message keeps when it was written, unless that cannot be true', async () => {
  const { admin, path } = await begin();
  server.set({ fixedTime: at('09:00') });
  const kept = async (writtenAt) =>
    (await ok(admin.post(path, { id: randomUUID(), text: 'Home', writtenAt }))).writtenAt;
  assert.equal(await kept(at('08:20')), at('08:20'));
  for (const wrong of [undefined, null, 0, at('09:01')]) assert.equal(await kept(wrong), null);
});

test("a club's chats give each published race's last message, latest first", async () => {
  const { admin, club, fancier, race, say } = await begin();
  const sayIn = ({ id }) =>
    ok(admin.post(`/races/${id}/messages`, { id: randomUUID(), text: 'Hello' }));
  await sayIn(await ok(admin.post(`/clubs/${club.id}/races`, raceBody())));
  await openRace(admin, club);
  await sayIn(race);
  const other = await sayIn(await openRace(admin, club));
  server.set({ fixedTime: at('06:05') });
  const last = await ok(say('Last'));
  assert.deepEqual(
    (await ok(fancier.get(`/clubs/${club.id}/chats`))).items,
    [last, other].map(({ raceId, id, userId, sentAt }) => ({
      raceId,
      messageId: id,
      userId,
      sentAt,
    })),
  );
});

test('an account sends only so many messages in a day, and a retry is not one more', async () => {
  const { admin, fancier, race, say } = await begin();
  const { id } = await ok(say('First'));
  const caller = { raceId: race.id, userId: fancier.id };
  for (let sent = 1; sent < MESSAGES_A_DAY; sent += 1) {
    await sendMessage(server.context, caller, { id: randomUUID(), text: 'More' });
  }
  assert.match((await refused(say('Over'), 409)).message, /1,000 messages in a day/);
  await ok(say('First', id));
  await ok(say('Mine', randomUUID(), admin));
  server.set({ fixedTime: at('06:00') + DAY });
  await ok(say('Next day'));
});
