import { conflict } from '../../http/errors.js';
import { countOf } from '../../http/paging.js';
import { findArrival, updateArrivals } from '../arrivals/queries.js';
import { pressOf } from '../arrivals/service.js';
import { shownLog } from '../raceLog/queries.js';
import { checkUnsettled } from '../races/service.js';
import { entriesOfLoftMate, UNCLAIMED } from './creditService.js';

const MOST_REPORTS = 5;

/** The fancier's own word, which only flags the press. Naming its own bird takes that back. */
export const reportWrongBird =
  (caller, { arrivalId, birdId }) =>
  async (trx, race) => {
    const arrival = await findArrival(trx, { id: arrivalId });
    if ((arrival.claimedBirdId ?? arrival.birdId) === birdId) return null;
    // A race that is called off may be reopened, and the phone does not say this twice.
    if (!race.cancelledAt) checkUnsettled(race);
    const [{ ring }] = await entriesOfLoftMate(trx, arrival, birdId);
    const action = 'wrong bird reported';
    if (
      (await countOf(shownLog(trx, race.id, arrivalId).where('action', '=', action))) >=
      MOST_REPORTS
    ) {
      throw conflict('You have changed this too often. Tell an admin which bird it was.');
    }

    const claim =
      birdId === arrival.birdId ? UNCLAIMED : { claimedBirdId: birdId, claimedRing: ring };
    const ids = (await pressOf(trx, arrival)).map(({ id }) => id);
    await updateArrivals(trx, ids, claim);
    return {
      ...{ action, arrivalId, ring: arrival.ring, ownerId: arrival.userId },
      detail: { claimedRing: ring },
      facts: { moves: ids.map((id) => ({ id, ...claim })) },
    };
  };
