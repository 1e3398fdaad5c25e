import { isDeepStrictEqual } from 'node:util';
import { timesOf } from '#rules';
import { conflict } from '../../http/errors.js';
import { raceChanged } from './raceChanged.js';
import { close, correct, pause, publish, resume } from './changes.js';
import { updateRace } from '../races/queries.js';
import { describeRace, lockRace } from '../races/service.js';

/** Makes a change, judges the arrivals again and logs it, all in one write. */
const logged =
  (action, change, explain) =>
  ({ db, clock }, scope, body) =>
    db.write(async (trx) => {
      const race = await lockRace(trx, scope.raceId);
      const at = clock.now();
      const changes = change(race, at, body);
      await updateRace(trx, race.id, changes);
      const line = { action, userId: scope.userId, at, ...explain?.(race, changes, body) };
      await raceChanged(trx, race.id, line);
      return describeRace(trx, scope, at);
    });

/** A correction replaces every time, so it would undo a pause that its admin has not seen. */
const correctIfSeen = (race, at, body) => {
  if (body.seen && !isDeepStrictEqual(body.seen, timesOf(race))) {
    throw conflict('Another admin has just changed the times. Check them, and save again.');
  }
  return correct(race, at, body);
};

export const publishRace = logged('published', publish);
export const pauseRace = logged('paused', pause);
export const resumeRace = logged('resumed', resume);
export const closeRace = logged('closed', close);
export const correctTimes = logged('corrected', correctIfSeen, (before, after, { reason }) => ({
  reason,
  detail: { before: timesOf(before), after: timesOf(after) },
}));
