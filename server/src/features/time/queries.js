import { sql } from 'kysely';

export const reachDatabase = (db) => sql`select 1`.execute(db);
