import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, ok, refused } from './support/api.js';
import { drawing, flagNames, newPhoto } from './support/arrivals.js';
import { auditedDay } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = (t, changes) => auditedDay(t, server, changes);

test("a card says where the bird would stand on the server's time", async (t) => {
  const day = await begin(t);
  const entries = [await day.enter(), await day.enter(), await day.enter(), await day.enter()];
  const offline = day.phone.clock(entries.pop(), at('08:10'));
  const placed = [];
  for (const [index, entry] of entries.entries())
    placed.push(await day.place(entry, `08:2${index}`));
  assert.equal(placed[0].positionIfTimedAtReceipt, 1);
  await day.setTime('09:00');
  const card = await ok(day.approve(await day.phone.send(offline)));
  assert.deepEqual([card.position, card.positionIfTimedAtReceipt], [1, 4]);
});

test('review finds a card by its ring or its owner', async (t) => {
  const day = await begin(t);
  const [entry, rival] = [await day.enter(), await day.rival()];
  await ok(rival.put('/me', { displayName: 'Émile Sample', loftName: 'Sample', loft: rival.loft }));
  await day.arrive(entry, '08:20');
  await day.arrive(rival.entry, '08:21', { from: rival.phone });
  const find = async (text) =>
    (await ok(day.admin.get(`${day.path}/review?search=${encodeURIComponent(text)}`))).items.map(
      ({ ring }) => ring,
    );
  assert.deepEqual(await find(entry.ring.slice(3).replace('-', ' ')), [entry.ring]);
  assert.deepEqual([await find('emile'), await find('%')], [[rival.entry.ring], []]);
});

const wholeJpeg = await drawing(1200, 900).jpeg().toBuffer();
const BROKEN_PHOTOS = {
  '24 bytes of PNG header': (await drawing(64, 48).png().toBuffer()).subarray(0, 24),
  'a cut-off JPEG': wholeJpeg.subarray(0, wholeJpeg.length / 2),
};

for (const [name, photo] of Object.entries(BROKEN_PHOTOS)) {
  test(`${name} counts as a missing photo, and the card says so`, async (t) => {
    const day = await begin(t);
    const [entry, sound] = [await day.enter(), await day.enter()];
    await ok(day.fix.basket(entry, '4711'));
    await day.setTime('08:20');
    const capture = day.phone.clock(entry, at('08:20'), { photo });
    await ok(day.phone.sendRecord(capture));
    await day.phone.sendPhoto(capture);
    const read = () => ok(day.admin.get(`/arrivals/${capture.id}/review`));
    assert.match((await refused(day.approve(await read()), 409)).message, /photo cannot be read/);
    const card = await read();
    assert.deepEqual([card.photoDamaged, card.photoKey, card.seal], [true, null, null]);
    assert.deepEqual(flagNames(await ok(day.approve(card, { withoutPhoto: true }))), [
      'photo missing',
    ]);
    assert.equal((await day.place(sound, '08:21', { photo: newPhoto() })).photoDamaged, false);
  });
}
