import { formatVelocity } from '#rules';
import { sendNotice } from '../notices/service.js';
import { appendLog } from '../raceLog/queries.js';
import { bumpRevision } from '../races/revision.js';
import { decisionFacts } from './facts.js';
import { undecidedStatus } from './judging.js';
import { saveDecision } from './queries.js';

const NOTICES = {
  approved: ({ ring, velocityMpm }) => ({
    title: `${ring} approved`,
    body: `${formatVelocity(velocityMpm)} m/min`,
  }),
  rejected: ({ ring }, reason) => ({ title: `${ring} rejected`, body: reason }),
  reversed: ({ ring }, reason) => ({ title: `${ring} is back in review`, body: reason }),
};

/** Saves and logs a decision. `outcome` is its `action`, and the columns that are particular to it. */
export const storeDecision = async (
  trx,
  arrival,
  { action, ...outcome },
  { userId, at, reason },
) => {
  const { id: arrivalId, raceId, ring } = arrival;
  const usual = {
    decidedAt: at,
    decidedBy: userId,
    rejectReason: null,
    reversalReason: null,
    photoMissing: 0,
  };
  const decided = { ...arrival, ...usual, ...outcome, revision: await bumpRevision(trx, raceId) };
  await saveDecision(trx, decided);
  await appendLog(trx, {
    raceId,
    arrivalId,
    userId,
    action,
    at,
    reason,
    ring,
    facts: decisionFacts(decided),
  });
};

export const tellOwner = async (trx, arrival, action, { at, reason }) => {
  const notice = NOTICES[action]?.(arrival, reason);
  if (notice) await sendNotice(trx, { userId: arrival.userId, kind: 'arrival', at, ...notice });
};

export const rejected = (reason) => ({
  action: 'rejected',
  status: 'rejected',
  rejectReason: reason,
});

export const reversed = (arrival, reason) => ({
  action: 'reversed',
  status: undecidedStatus(arrival),
  ...{ decidedAt: null, decidedBy: null, reversalReason: reason },
});
