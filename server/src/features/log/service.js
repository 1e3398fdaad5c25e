import { pageOf } from '../../http/paging.js';
import { rejudgeArrivals } from '../arrivals/service.js';
import { findRace } from '../races/queries.js';
import { bumpRevision } from '../results/queries.js';
import { raceFacts } from './facts.js';
import { appendLog, shownLog } from './queries.js';

/** Follows every change to a published race, in the same write. */
export const raceChanged = async (trx, raceId, { action, userId, at, reason, detail }) => {
  const revision = await bumpRevision(trx, raceId);
  const race = await findRace(trx, raceId);
  await rejudgeArrivals(trx, race, revision);
  await appendLog(trx, { raceId, action, userId, at, reason, detail, facts: raceFacts(race) });
};

export const readLog = ({ db }, raceId, query) =>
  pageOf(shownLog(db, raceId, query.arrivalId), query, (line) => ({
    ...line,
    detail: JSON.parse(line.detail),
  }));
