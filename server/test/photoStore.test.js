import assert from 'node:assert/strict';
import { hash, randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { openPhotoStore } from '../src/photos/store.js';
import { drawing, newPhoto } from './support/arrivals.js';
import { scratchFolder } from './support/scratch.js';

const noise = () =>
  sharp(randomBytes(800 * 600 * 3), { raw: { width: 800, height: 600, channels: 3 } });
const [JPEG, PNG] = [await noise().jpeg().toBuffer(), await noise().png().toBuffer()];
const HEAVY = await drawing(2000, 1500).png().toBuffer();

const openStore = async (t) => {
  const folder = await scratchFolder(t);
  const photos = await openPhotoStore(folder);
  const plant = async (bytes) => {
    const key = hash('sha256', bytes);
    await writeFile(photos.pathOf(key), bytes);
    return key;
  };
  return { folder, photos, plant };
};

test('a photo that cannot be wholly decoded is not readable', async (t) => {
  const { photos, plant } = await openStore(t);
  const progressive = await noise().jpeg({ progressive: true }).toBuffer();
  const halves = [JPEG, PNG, HEAVY, progressive].map((bytes) =>
    bytes.subarray(0, bytes.length >> 1),
  );
  for (const bytes of [...halves, JPEG.subarray(0, -2000), PNG.subarray(0, 33)]) {
    const key = await plant(bytes);
    assert.equal(await photos.isReadable(key), false);
    await assert.rejects(photos.readThumbnail(key), { status: 415 });
  }
});

test('stray bytes inside a photo, or after it, leave it readable', async (t) => {
  const { photos, plant } = await openStore(t);
  const frame = JPEG.indexOf(Buffer.of(0xff, 0xc0));
  const padded = Buffer.concat([JPEG.subarray(0, frame), Buffer.of(1, 2), JPEG.subarray(frame)]);
  for (const bytes of [JPEG, PNG, HEAVY, padded, newPhoto()]) {
    const key = await photos.save([bytes.subarray(0, 1), bytes.subarray(1)], () => {});
    assert.equal(key, await plant(bytes));
    assert.equal(await photos.isReadable(key), true);
    assert.equal((await photos.readThumbnail(key)).type, 'image/jpeg');
  }
});

test('a fault of the disk is never blamed on the photo', async (t) => {
  const { folder, photos, plant } = await openStore(t);
  const key = await plant(JPEG);
  await writeFile(photos.pathOf(key), JPEG.subarray(0, 5000));
  assert.equal(await photos.isReadable(key), true);
  await assert.rejects(photos.readThumbnail(key), /changed on the disk/);
  await rm(photos.pathOf(key));
  assert.equal(await photos.isReadable(key), true);

  await plant(JPEG);
  await rm(join(folder, 'incoming'), { recursive: true });
  assert.equal((await sharp((await photos.readThumbnail(key)).body).metadata()).width, 640);
});

test("a photo's size is read rightly wherever its first chunk ends", async (t) => {
  const { photos } = await openStore(t);
  const jpeg = newPhoto();
  jpeg.writeUInt32BE(0x2710_2710, jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  const png = await drawing(40, 30).png().toBuffer();
  for (let end = 1; end < png.length; end += 7) {
    const save = (bytes, at) => photos.save([bytes.subarray(0, at), bytes.subarray(at)], () => {});
    await assert.rejects(save(jpeg, end * 2), /100,000,000 pixels/);
    assert.equal(await save(png, end), hash('sha256', png));
  }
});

test('the key is checked before the bytes are refused as no photo', async (t) => {
  const { photos } = await openStore(t);
  const seen = [];
  const saving = photos.save([Buffer.from('text')], (key) => seen.push(key));
  await assert.rejects(saving, { status: 415 });
  assert.deepEqual(seen, [hash('sha256', 'text')]);
});

test('a large progressive photo is kept as evidence, and never decoded', async (t) => {
  const { photos } = await openStore(t);
  const bytes = await drawing(4000, 3251).jpeg({ progressive: true }).toBuffer();
  const key = await photos.save([bytes], () => {});
  const { body } = await photos.readThumbnail(key);
  assert.deepEqual(Buffer.concat(await body.toArray()), bytes);
  await assert.rejects(photos.saveWithoutMetadata([bytes]), /13 megapixels/);
  const wide = await drawing(16_001, 2).png().toBuffer();
  await assert.rejects(photos.saveWithoutMetadata([wide]), /16,000 pixels wide/);
});
