// Each sample is what one format of the outbox left on a phone. Every later app must open and send
// them, so the files are never edited.
import { createDeviceKey } from '../../src/features/arrivals/engine/deviceKey';
import { keepPhoto } from '../../src/services/files';
import * as keychain from '../../src/services/keychain';
import { storage } from '../../src/services/storage';
import format1 from '../samples/outbox-1.json';
import format2 from '../samples/outbox-2.json';
import { fill, ok, openApp, PASSWORD, phone, press, see } from '../support';
import {
  CLEAN_AT_0820,
  clockedBirds,
  enteredRace,
  pickBird,
  RING,
  shown,
  submit,
  timeStandsAt,
  verdictOf,
} from '../support/capture';

/** The server chooses ids, so the sample's user, race and two entries take on this server's. */
const withIds = (sample, ids) => {
  const sampleIds = /00000000-0000-4000-8000-00000000000([1-4])/g;
  return JSON.parse(JSON.stringify(sample).replace(sampleIds, (_, number) => ids[number - 1]));
};

const install = async (userId, { storage: items, secrets, photos }) => {
  const store = (key) => storage.setItem(key, JSON.stringify(items[key]));
  for (const [name, secret] of Object.entries(secrets)) await keychain.writeSecret(name, secret);
  for (const [name, base64] of Object.entries(photos)) {
    phone.files.set('/app/tmp/sample.jpg', Buffer.from(base64, 'base64'));
    await keepPhoto({ filePath: '/app/tmp/sample.jpg' }, name);
  }
  await store(`key/${userId}`);

  // Those ids are signed, so the sample's key signs again.
  const { sign } = await createDeviceKey({ userId, storage, keychain }).open();
  for (const [key, { records = [] }] of Object.entries(items)) {
    records.forEach((it) => Object.assign(it, it.record && { signature: sign(it.record) }));
    await store(key);
  }
};

const OTHER = 'TN-24-0118';

const openSample = async (sample) => {
  const day = await enteredRace({ rings: [RING, OTHER] });
  const { fancier, race } = day;
  const entries = (await ok(fancier.get(`/races/${race.id}/entries`))).items;
  const ids = [fancier, race, ...entries].map(({ id }) => id);
  await install(fancier.id, withIds(sample, ids));
  await timeStandsAt('09:00');

  await openApp();
  await fill({ 'Phone number or e-mail': fancier.login, Password: PASSWORD });
  await press('Sign in');
  return day;
};

test('format 1, with a queued arrival and an unsigned preview, opens and sends', async () => {
  const { fancier, received } = await openSample(format1);
  await see(shown('08:40'));
  await submit();
  expect((await received(2)).map(verdictOf)).toEqual([
    CLEAN_AT_0820,
    { time: '08:40:00.000', velocity: '1000.000', flags: [] },
  ]);
  const { key, lastSeq } = JSON.parse(await storage.getItem(`key/${fancier.id}`));
  expect([key.id, lastSeq]).toEqual(['00000000-0000-4000-8000-000000000005', 2]);
});

test('format 2, with a changed bird and an unnamed shot, opens and sends', async () => {
  const day = await openSample(format2);
  await press('Name');
  await pickBird(RING);
  await submit();
  expect(await clockedBirds(day, 2)).toEqual([`${OTHER} 08:20:00`, `${RING} 08:40:00`]);
});
