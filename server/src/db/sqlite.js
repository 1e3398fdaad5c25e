import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

export const SQLITE_FILE = 'pigeon-race.sqlite';

const MOST_WRITES_PER_COMMIT = 200;
const WAL_ATTEMPTS = 50;

const [BEGIN, COMMIT, ROLLBACK, SAVEPOINT, RELEASE, UNDO] = [
  'begin immediate',
  'commit',
  'rollback',
  'savepoint work',
  'release work',
  'rollback to work',
].map((statement) => CompiledQuery.raw(statement));

class Compiler extends SqliteQueryCompiler {
  /** A write holds the whole database here, so `for update` and its kin have nothing to add. */
  visitSelectQuery(node) {
    super.visitSelectQuery({ ...node, endModifiers: undefined });
  }

  /** With a bare `limit ?`, SQLite plans the statement again each time it runs. */
  visitLimit({ limit }) {
    this.append('limit 0 + ');
    this.visitNode(limit);
  }
}

class Dialect extends SqliteDialect {
  createQueryCompiler() {
    return new Compiler();
  }
}

/** SQLite does not wait its turn for this switch, so two first starts can collide. */
const switchToWal = async (handle, attemptsLeft = WAL_ATTEMPTS) => {
  try {
    handle.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || attemptsLeft === 0) throw error;
    await sleep(100);
    await switchToWal(handle, attemptsLeft - 1);
  }
};

/**
 * Writes that wait together share one commit, and so one fsync. Each has a savepoint, so that a
 * refusal undoes only its own work, and none is settled before the commit. The one connection is
 * held throughout, which keeps reads from seeing rows that are not yet committed.
 */
const sharingCommits = (db, handle) => {
  const waiting = [];

  const attempt = async (trx, { work, resolve, reject }) => {
    await trx.executeQuery(SAVEPOINT);
    try {
      const value = await work(trx);
      return () => resolve(value);
    } catch (error) {
      // A full disk can roll back the whole transaction, and the earlier writes with it.
      if (!handle.inTransaction) throw error;
      await trx.executeQuery(UNDO);
      return () => reject(error);
    } finally {
      if (handle.inTransaction) await trx.executeQuery(RELEASE);
    }
  };

  const commit = (batch) =>
    db.connection().execute(async (trx) => {
      await trx.executeQuery(BEGIN);
      try {
        const outcomes = [];
        for (const write of batch) outcomes.push(await attempt(trx, write));
        await trx.executeQuery(COMMIT);
        return outcomes;
      } finally {
        if (handle.inTransaction) await trx.executeQuery(ROLLBACK);
      }
    });

  const flush = async () => {
    const batch = waiting.splice(0, MOST_WRITES_PER_COMMIT);
    if (waiting.length > 0) setImmediate(flush);
    try {
      (await commit(batch)).forEach((settle) => settle());
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
  };

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
};

export const openSqlite = async (file) => {
  const handle = new Database(file);
  await switchToWal(handle);
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  // Neither bears on durability. A savepoint's undo log stays off the disk, and the checkpoint,
  // which blocks every request, comes at each 40 MB of log and not each 4.
  handle.pragma('temp_store = MEMORY');
  handle.pragma('wal_autocheckpoint = 10000');

  const statements = new LRUCache({ max: 500, memoMethod: (text) => handle.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => handle.close() };
  const db = new Kysely({ dialect: new Dialect({ database: () => database }) });
  return Object.assign(db, {
    engine: 'sqlite',
    write: sharingCommits(db, handle),
    snapshot: (work) => db.transaction().execute(work),
    copyInto: async (folder) => {
      const copy = join(folder, SQLITE_FILE);
      await sql`vacuum into ${copy}`.execute(db);
      return copy;
    },
  });
};
