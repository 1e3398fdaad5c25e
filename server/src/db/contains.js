import { sql } from 'kysely';

/** SQL for `column` holding `text`, in which % and _ mean only themselves. */
export const contains = (column, text) =>
  sql`${column} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
