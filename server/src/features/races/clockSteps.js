import { LATE_CLOCKING_MS, SYNC_LIFETIME_MS } from '#rules';
import { racesFlownBetween, updateRace } from './queries.js';
import { markForJudging } from './revision.js';
import { lockRace } from './service.js';

const STEPS_KEPT = 100;

/**
 * Stores a step of the server's clock, { at, byMs, since }, with each race that it may touch. That
 * takes in races that have ended, whose records still come, and races still to start, since a phone
 * may clock on the sync that it made before the step.
 * A step that comes while a result is final counts only once that is reopened.
 */
export const recordClockStep = (db, { at, byMs, since }) =>
  db.write(async (trx) => {
    const from = Math.max(Math.min(since, at), at - LATE_CLOCKING_MS);
    for (const { id } of await racesFlownBetween(
      trx,
      from - LATE_CLOCKING_MS,
      at + SYNC_LIFETIME_MS,
    )) {
      const { finalAt, clockSteps } = await lockRace(trx, id);
      await updateRace(trx, id, {
        clockSteps: [...clockSteps, { at, byMs, since, finalAt }].slice(-STEPS_KEPT),
      });
      await markForJudging(trx, id);
    }
  });
