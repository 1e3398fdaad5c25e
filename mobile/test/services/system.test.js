import { Platform } from 'react-native';
import { listContacts } from '../../src/services/contacts';
import { writeDocument } from '../../src/services/files';
import { readSecret, writeSecret } from '../../src/services/keychain';
import { onReconnect } from '../../src/services/network';
import { Notifier } from '../../src/services/notifier';
import { pickPhoto } from '../../src/services/photoPicker';
import { shareDocument } from '../../src/services/share';
import { composeSms } from '../../src/services/sms';
import { snapshotView } from '../../src/services/snapshot';
import { storage } from '../../src/services/storage';
import { phone } from '../device';

beforeEach(phone.reset);

test('a full disk and an unreadable keychain are errors, not empty answers', async () => {
  phone.diskFull = true;
  await expect(storage.setItem('arrival', '{}')).rejects.toThrow('ENOSPC');
  phone.intercept = () => Promise.reject(new Error('Locked'));
  await expect(readSecret('key')).rejects.toThrow('Locked');
});

test('a notification shows typed text as it was typed', async () => {
  const reason = '<b>Ring</b> & wing &#60; unclear';
  await Notifier.notify('user', 'A < B', reason);
  expect(phone.notifications).toEqual([{ userId: 'user', title: 'A < B', body: reason }]);
});

test('an invitation reaches the composer whole', async () => {
  const text = 'Join "A & B #1": https://race.example.org/invite/x?y=z';
  await composeSms('+91 98400-12345', text);
  expect(phone.sms).toMatchObject([{ phone: '+919840012345', text }]);
  expect(phone.sms[0].url).toContain(Platform.OS === 'ios' ? '&body=' : '?body=');
});

test('contacts come by name, one row for each number, or null when refused', async () => {
  phone.contacts = [
    { name: 'Sample Two', phone: ['2', '3', '2'] },
    { name: 'Sample Silent' },
    { name: 'Sample One', phone: '1' },
  ];
  const rows = await listContacts();
  expect(rows.map((row) => `${row.name} ${row.phone}`)).toEqual([
    'Sample One 1',
    'Sample Two 2',
    'Sample Two 3',
  ]);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(3);
  phone.permissions.contacts = 'denied';
  expect(await listContacts()).toBeNull();
});

test('a document with an awkward name is shared, and cancelling is no error', async () => {
  const name = '100% Derby #2/3.pdf';
  const uri = await writeDocument(name, Uint8Array.of(0, 255, 7));
  await shareDocument({ uri, name });
  phone.pickerCancels = true;
  await shareDocument({ uri, name });
  expect(phone.shared).toEqual([{ uri, name, bytes: Buffer.of(0, 255, 7) }]);
});

test('the photo picker tells a choice, a cancel and a failure apart', async () => {
  expect((await pickPhoto()).uri).toMatch(/^file:/);
  phone.diskFull = true;
  await expect(pickPhoto()).rejects.toThrow('ENOSPC');
  phone.pickerCancels = true;
  expect(await pickPhoto()).toBeNull();
});

test('a snapshot is the bytes of a JPEG', async () => {
  const bytes = await snapshotView({ current: {} }, { width: 2480, height: 3508 });
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
});

test('only a link that comes back counts as a reconnection', () => {
  const listener = jest.fn();
  const stop = onReconnect(listener);
  [true, false, true, true].forEach(phone.setOnline);
  stop();
  [false, true].forEach(phone.setOnline);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a secret whose Keystore key is lost is absent, and can be written again', async () => {
  await writeSecret('key', 'first');
  phone.loseKeystore();
  expect(await readSecret('key')).toBe(Platform.OS === 'android' ? null : 'first');
  await writeSecret('key', 'second');
  expect(await readSecret('key')).toBe('second');
});
