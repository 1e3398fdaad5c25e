import { migrate } from './migrate.js';
import { openSqlite } from './sqlite.js';

export { lockRow, prepared, preparedRow } from './prepared.js';
export { SQLITE_FILE } from './sqlite.js';

/**
 * A migrated Kysely instance: PostgreSQL if there is a `url`, else SQLite in `file`.
 *
 * `db.write(async (trx) => ...)` is the one way to write, and settles once the commit is on disk.
 * With `{ urgent: true }` it goes ahead of the other writes that wait, and with `{ patient: true }`
 * it has no time limits.
 * `db.writeApart(work, input)` is an urgent write of `work(trx, input)`, which takes and gives plain
 * data. With SQLite and a `writerScript` that lists `work`, it runs whole in that thread.
 * `db.snapshot(async (trx) => ...)` makes several reads of one moment.
 * Inside either, use only `trx` and wait for nothing but the database.
 * `db.copyInto(folder)` writes a copy of one moment, and gives its path.
 */
export const openDatabase = async ({ url, file = ':memory:', writerScript } = {}) => {
  const db = url
    ? (await import('./postgres.js')).openPostgres(url)
    : await openSqlite(file, writerScript);
  db.writeApart ??= (work, input) => db.write((trx) => work(trx, input), { urgent: true });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
