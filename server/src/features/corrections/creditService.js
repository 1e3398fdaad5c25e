import { randomUUID } from 'node:crypto';
import { conflict, invalid } from '../../http/errors.js';
import { rejected, reversed, storeDecision } from '../arrivals/decisionService.js';
import { copyArrival, findApprovedOf, findArrival, updateArrivals } from '../arrivals/queries.js';
import { pressOf } from '../arrivals/service.js';
import { entriesOfBird } from '../entries/queries.js';
import { aboutOwner } from '../entries/service.js';
import { bumpRevision } from '../races/revision.js';
import { checkUnsettled } from '../races/service.js';

export const UNCLAIMED = { claimedBirdId: null, claimedRing: null };
const UNDECIDED = {
  ...{ status: 'flagged', needsConfirmation: 0, photoMissing: 0 },
  ...{ decidedAt: null, decidedBy: null, rejectReason: null, reversalReason: null },
};

export const entriesOfLoftMate = async (trx, arrival, birdId) => {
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

/** Gives `entry` this `arrival`, or with none a copy of `original`. Whatever was decided is looked at again. */
const giveTo = async (trx, entry, { arrival, original, named }, by) => {
  const revision = await bumpRevision(trx, entry.raceId);
  const id = arrival?.id ?? randomUUID();
  const columns = { ...named, ...UNCLAIMED, id, entryId: entry.id, categoryId: entry.categoryId };
  const move = { ...columns, ring: entry.ring, distanceM: entry.distanceM };
  if (!arrival) {
    await copyArrival(trx, original.id, {
      ...columns,
      ...UNDECIDED,
      revision,
      receiptNumber: revision,
    });
    return { ...move, copyOf: original.id };
  }
  const isApproved = arrival.status === 'approved';
  if (isApproved && arrival.entryId !== entry.id) await checkPlaceIsFree(trx, entry);
  if (arrival.status === 'rejected')
    await storeDecision(trx, arrival, reversed(arrival, by.reason), by);
  await updateArrivals(trx, [id], { ...columns, revision, needsConfirmation: Number(isApproved) });
  return move;
};

/**
 * The press then clocks the other bird in each of its categories, and the first bird in none. So
 * where the two differ, an arrival is copied for a category, or one that is left over is rejected.
 */
export const credit =
  (caller, { arrivalId, birdId, reason, seenBirdId }) =>
  async (trx, race, at) => {
    checkUnsettled(race);
    const original = await findArrival(trx, { id: arrivalId });
    if (original.birdId === birdId)
      throw conflict(`This arrival is ${original.ring}'s already.`, 'birdId');
    if (seenBirdId && seenBirdId !== original.birdId)
      throw conflict(`Another admin has credited this arrival to ${original.ring}.`);
    const entries = await entriesOfLoftMate(trx, original, birdId);
    const [{ ring }] = entries;
    // An earlier credit may have left some of this press with that bird.
    const held = await pressOf(trx, { ...original, birdId });
    if (
      entries.every(({ id }) => held.some((it) => it.entryId === id && it.status !== 'rejected'))
    ) {
      throw conflict(`${ring} was clocked with this photo already.`, 'birdId');
    }
    const own = await pressOf(trx, original);
    const { pairs, spare } = pairUp(entries, [...held, ...own]);

    const first = {
      namedBirdId: original.namedBirdId ?? original.birdId,
      namedRing: original.namedRing ?? original.ring,
    };
    const named = first.namedBirdId === birdId ? { namedBirdId: null, namedRing: null } : first;
    const by = { userId: caller.userId, at, reason };
    const moves = [];
    for (const [entry, arrival] of pairs)
      moves.push(await giveTo(trx, entry, { arrival, original, named }, by));
    for (const left of spare.filter(({ status }) => status !== 'rejected'))
      await storeDecision(trx, left, rejected(reason), by);
    return {
      action: 'credited',
      notice: `the time of ${original.ring} now counts for ${ring}`,
      ...{ arrivalId, ring, reason, facts: { moves } },
      ...(await aboutOwner(trx, caller, original.userId, { namedRing: original.ring })),
    };
  };
