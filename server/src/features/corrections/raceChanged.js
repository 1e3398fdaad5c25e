import { rejudgeArrivals } from '../arrivals/service.js';
import { raceFacts } from '../raceLog/facts.js';
import { appendLog } from '../raceLog/queries.js';
import { findRace } from '../races/queries.js';
import { bumpRevision } from '../races/revision.js';

/** Follows every change to a published race, in the same write. */
export const raceChanged = async (trx, raceId, { action, userId, at, reason, detail }) => {
  const revision = await bumpRevision(trx, raceId);
  const race = await findRace(trx, raceId);
  await rejudgeArrivals(trx, race, revision);
  await appendLog(trx, { raceId, action, userId, at, reason, detail, facts: raceFacts(race) });
};
