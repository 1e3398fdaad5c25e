import { join } from 'node:path';
import { isMainThread } from 'node:worker_threads';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sharingCommits } from './sharedCommits.js';
import { startWriterThread } from './writerThread.js';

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

/** `writerScript` is a thread for `writeApart`. */
export const openSqlite = async (file, writerScript) => {
  const handle = new Database(file);
  await switchToWal(handle);
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  // Neither bears on durability. A savepoint's undo log stays off the disk, and the checkpoint falls
  // to the writer thread, at 16 MB of log, before it falls to the one that serves requests, at 40.
  handle.pragma('temp_store = MEMORY');
  handle.pragma(`wal_autocheckpoint = ${isMainThread ? 10_000 : 4000}`);
  const thread = writerScript && (await startWriterThread(writerScript, file));

  const statements = new LRUCache({ max: 500, memoMethod: (text) => handle.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => handle.close() };
  const db = new Kysely({ dialect: new Dialect({ database: () => database }) });
  const disconnect = db.destroy.bind(db);
  return Object.assign(db, {
    engine: 'sqlite',
    write: sharingCommits(db, handle, thread?.whileIdle),
    writeApart: thread && ((work, input) => thread.run(work.name, input)),
    destroy: async () => {
      await thread?.stop();
      await disconnect();
    },
    snapshot: (work) => db.transaction().execute(work),
    copyInto: async (folder) => {
      const copy = join(folder, SQLITE_FILE);
      await sql`vacuum into ${copy}`.execute(db);
      return copy;
    },
  });
};
