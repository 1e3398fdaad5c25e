import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

// A deadlock, and a lock that was not had in time.
const WORTH_RETRYING = ['40P01', '55P03'];
const RETRIES = 5;

// A process that freezes in a write loses its locks. Until then, those who wait for them give their
// connections back now and then, so that other races go on.
const TIME_LIMITS = sql`select set_config('lock_timeout', '2s', true),
  set_config('idle_in_transaction_session_timeout', '5s', true)`;

// Times, counts and sums come as text by default. All of ours are far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const dump = async (db, url, file) => {
  const { rows } = await sql`select quote_ident(current_schema()) as name`.execute(db);
  // Anyone on the machine can read a command line, so the password goes by the environment.
  const address = new URL(url);
  const password = decodeURIComponent(address.password);
  address.password = '';
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  const options = [
    '--format=custom',
    '--no-password',
    `--schema=${rows[0].name}`,
    `--file=${file}`,
  ];
  await promisify(execFile)('pg_dump', [...options, address.href], { env }).catch((error) => {
    const cause = error.code === 'ENOENT' ? 'it is not on the PATH.' : error.stderr.trim();
    throw new Error(`A PostgreSQL backup needs pg_dump, and that failed: ${cause}`);
  });
  return file;
};

export const openPostgres = (url) => {
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own queries and is replaced. Unheard, it would end the process.
  const leaveToPool = () => {};
  pool.on('error', leaveToPool).on('connect', (client) => client.on('error', leaveToPool));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const write = async (work, { patient = false } = {}) => {
    for (let retriesLeft = RETRIES; ; retriesLeft -= 1) {
      try {
        return await db.transaction().execute(async (trx) => {
          if (!patient) await TIME_LIMITS.execute(trx);
          return work(trx);
        });
      } catch (error) {
        if (!WORTH_RETRYING.includes(error.code) || retriesLeft === 0) throw error;
      }
    }
  };

  return Object.assign(db, {
    engine: 'postgres',
    write,
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    copyInto: (folder) => dump(db, url, join(folder, 'pigeon-race.pgdump')),
  });
};
