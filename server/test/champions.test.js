import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ok, raceBody, refused } from './support/api.js';
import { drawing, newPhoto, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const begin = async (photo = newPhoto()) => {
  const day = await raceDay(server);
  const path = `/clubs/${day.club.id}`;
  const { photoKey } = await ok(day.admin.post(`${path}/champion-photos`, photo));
  const honour = { fancierName: 'Sample', achievement: 'First', raceId: day.race.id, photoKey };
  const add = (changes) => day.admin.post(`${path}/champions`, { ...honour, ...changes });
  return { ...day, path, honour, add };
};

test('members see the champions that an admin adds, edits and deletes, newest first', async () => {
  const { admin, fancier, path, add, setTime } = await begin();
  const older = await ok(add());
  assert.equal(older.raceName, 'Sample Race');
  setTime('06:01');
  const newer = await ok(add({ raceId: null }));
  const edited = await ok(admin.put(`/champions/${older.id}`, { ...older, achievement: 'Ace' }));
  assert.equal(edited.achievement, 'Ace');
  assert.deepEqual((await ok(fancier.get(`${path}/champions`))).items, [newer, edited]);
  await ok(admin.delete(`/champions/${older.id}`));
  await refused(fancier.get(`/champions/${older.id}/photo`), 404);
  await ok(fancier.get(`/champions/${newer.id}/photo`));
});

test("a champion's photo loses its EXIF data and stays upright", async () => {
  const photo = await drawing(64, 48)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 4/1 57/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);
  const { fancier, add } = await begin(photo);
  const served = await ok(fancier.get(`/champions/${(await ok(add())).id}/photo`));
  const { format, exif, width, height } = await sharp(served).metadata();
  assert.deepEqual([format, exif, width, height], ['jpeg', undefined, 48, 64]);
});

test("a champion cannot name an arrival's photo, another club's, or a race that members cannot see", async () => {
  const other = await begin(await drawing(20, 20).png().toBuffer());
  const { admin, path, add, enter, arrive } = await begin();
  const draft = await ok(admin.post(`${path}/races`, raceBody()));
  const arrival = await arrive(await enter(), '08:20');
  for (const photoKey of [arrival.photoKey, other.honour.photoKey, '../pigeon-race.db']) {
    assert.ok((await refused(add({ photoKey }), 400)).fields.photoKey);
  }
  for (const raceId of [other.race.id, draft.id]) {
    assert.ok((await refused(add({ raceId }), 400)).fields.raceId);
  }
});
