import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, clientOf, ok, PASSWORD } from './support/api.js';
import { flagNames } from './support/arrivals.js';
import { startCommand } from './support/command.js';
import { assertAuditsClean, corrector } from './support/corrections.js';
import { withData } from './support/crowd.js';
import { freshDatabase } from './support/database.js';
import { allCardsOf, loadSample, standingOf } from './support/samples.js';
import { scratchFolder } from './support/scratch.js';

// A release stored each of these races and gave its replies. Never change either.
const serveSample = async (t, name, format) => {
  const database = await freshDatabase();
  const settings = { DATA_DIR: await scratchFolder(t), DATABASE_URL: database.url };
  const { login, raceId, cards, results } = await loadSample(name, format, settings);
  const server = await startCommand('serve', settings);
  t.after(() => server.stop().then(database.drop));
  const { token } = await ok(clientOf(server).post('/sessions', { login, password: PASSWORD }));
  const admin = clientOf(server, token);
  const race = await ok(admin.get(`/races/${raceId}`));
  const assertUnchanged = async () => {
    assert.deepEqual(await standingOf(admin, race), { cards, results });
    await withData(settings, (context) => assertAuditsClean({ context }, race));
  };
  return { admin, race, allCards: () => allCardsOf(admin, race), assertUnchanged };
};

test('a race of the first release keeps its result and the wording of every flag', async (t) => {
  const { admin, race, allCards, assertUnchanged } = await serveSample(t, 'database-1-flags', 1);
  await assertUnchanged();
  assert.deepEqual(
    (await allCards()).flatMap(({ reversal }) => reversal ?? []),
    [{ reason: 'Decided by mistake' }],
  );

  // Its arrivals include a rival's ring and a photo short of the loft, and none was basketed.
  const fix = corrector({ admin, race });
  await ok(fix.basket((await allCards())[0], '4711'));
  await assertUnchanged();

  await ok(fix.times({ endAt: at('19:00'), pauses: [] }));
  assert.ok((await allCards()).every((card) => !flagNames(card).includes('during pause')));
});

test('a race of format 4 keeps its result, its night, its seals and its corrections', async (t) => {
  const { race, allCards, assertUnchanged } = await serveSample(t, 'database-4', 4);
  await assertUnchanged();
  assert.deepEqual(race.nights, [{ from: at('10:00'), to: at('11:00') }]);
  assert.equal((await allCards()).find(({ position }) => position === 2).seal, 'K-4710');
});
