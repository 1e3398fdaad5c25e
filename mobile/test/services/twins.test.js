import 'fake-indexeddb/auto';
import { createHash } from 'node:crypto';
import { newJpeg } from '../device/jpeg';
import { phone } from '../device';

const TWINS = [
  {
    twin: 'phone',
    suffix: '.js',
    shotOf: (bytes) => {
      phone.files.set('/app/tmp/shot.jpg', bytes);
      return { filePath: '/app/tmp/shot.jpg' };
    },
  },
  { twin: 'browser', suffix: '.web.js', shotOf: (bytes) => new Uint8Array(bytes) },
];

describe.each(TWINS)('the $twin twin', ({ suffix, shotOf }) => {
  const load = (service) => require(`../../src/services/${service}${suffix}`);

  test('storage keeps, lists and removes text, apart from the cache', async () => {
    const { storage, cacheStorage } = load('storage');
    expect(await storage.getItem('a')).toBeNull();
    await storage.setItem('a', 'புறா');
    await cacheStorage.setItem('b', 'cached');
    await cacheStorage.removeItem('a');
    expect(await storage.getItem('a')).toBe('புறா');
    expect(await storage.getAllKeys()).toEqual(['a']);
    await storage.removeItem('a');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('fillers are written, listed and removed', async () => {
    const { writeFiller, listFillers, removeFiller } = load('space');
    expect(await listFillers()).toEqual([]);
    await writeFiller('one', 30);
    await writeFiller('two', 30);
    await removeFiller('one');
    expect(await listFillers()).toEqual(['two']);
  });

  test('each secret stands alone', async () => {
    const { readSecret, writeSecret, removeSecret } = load('keychain');
    await writeSecret('token', 'first');
    await writeSecret('key', 'second');
    await removeSecret('token');
    await removeSecret('token');
    expect([await readSecret('token'), await readSecret('key')]).toEqual([null, 'second']);
  });

  test('a kept photo hashes and uploads byte for byte', async () => {
    const files = load('files');
    const bytes = newJpeg();
    expect(await files.listPhotos()).toEqual([]);
    await files.keepPhoto(shotOf(bytes), 'one.jpg');
    expect(await files.listPhotos()).toEqual(['one.jpg']);
    expect(await files.hashPhoto('one.jpg')).toBe(createHash('sha256').update(bytes).digest('hex'));
    const part = (await load('upload').photoForm(await files.photoUri('one.jpg'))).get('photo');
    expect(part.type).toBe('image/jpeg');
    expect(Buffer.from(await part.arrayBuffer())).toEqual(bytes);
  });

  test('a removed photo is gone, and removing it again is no error', async () => {
    const files = load('files');
    await files.keepPhoto(shotOf(newJpeg()), 'two.jpg');
    expect(await files.hasPhoto('two.jpg')).toBe(true);
    await files.removePhoto('two.jpg');
    await files.removePhoto('two.jpg');
    expect(await files.hasPhoto('two.jpg')).toBe(false);
    await expect(files.hashPhoto('two.jpg')).rejects.toThrow();
  });
});

test("a browser flushes the outbox's writes, and not the cache's", async () => {
  const { storage, cacheStorage } = require('../../src/services/storage.web.js');
  const begin = jest.spyOn(globalThis.IDBDatabase.prototype, 'transaction');
  await storage.setItem('arrival', '{}');
  await cacheStorage.setItem('clubs', '{}');
  const writes = begin.mock.calls.filter(([, mode]) => mode === 'readwrite');
  expect(writes.map(([, , options]) => options?.durability)).toEqual(['strict', undefined]);
});

test('a browser takes its screen lock again on each return, until it is let go', async () => {
  const release = jest.fn();
  const request = jest.fn(async () => ({ release }));
  globalThis.navigator = { wakeLock: { request } };
  const letGo = require('../../src/services/screenLock.web.js').keepScreenOn();
  phone.sleep(1000);
  letGo();
  phone.sleep(1000);
  await new Promise(setImmediate);
  expect([request, release].map(({ mock }) => mock.calls.length)).toEqual([2, 1]);
});
