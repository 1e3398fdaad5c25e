import { formatVelocity } from '#rules';
import { conflict, Refusal } from '../../http/errors.js';
import { isDecided, undecidedStatus } from '../arrivals/judging.js';
import { findArrival } from '../arrivals/queries.js';
import { sendNotice } from '../notices/service.js';
import { decisionFacts } from '../arrivals/facts.js';
import { appendLog } from '../raceLog/queries.js';
import { bumpRevision } from '../races/revision.js';
import { readCard } from './cardService.js';
import { otherAttemptsOf, saveDecision } from './queries.js';

class CardChanged extends Error {}

const NOTICES = {
  approved: ({ ring, velocityMpm }) => ({
    title: `${ring} approved`,
    body: `${formatVelocity(velocityMpm)} m/min`,
  }),
  rejected: ({ ring }, reason) => ({ title: `${ring} rejected`, body: reason }),
  reversed: ({ ring }, reason) => ({ title: `${ring} is back in review`, body: reason }),
};

const alreadyDecided = ({ status }) =>
  conflict(`This arrival is already ${status}. Reverse that decision first.`);

const changeIn = ({ status, decision, needsConfirmation }) =>
  decision && !needsConfirmation
    ? `${decision.byName ?? 'Another admin'} has already ${status} this arrival.`
    : 'This arrival has changed since you saw it. Look at it again.';

const approval = async (arrival, { withoutPhoto }, trx) => {
  const confirming = arrival.needsConfirmation === 1;
  if (isDecided(arrival) && !confirming) throw alreadyDecided(arrival);
  if (arrival.velocityMpm === null) {
    throw conflict('It has no flight time: it was clocked before any flying time had passed.');
  }
  const others = await otherAttemptsOf(trx, arrival);
  if (others.some(({ status }) => status === 'approved')) {
    throw conflict('Another arrival of this entry is approved. Reverse that decision first.');
  }
  const photoMissing = arrival.photoAt === null;
  if (photoMissing && !withoutPhoto) {
    throw conflict('Its photo has not come. Confirm that you approve without it.', 'withoutPhoto');
  }
  const action = confirming ? 'confirmed' : 'approved';
  return { action, status: 'approved', photoMissing: Number(photoMissing) };
};

const rejection = (arrival, { reason }) => {
  if (isDecided(arrival)) throw alreadyDecided(arrival);
  return { action: 'rejected', status: 'rejected', rejectReason: reason };
};

const reversal = (arrival) => {
  if (!isDecided(arrival)) throw conflict('This arrival has no decision to reverse.');
  const status = undecidedStatus(arrival);
  return { action: 'reversed', status, decidedAt: null, decidedBy: null };
};

const decideWith =
  (outcomeOf) =>
  async (context, { raceId, arrivalId, userId }, input) => {
    const decide = async (trx) => {
      const revision = await bumpRevision(trx, raceId);
      const arrival = await findArrival(trx, { id: arrivalId });
      if (arrival.revision !== input.version) throw new CardChanged();

      const at = context.clock.now();
      const { action, ...outcome } = await outcomeOf(arrival, input, trx);
      const usual = {
        revision,
        decidedAt: at,
        decidedBy: userId,
        rejectReason: null,
        photoMissing: 0,
      };
      const decided = { ...arrival, ...usual, ...outcome };
      await saveDecision(trx, decided);

      const { reason } = input;
      const facts = decisionFacts(decided);
      await appendLog(trx, {
        raceId,
        arrivalId,
        userId,
        action,
        at,
        reason,
        ring: arrival.ring,
        facts,
      });
      const notice = NOTICES[action]?.(decided, reason);
      if (notice) await sendNotice(trx, { userId: arrival.userId, kind: 'arrival', at, ...notice });
    };

    try {
      await context.db.write(decide);
    } catch (error) {
      if (!(error instanceof CardChanged)) throw error;
      const current = await readCard(context, raceId, arrivalId);
      throw new Refusal(409, 'conflict', changeIn(current), { current });
    }
    return readCard(context, raceId, arrivalId);
  };

export const approve = decideWith(approval);
export const reject = decideWith(rejection);
export const reverse = decideWith(reversal);
