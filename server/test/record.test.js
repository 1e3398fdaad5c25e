import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '#rules';
import { at, clientOf, enterBird, ok, openRace, PASSWORD, refused } from './support/api.js';
import { flagNames, newPhone, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const clocked = async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.setTime('08:20');
  return { ...day, entry, capture: day.phone.clock(entry, at('08:20')) };
};

test('a record is stored byte for byte, even when it is laid out unusually', async () => {
  const { phone, entry } = await clocked();
  const { id, record: tidy } = phone.clock(entry, at('08:20'), { deviceModel: 'புறா é' });
  const record = `${JSON.stringify(JSON.parse(tidy), null, '\t')}\r\n`;
  const signature = phone.sign(record);
  assert.deepEqual((await ok(phone.sendRecord({ record, signature }))).flags, []);
  const stored = server.context.db.selectFrom('arrivals').select(['record', 'signature']);
  assert.deepEqual(await stored.where('id', '=', id).execute(), [{ record, signature }]);
});

test('the time is that of the shutter, not of Submit', async () => {
  const day = await clocked();
  const arrival = await day.arrive(day.entry, '08:20', { sentAt: '08:23' });
  assert.deepEqual([arrival.flight.velocityMpm, arrival.receivedAt], [1250, at('08:23')]);
});

test('the record is reviewable before its photo, which attaches only if it matches', async () => {
  const { phone, capture, card, admin } = await clocked();
  assert.equal((await ok(phone.sendRecord(capture))).photoKey, null);
  await refused(admin.get(`/arrivals/${capture.id}/photo`), 404);
  const altered = Buffer.concat([capture.photo, Buffer.of(0)]);
  await refused(phone.sendPhoto({ ...capture, photo: altered }), 400);
  assert.equal((await card(capture)).photoKey, null);

  const { photoKey } = await ok(phone.sendPhoto(capture));
  assert.equal(photoKey, JSON.parse(capture.record).photoSha256);
  assert.deepEqual(await ok(admin.get(`/arrivals/${capture.id}/photo`)), capture.photo);
});

test('three sends make one arrival with no flags, and leave a decision standing', async () => {
  const day = await clocked();
  await Promise.all([1, 2, 3].map(() => day.phone.send(day.capture)));
  await ok(day.approve(day.capture));
  await day.setTime('12:00');
  const again = await day.phone.send(day.capture);
  assert.deepEqual(
    [again.status, again.flags, again.position, again.receivedAt],
    ['approved', [], 1, at('08:20')],
  );
  assert.deepEqual(await ok(day.fancier.get('/me/arrivals')), { items: [again], total: 1 });
  assert.deepEqual(await day.cards(), []);
});

test('the same id with other content gets 409, and the first is kept', async () => {
  const day = await clocked();
  const other = await day.rival();
  await day.setTime('08:20');
  await day.phone.send(day.capture);
  const arrivalId = day.capture.id;
  await refused(day.phone.sendRecord(day.phone.clock(day.entry, at('08:10'), { arrivalId })), 409);
  const theirs = other.phone.clock(other.entry, at('08:10'), { arrivalId });
  await refused(other.phone.sendRecord(theirs), 409);
  await refused(other.phone.sendRecord(day.capture), 403);
  assert.deepEqual(
    (await day.cards()).map(({ ntpTime }) => ntpTime),
    [at('08:20')],
  );
});

test('arrivals from a replaced phone still verify', async () => {
  const { fancier, capture, phone } = await clocked();
  await newPhone(fancier);
  await ok(fancier.delete('/sessions/current'));
  const signIn = { login: fancier.login, password: PASSWORD };
  const { token } = await ok(clientOf(server).post('/sessions', signIn));
  const { record, signature } = capture;
  const renewed = clientOf(server, token);
  await ok(phone.registerKey(renewed));
  assert.deepEqual((await ok(renewed.post('/arrivals', { record, signature }))).flags, []);
});

test('a key id is never bound to another key or user', async () => {
  const { fancier, admin, phone, capture } = await clocked();
  const { publicKey } = await newPhone(fancier, { register: false });
  await refused(fancier.put(`/keys/${phone.keyId}`, { publicKey }), 409);
  await refused(phone.registerKey(admin), 409);
  await ok(fancier.put(`/keys/${phone.keyId}`, { publicKey: phone.publicKey.toUpperCase() }));
  assert.deepEqual((await phone.send(capture)).flags, []);
});

test('a public key must be a point on the curve', async () => {
  const { fancier } = await clocked();
  for (const publicKey of [`04${'11'.repeat(64)}`, `04${'00'.repeat(64)}`, '02abcd', 7]) {
    const { fields } = await refused(fancier.put(`/keys/${randomUUID()}`, { publicKey }), 400);
    assert.ok(fields.publicKey);
  }
});

test('user, race and entry must belong to the caller and to each other', async () => {
  const day = await clocked();
  const other = await day.rival();
  const otherRace = await openRace(day.admin, day.club);
  const elsewhere = await enterBird(day.fancier, otherRace);
  const wrong = [
    [{ userId: other.id }, 403],
    [{ entryId: other.entry.id }, 403],
    [{ entryId: elsewhere.id }, 400],
    [{ raceId: randomUUID() }, 400],
    [{ entryId: randomUUID() }, 404],
  ];
  for (const [fields, status] of wrong) {
    await refused(day.phone.sendRecord(day.phone.clock(day.entry, at('08:20'), fields)), status);
  }
  assert.equal((await ok(day.fancier.get('/me/arrivals'))).total, 0);
});

test('an owner who was removed from the club can still send, after the close', async () => {
  const day = await clocked();
  await day.control('close', '09:00');
  await ok(day.admin.delete(`/clubs/${day.club.id}/members/${day.fancier.id}`));
  assert.deepEqual(flagNames(await day.phone.send(day.capture)), []);
});

test('a record that cannot be read is refused with its cause', async () => {
  const { phone, capture } = await clocked();
  const fields = JSON.parse(capture.record);
  const unreadable = [
    ['{', /not JSON/],
    [JSON.stringify({ ...fields, version: 2 }), /version/],
    [JSON.stringify({ ...fields, ntpTime: '08:20' }), /ntpTime/],
    [capture.record.padEnd(LIMITS.recordChars + 1), /at most/],
    [capture.record.replace('Sample', '\ud800'), /Unicode/],
  ];
  for (const [record, cause] of unreadable) {
    const error = await refused(phone.sendRecord({ ...capture, record }), 400);
    assert.match(error.fields.record, cause);
  }
  await ok(phone.sendRecord({ ...capture, record: capture.record.padEnd(LIMITS.recordChars) }));
});

test('my arrivals are latest first, paged, and can be kept to one race', async () => {
  const day = await clocked();
  const elsewhere = await day.enter().then(() => openRace(day.admin, day.club));
  const otherEntry = await enterBird(day.fancier, elsewhere);
  const first = await day.arrive(day.entry, '08:20');
  const second = await day.arrive(otherEntry, '08:30');
  const list = (query) => ok(day.fancier.get(`/me/arrivals${query}`));
  assert.deepEqual(await list(''), { items: [second, first], total: 2 });
  assert.deepEqual(await list('?limit=1&offset=1'), { items: [first], total: 2 });
  assert.deepEqual(await list(`?raceId=${day.race.id}`), { items: [first], total: 1 });
});
