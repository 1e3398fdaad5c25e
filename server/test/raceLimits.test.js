import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, LIMITS, MINUTE } from '#rules';
import { receiveArrival } from '../src/features/arrivals/intakeService.js';
import { inBatches } from '../src/features/inBatches.js';
import { markForJudging } from '../src/features/races/revision.js';
import * as api from './support/api.js';
import { allPages, raceDay } from './support/arrivals.js';
import { assertAuditsClean, corrector } from './support/corrections.js';
import { clockEntry, seedClub, seedLiveRace } from './support/crowd.js';
import { sharedServer } from './support/sharedServer.js';

const { at, clientOf, ok, refused } = api;
const server = await sharedServer();
const { context } = server;

test('an entry takes 20 records, and its card carries a count and a few', async () => {
  const day = await raceDay(server);
  const entry = await day.enter();
  await day.setTime('09:00');
  const captures = Array.from({ length: LIMITS.attemptsPerEntry + 1 }, (_, n) =>
    day.phone.clock(entry, at('08:20') + n),
  );
  const extra = captures.pop();
  for (const capture of captures) await ok(day.phone.sendRecord(capture));
  assert.match((await refused(day.phone.sendRecord(extra), 409)).message, /20 times/);
  await ok(day.phone.sendRecord(captures[0]));
  await ok(day.approve(captures.at(-1), { withoutPhoto: true }));
  const [{ attemptCount, otherAttempts }] = await day.cards();
  assert.deepEqual(
    [attemptCount, otherAttempts.length, otherAttempts[0].status],
    [20, 5, 'approved'],
  );
});

test('a fancier has 10,000 entries at most, and more than that stored still come a page at a time', async () => {
  server.set({ fixedTime: at('06:00') });
  const club = await seedClub(context, 1);
  for (const birds of [LIMITS.activeEntries - 1, 2]) await seedLiveRace(context, club, birds);
  const [admin, fancier] = [club.admin, ...club.fanciers].map(({ token }) =>
    clientOf(server, token),
  );
  const { items, total } = await ok(fancier.get('/me/races?limit=500'));
  assert.deepEqual([items.length, total], [1, 2]);
  assert.equal(
    (await allPages(fancier, '/me/races')).flatMap(({ entries }) => entries).length,
    LIMITS.activeEntries + 1,
  );
  const [bird] = (await ok(fancier.get('/birds?limit=1'))).items;
  assert.match(
    (await refused(api.enrol(fancier, await api.openRace(admin, club), [bird]), 409)).message,
    /10,000 entries/,
  );
});

const crowdedRace = async () => {
  server.set({ fixedTime: at('10:00') });
  const club = await seedClub(context, 20);
  const { entries, ...race } = await seedLiveRace(context, club, 1001);
  const send = (entry) => {
    const { id, ...signed } = clockEntry(entry, { photo: entry.id });
    return receiveArrival(
      context,
      { userId: entry.owner.id, sessionId: entry.owner.sessionId },
      signed,
    );
  };
  const last = entries.pop();
  await inBatches(entries, send);
  return { race, admin: clientOf(server, club.admin.token), sendLast: () => send(last) };
};

const judgedUpTo = async ({ id }) =>
  (
    await context.db
      .selectFrom('races')
      .select('rejudgeAfter')
      .where('id', '=', id)
      .executeTakeFirst()
  ).rejudgeAfter;

test('a record is taken in the middle of a large correction, and no reader sees half of one', async (t) => {
  const { race, admin, sendLast } = await crowdedRace();
  const { write } = context.db;
  let midway;
  t.mock.method(context.db, 'write', async (...given) => {
    if (!midway && (await judgedUpTo(race)) !== null) {
      midway = {};
      await sendLast();
      midway.judgedUpTo = await judgedUpTo(race);
      midway.review = ok(admin.get(`/races/${race.id}/review?limit=1`));
    }
    return write(...given);
  });
  await ok(corrector({ admin, race }).times({ endAt: race.startAt + HOUR, pauses: [] }));
  assert.ok(midway.judgedUpTo > 0);
  assert.equal((await midway.review).counts.flagged, 1001);
  await assertAuditsClean(server, race);
});

test('judging that a crash cut short is finished by the next reader', async () => {
  const { race, admin } = await crowdedRace();
  await context.db.write(async (trx) => {
    await trx
      .updateTable('races')
      .set({ endAt: race.startAt + MINUTE })
      .where('id', '=', race.id)
      .execute();
    await markForJudging(trx, race.id);
  });
  assert.equal((await ok(admin.get(`/races/${race.id}/review?limit=1`))).counts.flagged, 1000);
  assert.equal(await judgedUpTo(race), null);
});
