import { Notice } from '../../../components';

// A hand entry, a credit and a report of the wrong bird are flags, and show as those.
const notesOf = ({ reversal, byHand, claimedBird, photoDamaged, afterFinal }, changeTo) => [
  reversal && `An admin took back the decision: ${reversal.reason}`,
  byHand && 'An admin entered this time for you, so it needs no photo.',
  changeTo && `The server already had it. The admin will be told that it was ${changeTo.ring}.`,
  claimedBird && `The admin has been told, and can credit this time to ${claimedBird.ring}.`,
  photoDamaged &&
    'Its photo is damaged and cannot be opened. The time stands, and an admin decides without it.',
  afterFinal &&
    'It came after the result was final, so it does not count unless an admin reopens the race.',
];

/** What has happened to an arrival, beyond its flags and its decision. */
export const ArrivalNotes = ({ arrival, changeTo }) =>
  notesOf(arrival, changeTo)
    .filter(Boolean)
    .map((note) => <Notice key={note} tone="info" message={note} />);
