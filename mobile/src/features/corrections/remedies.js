import { reopenable } from '@pigeon-race/rules';
import { settledAs } from '../races/settled';
import { cancelRace, makeFinal, reopenRace } from './correctionsSlice';

// Each opens the screen `to`, or asks its `question` and runs its `command`.

const TIMES = {
  title: 'Correct times',
  when: 'A late release, pauses, nights, the end',
  icon: 'clock-edit-outline',
  to: 'RaceTimes',
};
const POSTPONE = {
  title: 'Postpone',
  when: 'The birds go up later, or on another day',
  icon: 'calendar-arrow-right',
  to: 'Postpone',
};
const LIBERATION = {
  title: 'Move the liberation point',
  when: 'The birds went up somewhere else',
  icon: 'map-marker-distance',
  to: 'Liberation',
};
const LOFT = {
  title: "Correct a loft's pin",
  when: 'A distance is wrong',
  icon: 'home-edit-outline',
  to: 'LoftPin',
};
const BY_HAND = {
  title: 'Enter a time by hand',
  when: 'A phone died, and a witness has the time',
  icon: 'pencil-plus-outline',
  to: 'HandTime',
};
const WRONG_BIRD = {
  title: 'Wrong bird named',
  when: 'Credit the arrival to the bird in the photo',
  icon: 'swap-horizontal',
  to: 'ChooseCredit',
};
const CANCEL = {
  title: 'Call the race off',
  when: 'No places and no points',
  icon: 'cancel',
  command: cancelRace,
  question: {
    title: 'Call this race off?',
    message: 'Nobody gets a place or points, and entrants are told. You can undo it.',
    confirmTitle: 'Yes, call it off',
    kind: 'danger',
  },
};
const FINAL = {
  title: 'Make the result final',
  when: 'Every arrival is decided',
  icon: 'seal-variant',
  command: makeFinal,
  question: {
    title: 'Make the result final?',
    message: 'No late arrival, decision or correction can then change it, unless you undo this.',
    confirmTitle: 'Yes, make it final',
    withoutReason: true,
  },
};

const undo = (title, when, message) => ({
  title,
  when,
  icon: 'undo',
  command: reopenRace,
  question: { title: `${title}?`, message, confirmTitle: 'Yes, undo it' },
});

const UNDO = {
  closed: undo('Undo the close', 'It was closed by mistake', 'Flying counts until its end again.'),
  cancelled: undo(
    'Undo calling it off',
    'It was called off by mistake',
    'The race goes back to how it stood, with its entries and places.',
  ),
  final: undo(
    'Undo “Final”',
    'To decide or correct anything more',
    'Arrivals that have come since will wait for review, and the result can change again.',
  ),
};

/** What an admin can put right in a published race, as it stands. */
export const remediesFor = (race) => {
  const { status, closedAt } = race;
  const latest = reopenable(race);
  const undoing = latest && { ...UNDO[latest], undo: latest };
  if (settledAs(race)) return [undoing];
  const flown = status !== 'open';
  return [
    TIMES,
    !closedAt && POSTPONE,
    LIBERATION,
    LOFT,
    flown && BY_HAND,
    flown && WRONG_BIRD,
    CANCEL,
    status === 'closed' && FINAL,
    undoing,
  ].filter(Boolean);
};
