import { sql } from 'kysely';
import { firstRelease } from './migrations/001-first-release.js';
import { correctionsAndBasketing } from './migrations/002-corrections-and-basketing.js';
import { signIns } from './migrations/003-sign-ins.js';
import { clubUpkeep } from './migrations/004-clubs.js';

/**
 * The format's version is the number of these that have run. Add to the end, and edit none.
 * Each gives its steps: SQL, or `async (trx) => {}`.
 */
export const MIGRATIONS = [firstRelease, correctionsAndBasketing, signIns, clubUpkeep];

/** One transaction, so that a crash leaves nothing half made and a second process waits. */
export const migrate = (db, migrations = MIGRATIONS) =>
  db.write(
    async (trx) => {
      if (db.engine === 'postgres') {
        await sql`select pg_advisory_xact_lock(hashtext('pigeon-race migrations'))`.execute(trx);
      }
      await sql`create table if not exists migrations (version integer primary key)`.execute(trx);
      const { length: stored } = await trx.selectFrom('migrations').selectAll().execute();
      if (stored > migrations.length) {
        throw new Error(
          `The database has format ${stored}, from a newer release; this one knows up to ` +
            `${migrations.length}. Upgrade pigeon-race, or restore a backup that it made.`,
        );
      }
      for (let version = stored + 1; version <= migrations.length; version += 1) {
        for (const step of migrations[version - 1](db.engine)) {
          await (typeof step === 'string' ? sql.raw(step).execute(trx) : step(trx));
        }
        await trx.insertInto('migrations').values({ version }).execute();
      }
    },
    { patient: true },
  );
