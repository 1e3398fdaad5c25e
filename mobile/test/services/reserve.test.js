import { freeBytes } from '../../src/services/files';
import { readSecret, writeSecret } from '../../src/services/keychain';
import { holdReserve, isDiskFull, withRoom } from '../../src/services/reserve';
import { storage } from '../../src/services/storage';
import { phone } from '../device';

const MB = 1_000_000;

const heldMb = () =>
  Math.round([...phone.reserve.values()].reduce((sum, { length }) => sum + length, 0) / MB);

beforeEach(phone.reset);

test('20 MB are set aside, however often it is asked', async () => {
  await Promise.all([holdReserve(), holdReserve()]);
  await holdReserve();
  expect(heldMb()).toBe(20);
});

test('the reserve does not itself fill a phone', async () => {
  phone.fillDisk(17 * MB);
  await holdReserve();
  expect(heldMb()).toBe(6);
  expect(await freeBytes()).toBeGreaterThan(10 * MB);
});

test('on a full phone a piece is given back ahead of the shutter, and not taken again', async () => {
  await holdReserve();
  phone.fillDisk(3 * MB);
  await holdReserve();
  await holdReserve();
  expect(heldMb()).toBe(18);
});

test('writes go through while other apps keep taking what is free, until it is spent', async () => {
  await holdReserve();
  phone.fillDisk();
  await writeSecret('key', 'secret');
  for (let bird = 1; bird <= 9; bird += 1) {
    phone.fillDisk();
    await storage.setItem(`bird ${bird}`, '{}');
  }
  phone.fillDisk();
  await expect(storage.setItem('bird 10', '{}')).rejects.toThrow('ENOSPC');
  expect(await storage.getAllKeys()).toHaveLength(9);
  expect(await readSecret('key')).toBe('secret');
});

test('another fault spends none of it, and a write that never fits spends little', async () => {
  await holdReserve();
  await expect(withRoom(() => Promise.reject(new Error('Locked')))).rejects.toThrow('Locked');
  expect(heldMb()).toBe(20);
  await expect(withRoom(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');
  expect(heldMb()).toBe(16);
});

test('a reserve that cannot be written is no error', async () => {
  phone.intercept = () => Promise.reject(new Error('EIO'));
  await holdReserve();
  expect(heldMb()).toBe(0);
});

test.each([
  new Error('write failed: ENOSPC (No space left on device)'),
  new Error('database or disk is full (code 13 SQLITE_FULL)'),
  new Error('You can’t save the file because the volume is out of space.'),
  new DOMException('', 'QuotaExceededError'),
])('%s is a full disk', (error) => expect(isDiskFull(error)).toBe(true));
