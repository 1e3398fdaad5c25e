import { randomUUID } from 'node:crypto';
import { conflict, invalid } from '../../http/errors.js';
import { countOf } from '../../http/paging.js';
import { rejected, storeDecision } from '../arrivals/decisionService.js';
import {
  arrivalsOfPress,
  copyArrival,
  findApprovedOf,
  findArrival,
  updateArrivals,
} from '../arrivals/queries.js';
import { pressOf } from '../arrivals/service.js';
import { entriesOfBird } from '../entries/queries.js';
import { aboutOwner } from '../entries/service.js';
import { shownLog } from '../raceLog/queries.js';
import { bumpRevision } from '../races/revision.js';
import { checkUnsettled } from '../races/service.js';

const MOST_REPORTS = 5;

const UNCLAIMED = { claimedBirdId: null, claimedRing: null };
const UNDECIDED = {
  ...{ status: 'flagged', needsConfirmation: 0, photoMissing: 0 },
  ...{ decidedAt: null, decidedBy: null, rejectReason: null, reversalReason: null },
};

const entriesOfLoftMate = async (trx, arrival, birdId) => {
  const entries = await entriesOfBird(trx, arrival.raceId, birdId);
  if (entries[0]?.userId === arrival.userId) return entries;
  throw invalid('That is not a bird that this loft entered in this race.', 'birdId');
};

/** Gives each entry one of the arrivals, in its own category if there is one, and what is `spare`. */
const pairUp = (entries, arrivals) => {
  const spare = [...arrivals];
  const take = (index) => (index < 0 ? undefined : spare.splice(index, 1)[0]);
  const inCategory = entries.map((entry) =>
    take(spare.findIndex((it) => it.categoryId === entry.categoryId)),
  );
  return { pairs: entries.map((entry, index) => [entry, inCategory[index] ?? take(0)]), spare };
};

const checkPlaceIsFree = async (trx, entry) => {
  if (!(await findApprovedOf(trx, { entryId: entry.id }))) return;
  throw conflict(
    `${entry.ring} has an approved arrival already. Reverse that decision first.`,
    'birdId',
  );
};

/**
 * The press then clocks the other bird in each of its categories, and the first bird in none. So
 * where the two differ, an arrival is copied for a category, or one that is left over is rejected.
 */
export const credit =
  (caller, { arrivalId, birdId, reason }) =>
  async (trx, race, at) => {
    checkUnsettled(race);
    const arrival = await findArrival(trx, { id: arrivalId });
    if (arrival.birdId === birdId)
      throw conflict(`This arrival is ${arrival.ring}'s already.`, 'birdId');
    const entries = await entriesOfLoftMate(trx, arrival, birdId);
    const clocked = (await arrivalsOfPress(trx, arrival)).map(({ entryId }) => entryId);
    const { pairs, spare } = pairUp(
      entries.filter(({ id }) => !clocked.includes(id)),
      await pressOf(trx, arrival),
    );
    if (pairs.length === 0)
      throw conflict(`${entries[0].ring} was clocked with this photo already.`, 'birdId');

    const first = {
      namedBirdId: arrival.namedBirdId ?? arrival.birdId,
      namedRing: arrival.namedRing ?? arrival.ring,
    };
    const named = first.namedBirdId === birdId ? { namedBirdId: null, namedRing: null } : first;
    const moves = [];
    for (const [entry, moved] of pairs) {
      const id = moved?.id ?? randomUUID();
      const revision = await bumpRevision(trx, race.id);
      const move = { ...named, ...UNCLAIMED, entryId: entry.id, categoryId: entry.categoryId };
      if (moved?.status === 'approved') await checkPlaceIsFree(trx, entry);
      if (moved) await updateArrivals(trx, [id], { ...move, revision });
      else
        await copyArrival(trx, arrivalId, {
          ...move,
          ...UNDECIDED,
          id,
          revision,
          receiptNumber: revision,
        });
      moves.push({ ...move, id, ring: entry.ring, ...(!moved && { copyOf: arrivalId }) });
    }
    for (const left of spare.filter(({ status }) => status !== 'rejected')) {
      await storeDecision(trx, left, rejected(reason), { userId: caller.userId, at, reason });
    }
    const { ring } = entries[0];
    return {
      action: 'credited',
      notice: `the time of ${arrival.ring} now counts for ${ring}`,
      ...{ arrivalId, ring, reason, facts: { moves } },
      ...(await aboutOwner(trx, caller, arrival.userId, { namedRing: arrival.ring })),
    };
  };

/** The fancier's own word, which only flags the press. Naming its own bird takes that back. */
export const reportWrongBird =
  (caller, { arrivalId, birdId }) =>
  async (trx, race) => {
    const arrival = await findArrival(trx, { id: arrivalId });
    if ((arrival.claimedBirdId ?? arrival.birdId) === birdId) return null;
    checkUnsettled(race);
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
