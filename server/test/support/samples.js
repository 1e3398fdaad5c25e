import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { SQLITE_FILE } from '../../src/db/index.js';
import { migrate, MIGRATIONS } from '../../src/db/migrate.js';
import { openPostgres } from '../../src/db/postgres.js';
import { openSqlite } from '../../src/db/sqlite.js';
import { ok } from './api.js';
import { resultsPath, reviewer } from './arrivals.js';

/** Stores a sample as the release of that `format` did, and gives the replies that it gave. */
export const loadSample = async (name, format, { DATA_DIR: folder, DATABASE_URL: url }) => {
  await cp(join(import.meta.dirname, '../samples', name), folder, { recursive: true });
  const lines = (await readFile(join(folder, 'rows.sql'), 'utf8')).split('\n');
  const db = url ? openPostgres(url) : await openSqlite(join(folder, SQLITE_FILE));
  await migrate(db, MIGRATIONS.slice(0, format));
  await db.write(async (trx) => {
    await trx.deleteFrom('migrations').execute();
    for (const line of lines.filter((it) => it.startsWith('insert')))
      await sql.raw(line).execute(trx);
  });
  await db.destroy();
  return JSON.parse(await readFile(join(folder, 'replies.json')));
};

export const allCardsOf = async (admin, race) => {
  const review = reviewer(admin, race);
  return [...(await review.cards()), ...(await review.cards('decided'))];
};

/** What no upgrade may change. */
export const standingOf = async (admin, race) => ({
  cards: (await allCardsOf(admin, race))
    .map(({ id, status, position, flight, flags }) => ({
      id,
      status,
      position,
      velocityMpm: flight.velocityMpm,
      flags,
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1)),
  results: (await ok(admin.get(resultsPath(race)))).items.map(
    ({ id, position, velocityMpm, points, flags }) => ({
      id,
      position,
      velocityMpm,
      points,
      flags,
    }),
  ),
});
