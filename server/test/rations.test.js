import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '#rules';
import { createTurns } from '../src/http/turns.js';
import { MB, measureDisk } from '../src/photos/reserve.js';
import { at, birdBody, clientOf, ok, refused, signUp } from './support/api.js';
import { drawing, newPhoto, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();
const rationed = await sharedServer({ dailyPhotoMb: 10 });
const atReserve = await sharedServer({ reserveMb: (await measureDisk(tmpdir())).sizeMb });

const championPhoto = ({ admin, club }, photo) =>
  admin.post(`/clubs/${club.id}/champion-photos`, photo);

const witness = async (day, photo) => {
  const capture = day.phone.clock(await day.enter(), at('08:20'), { photo });
  await day.setTime('08:20');
  await ok(day.phone.sendRecord(capture));
  return capture;
};

test('at the reserve photos are refused, records are taken, and health says so', async () => {
  const day = await raceDay(atReserve);
  const { status, headers, body } = await day.phone.sendPhoto(await witness(day));
  assert.deepEqual([status, headers.get('retry-after')], [503, '60']);
  assert.match(body.error.message, /no room for photos/);
  await refused(championPhoto(day, newPhoto()), 503);
  assert.deepEqual(await readdir(join(atReserve.context.photoDir, 'incoming')), []);

  const health = await ok(clientOf(atReserve).get('/health'));
  const { takingPhotos, takingRecords } = health.disk;
  assert.deepEqual([health.ok, takingPhotos, takingRecords], [false, false, true]);
  assert.equal((await ok(clientOf(server).get('/health'))).ok, true);
});

test("an account's photos stop at its daily allowance, and nothing else does", async () => {
  const day = await raceDay(rationed);
  const [first, second] = [
    await witness(day, newPhoto(6 * MB)),
    await witness(day, newPhoto(6 * MB)),
  ];
  await refused(day.phone.sendPhoto({ ...first, photo: second.photo }), 400);
  await ok(day.phone.sendPhoto(first));
  assert.match((await refused(day.phone.sendPhoto(second), 429)).message, /10 MB of photos/);
  await ok(day.phone.sendPhoto(await witness(day, newPhoto(4 * MB))));
  await refused(day.phone.sendPhoto(await witness(day)), 429);

  await ok(championPhoto(day, newPhoto(6 * MB)));
  await refused(championPhoto(day, newPhoto(6 * MB)), 429);
  rationed.set({ fixedTime: at('08:20') + DAY });
  await ok(day.phone.sendPhoto(second));
});

test('an account that has used up its changes can still read, and send an arrival', async () => {
  const day = await raceDay(rationed);
  const entry = await day.enter();
  const addPadded = (bytes) => day.fancier.post('/birds', birdBody({ padding: 'x'.repeat(bytes) }));
  for (let count = 0; count < 8; count += 1) await ok(addPadded(250_000));
  assert.match((await refused(addPadded(250_000), 429)).message, /2 MB of changes/);
  await ok(day.fancier.get('/birds'));
  assert.equal((await day.arrive(entry, '08:20')).status, 'uploaded');
});

test(
  "an account's stalled uploads hold 8 places, which nobody else needs",
  { timeout: 60_000 },
  async () => {
    const day = await raceDay(server);
    const { admin, club } = day;
    const headers = {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=cut',
    };
    const stalled = Array.from({ length: 30 }, () => {
      const url = `${server.url}/api/clubs/${club.id}/champion-photos`;
      const sending = request(url, { method: 'POST', agent: false, headers }).on('error', () => {});
      sending.write(
        '--cut\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nstart',
      );
      return sending;
    });
    const spooled = async () => (await readdir(join(server.context.photoDir, 'incoming'))).length;
    while ((await spooled()) < 8) await sleep(10);
    await ok(admin.get('/me'));
    await ok(day.phone.sendPhoto(await witness(day)));
    assert.equal(await spooled(), 8);

    stalled.forEach((sending) => sending.destroy());
    await Promise.all(Array.from({ length: 20 }, () => ok(championPhoto(day, newPhoto()))));
  },
);

test('small requests that each log a large race use up the allowance', async () => {
  const pointsLadder = Array.from({ length: 1000 }, (_, place) => 1_000_000 - place);
  const categories = Array.from({ length: 20 }, (_, it) => ({
    name: `Pool ${it}`,
    colour: `#FFCC${10 + it}`,
    pointsLadder,
  }));
  const { admin, race } = await raceDay(rationed, { categories });
  const path = `/races/${race.id}/entries-closure`;
  const statuses = new Set();
  for (let count = 0; count < 10; count += 1) {
    statuses.add((await admin.post(path)).status).add((await admin.delete(path)).status);
  }
  assert.deepEqual([...statuses], [200, 429]);
});

test('refused requests give their places back', { timeout: 60_000 }, async () => {
  const user = await signUp(server);
  await Promise.all(Array.from({ length: 40 }, () => refused(user.post('/birds', {}), 400)));
  await ok(user.post('/birds', birdBody()));
});

test('a record that comes during slow requests goes ahead of those that wait', async () => {
  const takeTurn = createTurns();
  const order = [];
  const slowly = (name) => () => {
    for (const until = performance.now() + 10; performance.now() < until;);
    if (order.push(name) === 1) setTimeout(() => takeTurn(slowly('record'), true));
  };
  ['a', 'b', 'c', 'd'].forEach((name) => takeTurn(slowly(name)));
  while (order.length < 5) await nextTurn();
  assert.ok(order.indexOf('record') <= 2, order.join());
});

test('a thumbnail for review goes ahead of the champion photos that wait', async () => {
  const day = await raceDay(server);
  const capture = await witness(day, await drawing(2000, 1500).png().toBuffer());
  await ok(day.phone.sendPhoto(capture));
  const large = await drawing(10_000, 5000).jpeg().toBuffer();
  let finished = 0;
  const uploads = Array.from({ length: 6 }, () =>
    ok(championPhoto(day, large)).then(() => (finished += 1)),
  );
  await Promise.race(uploads);
  await ok(day.fancier.get(`/arrivals/${capture.id}/photo?size=small`));
  assert.ok(finished < uploads.length, 'The thumbnail came last');
  await Promise.all(uploads);
});
