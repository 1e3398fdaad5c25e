import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { LIMITS } from '#rules';
import { at, ok, refused } from './support/api.js';
import { drawing, flagNames, newPhoto, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();
const day = await raceDay(server);

const PART_HEAD = '--cut\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const FORM = { 'content-type': 'multipart/form-data; boundary=cut' };

const recordFor = async (photo) => {
  const capture = day.phone.clock(await day.enter(), at('08:20'), { photo });
  await day.setTime('08:20');
  await ok(day.phone.sendRecord(capture));
  return { ...capture, path: `/arrivals/${capture.id}/photo` };
};

const upload = async (photo) => day.phone.sendPhoto(await recordFor(photo));

/** An upload whose body the test writes itself. */
const begin = ({ path }, headers) => {
  const authorization = `Bearer ${day.fancier.token}`;
  const options = { method: 'PUT', agent: false, headers: { authorization, ...FORM, ...headers } };
  return request(`${server.url}/api${path}`, options).on('error', () => {});
};

const statusOf = async (sending) => {
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  return statusCode;
};

const unfinishedUploads = async (count) => {
  const folder = join(server.context.photoDir, 'incoming');
  while ((await readdir(folder)).length !== count) await sleep(10);
};

/** A small JPEG whose header claims this size, which is all that is read at upload. */
const claiming = (width, height) => {
  const photo = newPhoto();
  const frame = photo.indexOf(Buffer.of(0xff, 0xc0));
  photo.writeUInt16BE(height, frame + 5);
  photo.writeUInt16BE(width, frame + 7);
  return photo;
};

test('a photo may have 10 MB, and not a byte more', async () => {
  await ok(upload(newPhoto(LIMITS.photoBytes)));
  assert.match((await refused(upload(newPhoto(LIMITS.photoBytes + 1)), 413)).message, /10 MB/);
});

test('a photo that is too large is refused without waiting for the rest of it', async () => {
  const capture = await recordFor(newPhoto());
  const declared = begin(capture, { 'content-length': 2 ** 30 });
  declared.write(PART_HEAD);
  assert.equal(await statusOf(declared), 413);

  const endless = begin(capture);
  endless.write(PART_HEAD);
  endless.write(newPhoto(LIMITS.photoBytes + 100));
  assert.equal(await statusOf(endless), 413);
});

test('a refused upload can still be sent to its end', { timeout: 60_000 }, async () => {
  const sending = begin(await recordFor(newPhoto()), { connection: 'keep-alive' });
  const replying = once(sending, 'response');
  await once(sending.end(PART_HEAD + 'not a photo'.repeat(2_000_000)), 'finish');
  assert.equal((await replying)[0].statusCode, 413);
  sending.destroy();
});

test('a photo may have 50 megapixels, and no more', async () => {
  await ok(upload(claiming(10_000, 5000)));
  assert.match((await refused(upload(claiming(10_000, 5001)), 413)).message, /50 megapixels/);
  await refused(upload(claiming(65_000, 65_000)), 413);
});

test('a photo is a JPEG or a PNG by its content, whatever it is called', async () => {
  const png = await recordFor(await drawing(40, 30).png().toBuffer());
  await ok(day.phone.sendPhoto(png));
  assert.equal((await day.admin.get(png.path)).headers.get('content-type'), 'image/png');

  const others = [
    await drawing(40, 30).webp().toBuffer(),
    await drawing(40, 30).gif().toBuffer(),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    newPhoto().subarray(0, 20),
    Buffer.alloc(0),
  ];
  for (const photo of others) assert.ok((await refused(upload(photo), 415)).fields.photo);
});

test('a body that is not a form with a photo is refused', async () => {
  const capture = await recordFor(newPhoto());
  await refused(day.fancier.put(capture.path), 400);
  await refused(day.fancier.put(capture.path, { photo: 'text' }), 400);
  assert.equal(await statusOf(begin(capture).end(`${PART_HEAD}cut short`)), 408);
  const bodies = ['nonsense', `${PART_HEAD.replace('photo', 'x')}\r\n--cut--`];
  for (const body of bodies) assert.equal(await statusOf(begin(capture).end(body)), 400, body);
});

test('an upload that breaks off leaves nothing behind', { timeout: 60_000 }, async () => {
  const capture = await recordFor(newPhoto(200_000));
  const sending = begin(capture);
  sending.write(PART_HEAD);
  sending.write(capture.photo.subarray(0, 100_000));
  await unfinishedUploads(1);
  sending.destroy();
  await unfinishedUploads(0);
  assert.equal((await day.card(capture)).photoKey, null);
  assert.ok((await ok(day.phone.sendPhoto(capture))).photoKey);
});

test('a thumbnail is small, upright and free of EXIF data', async () => {
  const photo = await drawing(1600, 1200).jpeg().withMetadata({ orientation: 6 }).toBuffer();
  const capture = await recordFor(photo);
  await ok(day.phone.sendPhoto(capture));
  const views = await Promise.all(
    [1, 2].map(() => ok(day.admin.get(`${capture.path}?size=small`))),
  );
  const { width, height, exif } = await sharp(views[0]).metadata();
  assert.deepEqual([width, height, exif, views[1]], [480, 640, undefined, views[0]]);
  assert.deepEqual(await ok(day.fancier.get(capture.path)), photo);
});

test("naming another fancier's photo gives no access to it", async () => {
  const theirs = await recordFor(newPhoto());
  await ok(day.phone.sendPhoto(theirs));
  const rival = await day.rival();
  const copy = rival.phone.clock(rival.entry, at('08:20'), { photo: theirs.photo });
  await day.setTime('08:20');
  const arrival = await ok(rival.phone.sendRecord(copy));
  await ok(day.phone.sendPhoto(theirs));
  assert.deepEqual([arrival.photoKey, flagNames(arrival)], [null, ['reused photo']]);
  await refused(rival.get(`/arrivals/${copy.id}/photo`), 404);
  await refused(rival.get(`/arrivals/${copy.id}/photo?size=small`), 404);
  await refused(rival.get(theirs.path), 403);
});

test("one upload also serves its owner's records that come later", async () => {
  const first = await recordFor(newPhoto());
  await ok(day.phone.sendPhoto(first));
  const later = await recordFor(first.photo);
  assert.deepEqual(await ok(day.fancier.get(later.path)), first.photo);
});
