import { entrantsStillInClub } from '../entries/queries.js';
import { sendNotices } from '../notices/service.js';
import { raceFacts } from '../raceLog/facts.js';
import { appendLog } from '../raceLog/queries.js';
import { findRace } from '../races/queries.js';
import { lockRace } from '../races/service.js';
import { finishJudging, judgeAgain } from './judgingService.js';

/**
 * The one way to change a fact behind a race's result. `change(trx, race, at)` saves it, and gives
 * its line for the log, or nothing for a retry. The arrivals are then judged again: only those of
 * the line's `ownerId` if it has one, unless it is for `everyone`. They are also who get its `notice`.
 */
export const changeFacts = async ({ db, clock }, { raceId, userId }, change) => {
  const isUnfinished = await db.write(async (trx) => {
    const race = await lockRace(trx, raceId);
    const at = clock.now();
    const line = await change(trx, race, at);
    if (!line) return false;

    const { ownerId, notice } = line;
    const facts = line.facts ?? raceFacts(await findRace(trx, raceId));
    await appendLog(trx, { ...line, raceId, userId, at, facts });
    if (notice) {
      const title = `${race.name}: ${notice}`;
      const body = line.reason ?? 'Open the race to see the change.';
      await sendNotices(trx, ownerId ?? entrantsStillInClub(trx, race), {
        kind: 'race',
        title,
        body,
        at,
      });
    }
    return judgeAgain(trx, raceId, line.everyone ? null : ownerId);
  });
  if (isUnfinished) await finishJudging(db, raceId);
};
