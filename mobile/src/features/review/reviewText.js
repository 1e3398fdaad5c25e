import { formatDuration, formatVelocity, SECOND } from '@pigeon-race/rules';
import { formatClockTime } from '../../utils/times';

const roughly = (ms) => formatDuration(Math.round(ms / SECOND) * SECOND);

export const witnessText = ({ ntpTime, receivedAt }) => {
  const delayMs = receivedAt - ntpTime;
  if (Math.abs(delayMs) <= SECOND) return 'Received within 1 s';
  return `Received ${roughly(delayMs)} ${delayMs > 0 ? 'later' : 'before this time'}`;
};

export const attemptText = ({ ntpTime, status }) =>
  `Also clocked at ${formatClockTime(ntpTime)}: ${status === 'approved' || status === 'rejected' ? status : 'waiting'}`;

/** Why the server would refuse to approve this card, if it would. */
export const obstacleTo = ({ flight, otherAttempts, needsConfirmation }) => {
  if (flight.velocityMpm === null) {
    const remedy = needsConfirmation ? 'Reverse the approval' : 'Reject it';
    return `It cannot be approved: it was clocked before any flying time had passed, so it has no velocity. ${remedy}, or correct the race's times.`;
  }
  const approved = otherAttempts.find(({ status }) => status === 'approved');
  return (
    approved &&
    `This bird's ${formatClockTime(approved.ntpTime)} arrival is approved. To approve this one, reverse that under Decided.`
  );
};

const standingOf = ({ status, flight, position, rejectReason }) => {
  if (status === 'rejected') return `rejected: ${rejectReason}`;
  if (status !== 'approved') return 'is waiting for review';
  if (position === null) return 'approved';
  return `approved: ${formatVelocity(flight.velocityMpm)} m/min, position ${position}`;
};

/** The notice for a decision's `{ value }`, or for its `{ error }` when the card had changed. */
export const outcomeNotice = ({ value, error }) => {
  const card = value ?? error.current;
  const standing = `${card.ring} ${standingOf(card)}`;
  return value
    ? { tone: 'good', message: standing }
    : { tone: 'warning', message: `Your decision was not saved. ${error.message} ${standing}` };
};
