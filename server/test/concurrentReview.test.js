import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules';
import { auditRace } from '../src/features/audit/service.js';
import { clientOf, ok } from './support/api.js';
import { flagNames, newPhoto, resultsPath, reviewer } from './support/arrivals.js';
import { clockEntry, seedClub, seedLiveRace, withData } from './support/crowd.js';
import { twoServers } from './support/twoServers.js';

const BIRDS = 6;
const { first, settings, elsewhere } = await twoServers();

const statuses = (replies) => replies.map(({ status }) => status).sort();

const capture = (entry) => {
  const photo = newPhoto();
  const owner = clientOf(first, entry.owner.token);
  return { owner, photo, ...clockEntry(entry, { photo }) };
};

const sendRecord = (owner, { record, signature }) => owner.post('/arrivals', { record, signature });

const send = async (captured) => {
  await ok(sendRecord(captured.owner, captured));
  return ok(captured.owner.put(`/arrivals/${captured.id}/photo`, captured.photo));
};

/** A live race, with one admin on each process. It must pass the audit at the end. */
const raceTest = (name, play) =>
  test(name, () =>
    withData(settings, async (context) => {
      const club = await seedClub(context, 3);
      const race = await seedLiveRace(context, club, BIRDS);
      const admin = clientOf(first, club.admin.token);
      const [{ id, token }] = club.fanciers;
      await ok(admin.put(`/clubs/${club.id}/members/${id}/role`, { role: 'admin' }));
      const other = elsewhere({ token });
      await play({ race, admin, other, here: reviewer(admin, race), there: reviewer(other, race) });
      assert.deepEqual((await auditRace(context, race.id)).differences, []);
    }),
  );

raceTest('of two admins deciding at once, the second sees the first decision', async (day) => {
  const { race, admin, here, there } = day;
  for (const [index, entry] of race.entries.entries()) {
    const card = await here.card(await send(capture(entry)));
    const second = index % 2 ? there : here;
    const replies = await Promise.all([here.approve(card), second.reject(card)]);
    assert.deepEqual(statuses(replies), [200, 409]);
    const [won, lost] = replies.toSorted((a, b) => a.status - b.status);
    assert.deepEqual(lost.body.error.current, won.body);
    assert.match(lost.body.error.message, new RegExp(`has already ${won.body.status}`));
    assert.equal((await ok(admin.get(`/races/${race.id}/log?arrivalId=${card.id}`))).total, 1);
  }
});

raceTest('of two approvals for one entry, one stands', async ({ race, admin, here, there }) => {
  for (const entry of race.entries) {
    const attempts = await Promise.all([send(capture(entry)), send(capture(entry))]);
    assert.equal(attempts.filter((it) => flagNames(it).includes('second arrival')).length, 1);
    const [one, two] = await Promise.all(attempts.map(here.card));
    assert.deepEqual(
      statuses(await Promise.all([here.approve(one), there.approve(two)])),
      [200, 409],
    );
  }
  assert.equal((await ok(admin.get(resultsPath(race)))).total, BIRDS);
});

raceTest('one record sent to both processes at once is one arrival', async ({ race, here }) => {
  for (const captured of race.entries.map(capture)) {
    const senders = [captured.owner, elsewhere(captured.owner)];
    const [one, two] = await Promise.all(senders.map((it) => ok(sendRecord(it, captured))));
    assert.deepEqual([one.flags, two], [[], one]);
  }
  assert.equal((await here.cards()).length, BIRDS);
});

raceTest("one process's decisions show at once in the other's results", async (day) => {
  const { race, admin, other, here, there } = day;
  await Promise.all(race.entries.map((entry) => send(capture(entry))));
  let etag = '"none"';
  const readElsewhere = async () => {
    const { status, headers, body } = await other.get(resultsPath(race), { 'if-none-match': etag });
    assert.deepEqual([status, body], [200, await ok(admin.get(resultsPath(race)))]);
    etag = headers.get('etag');
    return body;
  };
  for (const [index, card] of (await here.cards()).entries()) {
    await ok(here.approve(card));
    assert.equal((await readElsewhere()).total, index + 1);
    assert.equal((await there.cards()).length, BIRDS - index - 1);
  }
  const times = { startAt: race.startAt + MINUTE, endAt: race.endAt, pauses: [] };
  await ok(admin.put(`/races/${race.id}/times`, { ...times, reason: 'Late release' }));
  assert.equal((await readElsewhere()).items[0].flight.startAt, times.startAt);
});

raceTest('arrivals that cross a correction are all judged on the new times', async (day) => {
  const times = { startAt: day.race.startAt + MINUTE, endAt: day.race.endAt, pauses: [] };
  await Promise.all([
    ...day.race.entries.map((entry) => send(capture(entry))),
    ok(day.other.put(`/races/${day.race.id}/times`, { ...times, reason: 'Late release' })),
  ]);
  assert.equal((await day.there.cards()).length, BIRDS);
});
