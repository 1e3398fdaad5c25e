import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const DEADLOCK = '40P01';
const DEADLOCK_ATTEMPTS = 3;

// Times, counts and sums come as text by default. All of ours are far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const openPostgres = (url) => {
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own queries and is replaced. Unheard, it would end the process.
  const leaveToPool = () => {};
  pool.on('error', leaveToPool).on('connect', (client) => client.on('error', leaveToPool));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const write = async (work, attemptsLeft = DEADLOCK_ATTEMPTS) => {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || attemptsLeft === 0) throw error;
      return write(work, attemptsLeft - 1);
    }
  };

  return Object.assign(db, {
    engine: 'postgres',
    write,
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
  });
};
