import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { auditRace } from '../src/features/audit/service.js';
import { at, LOFT, ok, raceBody } from './support/api.js';
import { newPhone, newPhoto, northOf, raceDay } from './support/arrivals.js';
import { corrector } from './support/corrections.js';
import { sharedServer } from './support/sharedServer.js';

const server = await sharedServer();
const { db, photos } = server.context;

const differencesIn = async ({ race }) => (await auditRace(server.context, race.id)).differences;

const flownRace = async () => {
  const day = await raceDay(server);
  const entries = [await day.enter(), await day.enter(), await day.enter(), await day.enter()];
  const winner = await day.place(entries[0], '08:20');
  await day.control('pause', '08:30');
  await day.control('resume', '08:40');
  const second = await day.place(entries[1], '08:50', { position: northOf(LOFT, 1000) });
  const waiting = await day.arrive(entries[2], '08:55', { position: northOf(LOFT, 500) });
  const rejected = await ok(day.reject(await day.arrive(entries[3], '08:56')));
  return { ...day, winner, second, waiting, rejected };
};

test('an eventful but honest race passes', async () => {
  const day = await raceDay(server);
  const categories = [{ id: day.race.categories[0].id, startOffsetMin: 5 }];
  await ok(day.admin.put(`/races/${day.race.id}`, raceBody({ categories })));
  const [twice, copied, unsigned, noPhoto] = await Promise.all([1, 2, 3, 4].map(() => day.enter()));
  const unregistered = await newPhone(day.fancier, { register: false });
  const photo = newPhoto();

  await ok(day.reverse(await day.place(twice, '08:20', { photo })));
  await day.place(twice, '08:35', { seq: 1 });
  await day.arrive(copied, '08:21', { photo, sentAt: '11:00' });
  await day.place(unsigned, '08:22', { from: unregistered, sentAt: '11:00' });
  await ok(unregistered.registerKey());
  const capture = day.phone.clock(noPhoto, at('10:59'), { fix: null });
  await ok(day.phone.sendRecord(capture));
  await ok(day.approve(capture, { withoutPhoto: true }));
  assert.deepEqual(await differencesIn(day), []);

  await ok(day.phone.sendPhoto(capture));
  await day.correct({ startAt: at('07:10'), pauses: [{ from: at('08:30'), to: at('08:40') }] });
  await day.control('pause', '11:30');
  assert.deepEqual(await differencesIn(day), []);

  await ok(day.approve(capture));
  await day.control('close', '12:00');
  const report = await auditRace(server.context, day.race.id);
  assert.deepEqual(report, { raceName: 'Sample Race', arrivals: 5, photos: 4, differences: [] });
});

const edit = (table, pickId, changes) => (day) =>
  db.write((trx) => trx.updateTable(table).set(changes).where('id', '=', pickId(day)).execute());
const editArrival = (name, changes) => edit('arrivals', (day) => day[name].id, changes);
const editEntry = (name, changes) => edit('entries', (day) => day[name].entryId, changes);
const editRace = (changes) => edit('races', ({ race }) => race.id, changes);
const editCategory = (changes) => edit('categories', ({ race }) => race.categories[0].id, changes);

const earlierRecord = sql`replace(record, ${String(at('08:50'))}, ${String(at('08:10'))})`;

const EDITS = {
  'an arrival time': [editArrival('second', { ntpTime: at('08:10') }), /ntpTime is .*signed/],
  'a time in the record too': [
    editArrival('second', { ntpTime: at('08:10'), record: earlierRecord }),
    /signature does not verify/,
  ],
  'a record into nonsense': [editArrival('winner', { record: '{' }), /cannot be read/],
  'a velocity': [editArrival('second', { velocityMpm: 1300 }), /position is 1, but .* give 2/],
  'a status to approved': [editArrival('waiting', { status: 'approved' }), /status is "approved"/],
  'a status to rejected': [editArrival('winner', { status: 'rejected' }), /log says "approved"/],
  'a reason': [editArrival('rejected', { rejectReason: 'Other' }), /rejectReason/],
  'an approver': [editArrival('winner', { decidedBy: randomUUID() }), /decidedBy/],
  'a flag away': [editArrival('second', { raceFlags: '[]' }), /flags is \[\].*far from loft/],
  "a flag's numbers": [
    editArrival('waiting', { raceFlags: sql`replace("raceFlags", '500', '205')` }),
    /"value":205.*"value":500/,
  ],
  'a time of receipt': [editArrival('winner', { receivedAt: at('08:21') }), /receivedAt/],
  'a photo out of sight': [editArrival('winner', { photoAt: null }), /photoHeld/],
  'a distance': [editEntry('waiting', { distanceM: 100_500 }), /distanceM is 100500/],
  'a loft and its distance together': [
    editEntry('winner', { loftLat: northOf(LOFT, 150).lat, distanceM: 100_150 }),
    /distanceM is 100150, but the log says 100000/,
  ],
  'a loft before any decision': [
    editEntry('waiting', { loftLat: northOf(LOFT, 500).lat }),
    /loft is not where the log says/,
  ],
  'a ring': [editEntry('winner', { ring: 'OTHER-1' }), /ring is "OTHER-1"/],
  "the race's start": [editRace({ startAt: at('07:10') }), /The race: startAt/],
  "the race's end": [editRace({ endAt: at('19:00') }), /The race: endAt/],
  'a pause': [editRace({ pauses: '[]' }), /The race: pauses/],
  'the liberation point': [editRace({ libLat: 12 }), /The race: liberation/],
  'a night': [
    editRace({ nights: JSON.stringify([{ from: at('07:10'), to: at('07:20') }]) }),
    /The race: nights/,
  ],
  'a cancellation': [editRace({ cancelledAt: at('09:00') }), /The race: cancelledAt/],
  'a result to final': [editRace({ finalAt: at('19:00'), finalRevision: 99 }), /The race: finalAt/],
  'an arrival into a hand entry': [editArrival('second', { witness: 'Sample' }), /no hand entry/],
  'a flag away with its version': [editArrival('winner', { rulesVersion: 1 }), /rulesVersion is 1/],
  'a credit in': [editArrival('winner', { namedRing: 'OTHER-1' }), /namedRing is "OTHER-1"/],
  'an arrival onto another bird': [
    (day) => editArrival('winner', { entryId: day.rejected.entryId })(day),
    /entryId is .*signed/,
  ],
  'a bird into the basket': [
    ({ race, winner, admin }) =>
      db.write((trx) =>
        trx
          .insertInto('basketings')
          .values({
            raceId: race.id,
            birdId: winner.birdId,
            basketedAt: at('06:00'),
            basketedBy: admin.id,
          })
          .execute(),
      ),
    /Bird .*basketedAt is/,
  ],
  'a start offset': [editCategory({ startOffsetMin: 3 }), /The race: categories/],
  'a ladder': [editCategory({ pointsLadder: '[50]' }), /The race: categories/],
  'a key': [
    edit('keys', ({ phone }) => phone.keyId, { publicKey: '04' }),
    /signature does not verify/,
  ],
  'an arrival out of the database': [
    ({ winner }) =>
      db.write((trx) => trx.deleteFrom('arrivals').where('id', '=', winner.id).execute()),
    /was approved, and is gone/,
  ],
  'a photo on disk': [
    ({ winner }) => writeFile(photos.pathOf(winner.photoKey), newPhoto()),
    /photo on disk is not the one that was signed/,
  ],
  'a photo off the disk': [
    ({ waiting }) => rm(photos.pathOf(waiting.photoKey)),
    /photo on disk is missing/,
  ],
};

for (const [name, [change, finding]] of Object.entries(EDITS)) {
  test(`editing ${name} is caught`, async () => {
    const day = await flownRace();
    assert.deepEqual(await differencesIn(day), []);
    await change(day);
    assert.match((await differencesIn(day)).join('\n'), finding);
  });
}

test('an unknown race is an error, not a clean audit', () =>
  assert.rejects(auditRace(server.context, randomUUID()), /race was not found/));

const LOFT_AWAY = { loftLat: northOf(LOFT, 150).lat, distanceM: 100_150 };
const AFTER_CORRECTIONS = {
  'a corrected loft': [editEntry('winner', LOFT_AWAY), /not where the log says/],
  'the time of a hand entry': [
    editArrival('byHand', { ntpTime: at('08:00') }),
    /its hand entry says/,
  ],
  'the witness': [editArrival('byHand', { witness: 'Nobody' }), /witness is "Nobody"/],
  'the pin of a credited bird': [editEntry('waiting', LOFT_AWAY), /distanceM is .* the log says/],
  'a credit away': [editArrival('second', { namedRing: null }), /namedRing is null/],
  'the ring of a credited bird': [editEntry('waiting', { ring: 'OTHER-1' }), /ring is "OTHER-1"/],
};

for (const [name, [change, finding]] of Object.entries(AFTER_CORRECTIONS)) {
  test(`editing ${name} is caught after honest corrections`, async () => {
    const day = await flownRace();
    const fix = corrector(day);
    await ok(fix.liberation(northOf(day.race.liberation, -10_000)));
    await ok(fix.loft(day.fancier, northOf(LOFT, 20)));
    await ok(fix.credit(day.second, day.waiting));
    const byHand = await ok(fix.byHand({ id: day.rejected.entryId }, '08:45'));
    assert.deepEqual(await differencesIn(day), []);
    await change({ ...day, byHand });
    assert.match((await differencesIn(day)).join('\n'), finding);
  });
}
