import { conflict, Refusal } from '../../http/errors.js';
import { rejected, reversed, storeDecision, tellOwner } from '../arrivals/decisionService.js';
import { flagsOf, hasFlagBeyond, isDecided, lacksPhoto } from '../arrivals/judging.js';
import { writeJudged } from '../arrivals/judgingService.js';
import { checkPhoto } from '../arrivals/photoService.js';
import { findArrival, updateArrivals } from '../arrivals/queries.js';
import { pressOf } from '../arrivals/service.js';
import { bumpRevision } from '../races/revision.js';
import { checkUnsettled } from '../races/service.js';
import { readCard } from './cardService.js';
import { otherAttemptsOf } from './queries.js';

class CardChanged extends Error {}

const alreadyDecided = ({ status }) =>
  conflict(`This arrival is already ${status}. Reverse that decision first.`);

const changeIn = ({ status, decision, needsConfirmation, photoDamaged }) => {
  if (decision && !needsConfirmation)
    return `${decision.byName ?? 'Another admin'} has already ${status} this arrival.`;
  const news = photoDamaged ? ' Its photo cannot be read.' : '';
  return `This arrival has changed since you saw it.${news} Look at it again.`;
};

const refusalOfApproval = async (trx, arrival, { withoutPhoto }) => {
  if (isDecided(arrival) && !arrival.needsConfirmation) return alreadyDecided(arrival);
  if (arrival.velocityMpm === null) {
    return conflict('It has no flight time: it was clocked before any flying time had passed.');
  }
  if ((await otherAttemptsOf(trx, arrival)).some(({ status }) => status === 'approved')) {
    return conflict('Another arrival of this entry is approved. Reverse that decision first.');
  }
  if (!lacksPhoto(arrival) || withoutPhoto) return null;
  const why = arrival.photoDamaged ? 'cannot be read' : 'has not come';
  return conflict(`Its photo ${why}. Confirm that you approve without it.`, 'withoutPhoto');
};

// A decision has a `refusal`, an `outcome`, and says whether it `extendsTo` a twin: the same
// shutter press in another category.

const APPROVAL = {
  refusal: refusalOfApproval,
  outcome: (arrival) => ({
    action: arrival.needsConfirmation ? 'confirmed' : 'approved',
    status: 'approved',
    photoMissing: Number(lacksPhoto(arrival)),
  }),
  extendsTo: async (trx, twin, arrival, input) =>
    !hasFlagBeyond(flagsOf(twin), flagsOf(arrival)) && !(await refusalOfApproval(trx, twin, input)),
};

const REJECTION = {
  refusal: (trx, arrival) => isDecided(arrival) && alreadyDecided(arrival),
  outcome: (arrival, { reason }) => rejected(reason),
  extendsTo: (trx, twin) => !isDecided(twin),
};

const REVERSAL = {
  refusal: (trx, arrival) =>
    !isDecided(arrival) && conflict('This arrival has no decision to reverse.'),
  outcome: (arrival, { reason }) => reversed(arrival, reason),
  extendsTo: (trx, twin, arrival) => twin.status === arrival.status,
};

/** A decision on a duplicate, such as a time that was entered twice, is about that one alone. */
const twinsOf = async (trx, { id, entryId, ...arrival }) => {
  const others = (await pressOf(trx, arrival)).filter((other) => other.id !== id);
  const hasDuplicate = others.some((it) => it.entryId === entryId && it.status !== 'rejected');
  return hasDuplicate ? [] : others.filter((other) => other.entryId !== entryId);
};

/** A photo that fails in one category is in doubt in the others. */
const reopenApproved = async (trx, twins) => {
  const ids = twins.filter(({ status }) => status === 'approved').map(({ id }) => id);
  if (ids.length === 0) return;
  await updateArrivals(trx, ids, {
    needsConfirmation: 1,
    revision: await bumpRevision(trx, twins[0].raceId),
  });
};

const decideWith = (decision) => async (context, scope, input) => {
  const id = scope.arrivalId;
  const decide = async (trx, race) => {
    checkUnsettled(race);
    const arrival = await findArrival(trx, { id });
    if (arrival.revision !== input.version) throw new CardChanged();
    const refusal = await decision.refusal(trx, arrival, input);
    if (refusal) throw refusal;

    const by = { userId: scope.userId, at: context.clock.now(), reason: input.reason };
    const outcome = decision.outcome(arrival, input);
    await storeDecision(trx, arrival, outcome, by);
    await tellOwner(trx, arrival, outcome.action, by);

    const twins = await twinsOf(trx, arrival);
    for (const twin of input.wholePhoto ? twins : []) {
      if (await decision.extendsTo(trx, twin, arrival, input))
        await storeDecision(trx, twin, decision.outcome(twin, input), by);
    }
    if (decision === REJECTION && arrival.velocityMpm !== null) {
      await reopenApproved(trx, twins);
    }
  };

  if (decision === APPROVAL) await checkPhoto(context, await findArrival(context.db, { id }));
  try {
    await writeJudged(context.db, scope.raceId, decide);
  } catch (error) {
    if (!(error instanceof CardChanged)) throw error;
    const current = await readCard(context, scope, id);
    throw new Refusal(409, 'conflict', changeIn(current), { current });
  }
  return readCard(context, scope, id);
};

export const approve = decideWith(APPROVAL);
export const reject = decideWith(REJECTION);
export const reverse = decideWith(REVERSAL);
