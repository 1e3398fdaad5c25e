import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, clientOf, enrol, ok, openRace, PASSWORD, refused } from './support/api.js';
import { flagNames, newPhone, newPhoto, raceDay } from './support/arrivals.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();

const anotherSession = async (user) => {
  const signIn = { login: user.login, password: PASSWORD };
  const { token } = await ok(clientOf(server).post('/sessions', signIn));
  return { ...clientOf(server, token), id: user.id };
};

const LATE_UPLOADS = [
  { contact: null, sentAt: '19:00', flags: [] },
  { contact: '08:25', sentAt: '10:26', flags: ['late upload'] },
  { contact: '08:25', sentAt: '10:20', flags: [] },
  { contact: '08:25', sentAt: '10:20:00.001', flags: ['late upload'] },
  { contact: '08:20', sentAt: '19:00', flags: [] },
  { contact: '08:20:00.001', sentAt: '19:00', flags: ['late upload'] },
  { contact: '18:50', sentAt: '19:00', flags: [] },
  { contact: '18:49:59.999', sentAt: '19:00', flags: ['late upload'] },
];

for (const { contact, sentAt, flags } of LATE_UPLOADS) {
  test(`an 08:20 bird sent at ${sentAt}, with contact at ${contact ?? 'no time'}`, async () => {
    const day = await raceDay(server);
    const entry = await day.enter();
    await day.setTime(contact ?? '06:00');
    await ok(day.fancier.get('/me'));
    assert.deepEqual(flagNames(await day.arrive(entry, '08:20', { sentAt })), flags);
  });
}

test("contact from the fancier's other device does not make an upload late", async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.setTime('08:25');
  await newPhone(await anotherSession(day.fancier));
  assert.deepEqual((await day.arrive(entry, '08:20', { sentAt: '19:00' })).flags, []);
});

test('signing out and in again does not hide a contact', async () => {
  const day = await raceDay(server);
  const { record, signature } = day.phone.clock(await day.enter(), at('08:20'));
  await day.setTime('08:25');
  await ok(day.fancier.delete('/sessions/current'));
  await day.setTime('19:00');
  const renewed = await anotherSession(day.fancier);
  const arrival = await ok(renewed.post('/arrivals', { record, signature }));
  assert.deepEqual(flagNames(arrival), ['late upload']);
});

test('the uploading session counts as the device, even if it never named the key', async () => {
  const day = await raceDay(server);
  const { record, signature } = day.phone.clock(await day.enter(), at('08:20'));
  const unbound = await anotherSession(day.fancier);
  await day.setTime('08:25');
  await ok(unbound.get('/me'));
  await day.setTime('19:00');
  const arrival = await ok(unbound.post('/arrivals', { record, signature }));
  assert.deepEqual(flagNames(arrival), ['late upload']);
});

test('contacts are logged at most once a minute', async () => {
  const day = await raceDay(server);
  for (const time of ['03:00', '03:00:59.999', '03:01']) {
    await day.setTime(time);
    await ok(day.fancier.get('/me'));
  }
  const contacts = server.context.db.selectFrom('contacts').select('at').orderBy('at');
  assert.deepEqual(await contacts.where('at', '<', at('04:00')).execute(), [
    { at: at('03:00') },
    { at: at('03:01') },
  ]);
});

test('a key that is not registered gives a bad signature', async () => {
  const day = await raceDay(server);
  const from = await newPhone(day.fancier, { register: false });
  const arrival = await day.arrive(await day.enter(), '08:20', { from });
  assert.deepEqual(flagNames(arrival), ['bad signature']);
});

// Each record is "time seq", in order of receipt. A star marks those that must be flagged.
const SEQUENCES = {
  'rising numbers with gaps are clean': ['08:20 1', '08:21 2', '08:22 9'],
  'a retry that comes late is clean': ['08:22 3', '08:20 1', '08:21 2'],
  'a repeated number is flagged': ['08:20 1', '08:21 1*'],
  'a falling number is flagged': ['08:20 2', '08:21 1*'],
  'the later received of the pair is flagged': ['08:21 1', '08:20 2*'],
  'a time slipped in between two others is flagged': ['08:20 1', '08:30 2', '08:25 3*'],
  'equal times go by receipt': ['08:20 2', '08:20 1*'],
};

for (const [name, records] of Object.entries(SEQUENCES)) {
  test(`out of sequence: ${name}`, async () => {
    const day = await raceDay(server);
    for (const record of records) {
      const [time, seq] = record.split(' ');
      const how = { seq: parseInt(seq, 10), sentAt: '08:40' };
      const arrival = await day.arrive(await day.enter(), time, how);
      assert.deepEqual(flagNames(arrival), seq.endsWith('*') ? ['out of sequence'] : [], record);
    }
  });
}

test('a second phone counts from one again, and is clean', async () => {
  const day = await raceDay(server);
  await day.arrive(await day.enter(), '08:20', { seq: 5 });
  const from = await newPhone(day.fancier);
  assert.deepEqual((await day.arrive(await day.enter(), '08:21', { from })).flags, []);
});

test('a second arrival is flagged even after a rejection, and only one is approved', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  const first = await ok(day.reject(await day.arrive(entry, '08:20')));
  const second = await day.place(entry, '08:21');
  assert.deepEqual([first.flags, flagNames(second)], [[], ['second arrival']]);
  assert.deepEqual(second.otherAttempts, [
    { id: first.id, ntpTime: at('08:20'), status: 'rejected' },
  ]);
  const reopened = await ok(day.reverse(first));
  assert.match((await refused(day.approve(reopened), 409)).message, /Another arrival/);
  await ok(day.reverse(second));
  assert.equal((await ok(day.approve(reopened))).position, 1);
});

test('a photo is reused on another bird, in another race, or at another time', async () => {
  const day = await raceDay(server, { categories: [{}, { name: 'Young birds' }] });
  const otherRace = await openRace(day.admin, day.club);
  const reuses = [
    [() => day.enter(), '08:20'],
    [(bird) => ok(enrol(day.fancier, otherRace, [bird])), '08:20'],
    [(bird) => ok(enrol(day.fancier, day.race, [bird], day.race.categories[1])), '08:21'],
  ];
  for (const [enterAgain, time] of reuses) {
    const how = { photo: newPhoto(), from: await newPhone(day.fancier) };
    const entry = await day.enter();
    const again = await enterAgain({ id: entry.birdId });
    assert.deepEqual((await day.arrive(entry, '08:20', how)).flags, []);
    const reused = await day.arrive(again.items?.[0] ?? again, time, how);
    assert.deepEqual(flagNames(reused), ['reused photo']);
  }
});
