// samples/outbox-1.json is what format 1 of the outbox left on a phone: a queued arrival, and an
// unsigned preview. Every later app must open and send it, so the file is never edited.
import { createDeviceKey } from '../../src/features/arrivals/engine/deviceKey';
import { keepPhoto } from '../../src/services/files';
import * as keychain from '../../src/services/keychain';
import { storage } from '../../src/services/storage';
import sample from '../samples/outbox-1.json';
import { fill, ok, openApp, PASSWORD, phone, press, see } from '../support';
import {
  CLEAN_AT_0820,
  enteredRace,
  RING,
  shown,
  submit,
  timeStandsAt,
  verdictOf,
} from '../support/capture';

/** The server chooses ids, so the sample's user, race and two entries take on this server's. */
const withIds = (ids) => {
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

test('an outbox stored in format 1 opens and sends', async () => {
  const { fancier, race, received } = await enteredRace({ rings: [RING, 'TN-24-0118'] });
  const entries = (await ok(fancier.get(`/races/${race.id}/entries`))).items;
  await install(fancier.id, withIds([fancier, race, ...entries].map(({ id }) => id)));
  await timeStandsAt('09:00');

  await openApp();
  await fill({ 'Phone number or e-mail': fancier.login, Password: PASSWORD });
  await press('Sign in');
  await see(shown('08:40'));
  await submit();
  expect((await received(2)).map(verdictOf)).toEqual([
    CLEAN_AT_0820,
    { time: '08:40:00.000', velocity: '1000.000', flags: [] },
  ]);
  const { key, lastSeq } = JSON.parse(await storage.getItem(`key/${fancier.id}`));
  expect([key.id, lastSeq]).toEqual(['00000000-0000-4000-8000-000000000005', 2]);
});
