import { formatInstant } from '../../utils/times';
import { capitalise, countOf } from '../../utils/words';
import { describeCorrection, isCorrection } from '../races/raceText';

const ofArrival = ({ ring, action }) => [`${ring} ${action}`];

const LINES = {
  approved: ofArrival,
  confirmed: ofArrival,
  rejected: ofArrival,
  reversed: ofArrival,
  'made final': () => ['Result made final'],
  'entries closed': ({ action }) => [capitalise(action)],
  'entries reopened': ({ action }) => [capitalise(action)],
  basketed: ({ ring, detail: { ownerName, birds, sealed } }) => [
    `${ring ?? countOf(birds, 'bird')} basketed${sealed ? ' and sealed' : ''}`,
    `Loft of ${ownerName}`,
  ],
  unbasketed: ({ ring }) => [`${ring} taken out of the basket`],
  'loft confirmed': ({ detail }) => [`Moved loft of ${detail.ownerName} confirmed`],
  'wrong bird reported': ({ ring, detail: { claimedRing } }) =>
    claimedRing !== ring
      ? [`${ring} reported as the wrong bird`, `Its owner says that it was ${claimedRing}`]
      : [`Report on ${ring} taken back`],
};

const wordsOf = (line) => {
  if (isCorrection(line)) return describeCorrection(line);
  const [title, ...changes] = LINES[line.action]?.(line) ?? [`Race ${line.action}`];
  return { title, changes };
};

/** `{ title, subtitle, changes }`, where `changes` is a list. */
export const describeLine = (line) => {
  const { title, changes } = wordsOf(line);
  return {
    title,
    subtitle: `${line.byName} · ${formatInstant(line.at)}`,
    changes: line.categoryName ? [`Category: ${line.categoryName}`, ...changes] : changes,
  };
};
