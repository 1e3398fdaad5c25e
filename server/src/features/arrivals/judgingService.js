import { SECOND } from '#rules';
import { found } from '../../http/errors.js';
import { perDatabase } from '../perDatabase.js';
import { findRace, updateRace } from '../races/queries.js';
import { bumpRevision, markForJudging, racesMarkedForJudging } from '../races/revision.js';
import { lockRace } from '../races/service.js';
import { rejudged } from './judging.js';
import { arrivalsOfLoft, arrivalsReceivedAfter, saveJudgements } from './judgingQueries.js';

// A large race is judged again in many short writes, so that records are taken between them. The
// race holds how far that has come, and whoever reads it or decides on it finishes the work first.

const ARRIVALS_PER_WRITE = 250;
const SWEEP_EVERY_MS = 10 * SECOND;
const UNJUDGED = Symbol('unjudged');

const inProgress = perDatabase(() => new Map());

const judgeThese = async (trx, race, arrivals) => {
  const revision = await bumpRevision(trx, race.id);
  const changed = arrivals.flatMap((arrival) => rejudged(race, arrival) ?? []);
  if (changed.length > 0) await saveJudgements(trx, changed, revision);
};

/** Gives whether any are left. */
const judgeNext = async (trx, raceId) => {
  const race = await lockRace(trx, raceId);
  if (race.rejudgeAfter === null) return false;
  const next = { raceId, after: race.rejudgeAfter, limit: ARRIVALS_PER_WRITE };
  const arrivals = await arrivalsReceivedAfter(trx, next);
  await judgeThese(trx, race, arrivals);
  const rejudgeAfter = arrivals[ARRIVALS_PER_WRITE - 1]?.receiptNumber ?? null;
  await updateRace(trx, raceId, { rejudgeAfter });
  return rejudgeAfter !== null;
};

/** Follows a change of facts in its write, for one loft or all. Gives whether any are left. */
export const judgeAgain = async (trx, raceId, ownerId) => {
  const own =
    ownerId && (await arrivalsOfLoft(trx, { raceId, userId: ownerId, limit: ARRIVALS_PER_WRITE }));
  if (own?.length < ARRIVALS_PER_WRITE) {
    await judgeThese(trx, await findRace(trx, raceId), own);
    return false;
  }
  await markForJudging(trx, raceId);
  return judgeNext(trx, raceId);
};

export const finishJudging = (db, raceId) => {
  const races = inProgress(db);
  const run = async () => {
    while (await db.write((trx) => judgeNext(trx, raceId)));
  };
  if (!races.has(raceId))
    races.set(
      raceId,
      run().finally(() => races.delete(raceId)),
    );
  return races.get(raceId);
};

const onceJudged = (transact, open) => async (db, raceId, work) => {
  for (;;) {
    const result = await db[transact](async (trx) => {
      const race = found(await open(trx, raceId), 'race');
      return race.rejudgeAfter === null ? work(trx, race) : UNJUDGED;
    });
    if (result !== UNJUDGED) return result;
    await finishJudging(db, raceId);
  }
};

/** Runs `work(trx, race)` at a moment when every arrival agrees with the race's facts. */
export const readJudged = onceJudged('snapshot', findRace);

/** The same as a write, with the race locked. */
export const writeJudged = onceJudged('write', lockRace);

/** Finishes what nobody waits for, as after a crash or a step of the clock. Gives `stop`. */
export const keepJudging = ({ db, logger }) => {
  const sweep = async () => {
    for (const { id } of await racesMarkedForJudging(db)) await finishJudging(db, id);
  };
  const timer = setInterval(
    () => sweep().catch((error) => logger.error({ err: error }, 'Could not judge a race again')),
    SWEEP_EVERY_MS,
  ).unref();
  return () => clearInterval(timer);
};
