import { categoryStartAt, flyingEndsAt, formatCount, formatPosition } from '@pigeon-race/rules';
import moment from 'moment';
import { formatInstant, formatTimeSince } from '../../utils/times';
import { countOf } from '../../utils/words';
import {
  basketingText,
  describeCorrection,
  describeNight,
  describePause,
  earlierCorrectionsText,
  missingNightText,
} from '../races/raceText';

export const phoneZone = () => new Intl.DateTimeFormat('en').resolvedOptions().timeZone;

/** The offset is the one on race day, which summer time may since have changed. */
export const madeText = ({ race, madeAt, zone }) =>
  `Made ${formatInstant(madeAt)}. Times are in ${zone} ` +
  `(UTC${moment(race.startAt).format('Z')} at liberation).`;

/** Null once nothing more can change by review. */
export const provisionalText = (race, tables) => {
  const undecided = tables.reduce((total, table) => total + table.undecided, 0);
  const reasons = [
    race.status !== 'closed' && 'the race has not closed',
    undecided > 0 && `${countOf(undecided, 'arrival')} undecided`,
    race.endedWhilePaused &&
      'the race ended while paused, and no admin has said when flying resumed',
  ].filter(Boolean);
  return reasons.length > 0 && !race.finalAt ? `Provisional: ${reasons.join('; ')}.` : null;
};

/** Final, provisional, or null. */
export const standingText = (race, tables) =>
  race.finalAt
    ? `Final result, declared ${formatInstant(race.finalAt)}.`
    : provisionalText(race, tables);

const spanText = ({ hours, length }) => (length ? `${hours} (${length})` : hours);

const correctionText = (correction) => {
  const { title, changes, reason, byline, ownBird } = describeCorrection(correction);
  const sentences = [title, ...changes, reason && `Reason: “${reason}”`, byline].filter(Boolean);
  return [`${sentences.join('. ')}.`, ownBird].filter(Boolean).join(' ');
};

/** All that stands behind a race's positions, as `[label, text]`. */
export const raceFacts = (race) =>
  [
    ['Liberation', formatInstant(race.startAt)],
    ['Liberation point', formatPosition(race.liberation)],
    ['Race closed', race.status === 'closed' && formatInstant(flyingEndsAt(race))],
    ['Basketing', basketingText(race)],
    ...race.nights.map((night) => ['Night', spanText(describeNight(night))]),
    ['Night', missingNightText(race)],
    ...race.pauses.map((pause) => ['Paused', spanText(describePause(pause, race))]),
    ['Corrections', earlierCorrectionsText(race)],
    ...race.corrections.map((correction) => ['Correction', correctionText(correction)]),
  ].filter(([, text]) => text);

export const categorySummary = (race, table) =>
  [
    `Start ${formatTimeSince(race.startAt, categoryStartAt(race, table.category))}`,
    `${formatCount(table.entered)} entered`,
    `${formatCount(table.clocked)} clocked`,
    `${formatCount(table.total)} placed`,
  ].join(' · ');

export const NONE_PLACED = 'No bird has a position in this category.';

export const remarksOn = ({ flags, selfApproved }) => [
  ...flags.map(({ name, detail }) => `Flag: ${name} (${detail})`),
  ...(selfApproved ? ['Approved by its owner'] : []),
];

export const fileNameOf = (kind, race) =>
  `${kind} ${moment(race.startAt).format('YYYY-MM-DD')} ${race.name}`;
