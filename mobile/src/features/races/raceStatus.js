/**
 * The server's last word may be old. A start comes by itself, so it is assumed; an end is not,
 * since an admin may have moved it.
 */
export const statusAt = ({ status, startAt }, now) =>
  status === 'open' && now >= startAt ? 'live' : status;

/** The status as people are told it. "Open" is only for a race that takes entries. */
export const stageOf = ({ status, finalAt, movedFrom, startAt, enrolmentOpen }) => {
  if (finalAt) return 'final';
  if (status !== 'open') return status;
  if (movedFrom && movedFrom < startAt) return 'postponed';
  return enrolmentOpen === false ? 'entriesClosed' : 'open';
};

export const isFlying = ({ status }) => status === 'live' || status === 'paused';

export const isPublished = ({ status }) => status !== 'draft';

/** From latest start first to: in the air, to come (soonest first), and over (latest first). */
export const inListOrder = (races) => [
  ...races.filter(isFlying),
  ...races.filter(({ status }) => status === 'open' || status === 'draft').reverse(),
  ...races.filter(({ status }) => status === 'closed' || status === 'cancelled'),
];
