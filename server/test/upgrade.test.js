import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { SQLITE_FILE } from '../src/db/index.js';
import { firstRelease } from '../src/db/migrations/001-first-release.js';
import { at, clientOf, ok, PASSWORD } from './support/api.js';
import { flagNames, resultsPath, reviewer } from './support/arrivals.js';
import { startCommand } from './support/command.js';
import { assertAuditsClean, corrector } from './support/corrections.js';
import { withData } from './support/crowd.js';
import { freshDatabase } from './support/database.js';
import { scratchFolder } from './support/scratch.js';

// The first release stored this race and gave these replies. Never change either.
const SAMPLE = join(import.meta.dirname, 'samples/database-1-flags');
const released = JSON.parse(await readFile(join(SAMPLE, 'replies.json')));

const loadSample = async (folder, url) => {
  await cp(SAMPLE, folder, { recursive: true });
  const tables = [
    'create table migrations (version integer primary key)',
    ...firstRelease(url ? 'postgres' : 'sqlite'),
  ];
  const script = [...tables, await readFile(join(SAMPLE, 'rows.sql'), 'utf8')].join(';\n');
  if (!url) return new Database(join(folder, SQLITE_FILE)).exec(script).close();
  const client = new pg.Client(url);
  await client.connect();
  return client.query(script).finally(() => client.end());
};

test('a race of the first release keeps its result and the wording of every flag', async (t) => {
  const [folder, database] = [await scratchFolder(t), await freshDatabase()];
  await loadSample(folder, database.url);
  const settings = { DATA_DIR: folder, DATABASE_URL: database.url };
  const server = await startCommand('serve', settings);
  t.after(() => server.stop().then(database.drop));
  const { token } = await ok(
    clientOf(server).post('/sessions', { login: released.login, password: PASSWORD }),
  );
  const admin = clientOf(server, token);
  const race = await ok(admin.get(`/races/${released.raceId}`));
  const review = reviewer(admin, race);
  const allCards = async () => [...(await review.cards()), ...(await review.cards('decided'))];

  const assertUnchanged = async () => {
    const cards = (await allCards()).map(({ id, status, position, flight, flags }) => ({
      id,
      status,
      position,
      velocityMpm: flight.velocityMpm,
      flags,
    }));
    assert.deepEqual(
      cards.sort((a, b) => (a.id < b.id ? -1 : 1)),
      released.cards,
    );
    const { items } = await ok(admin.get(resultsPath(race)));
    assert.deepEqual(
      items.map(({ id, position, velocityMpm, points, flags }) => ({
        id,
        position,
        velocityMpm,
        points,
        flags,
      })),
      released.results,
    );
    await withData(settings, (context) => assertAuditsClean({ context }, race));
  };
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
