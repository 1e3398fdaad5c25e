import { reachDatabase } from './queries.js';

export const checkHealth = async ({ db, clock }) => {
  await reachDatabase(db);
  return { ok: true, clock: clock.status() };
};
