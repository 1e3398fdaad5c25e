import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sharingCommits } from './sharedCommits.js';

export const SQLITE_FILE = 'pigeon-race.sqlite';

const WAL_ATTEMPTS = 50;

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
