import {
  formatCount,
  formatDuration,
  formatMetres,
  formatVelocity,
  SECOND,
} from '@pigeon-race/rules';
import moment from 'moment';
import { formatClockTime } from '../../utils/times';

const roughly = (ms) => formatDuration(Math.round(ms / SECOND) * SECOND);

export const witnessText = ({ ntpTime, receivedAt, byHand }) => {
  if (byHand) return 'Timed by a witness';
  const delayMs = receivedAt - ntpTime;
  if (Math.abs(delayMs) <= SECOND) return 'Received within 1 s';
  return `Received ${roughly(delayMs)} ${delayMs > 0 ? 'later' : 'before this time'}`;
};

export const whereText = ({ fix, metresFromLoft }) =>
  fix ? `${formatMetres(metresFromLoft)} from the loft` : 'No position';

export const placeText = ({ status, position, positionIfApproved }) => {
  if (position) return `Position ${formatCount(position)}`;
  return (
    status !== 'rejected' &&
    positionIfApproved &&
    `Position ${formatCount(positionIfApproved)} if approved`
  );
};

const ordinal = (position) => (position === 1 ? 'First' : moment.localeData().ordinal(position));

/** A Mark that tells whether a doubt about the phone's clock could change the place, or null. */
export const receiptMark = ({ status, positionIfApproved, positionIfTimedAtReceipt: place }) => {
  if (!place || status === 'rejected') return null;
  return place <= positionIfApproved
    ? {
        icon: 'clock-check-outline',
        tone: 'good',
        label: `${ordinal(positionIfApproved)} even on the server's time`,
      }
    : {
        icon: 'clock-alert-outline',
        tone: 'warning',
        label: `${ordinal(place)} if timed when the server had it`,
      };
};

const stateOf = (status) => (status === 'approved' || status === 'rejected' ? status : 'waiting');

export const attemptText = ({ ntpTime, status }) =>
  `Also clocked at ${formatClockTime(ntpTime)}: ${stateOf(status)}`;

export const twinText = ({ categoryName, status, rejectReason }) =>
  `Same photo in ${categoryName}: ${stateOf(status)}${rejectReason ? ` (${rejectReason})` : ''}`;

/** Why a card has no photo to show. */
export const absenceOf = ({ byHand, photoDamaged }) => {
  if (byHand) return { icon: 'pencil-outline', message: 'Entered by hand, with no photo' };
  return photoDamaged
    ? { icon: 'image-broken-variant', message: 'The photo is damaged, and counts as missing' }
    : { icon: 'cloud-upload-outline', message: 'The photo is on its way' };
};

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
