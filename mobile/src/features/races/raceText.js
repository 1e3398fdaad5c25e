import { formatDuration, formatMetres, formatPosition, MINUTE, SECOND } from '@pigeon-race/rules';
import moment from 'moment';
import {
  formatClockTime,
  formatDayAndTime,
  formatHours,
  formatInstant,
  formatTimeSince,
} from '../../utils/times';
import { countOf } from '../../utils/words';

// Plain strings, so that the race screen, the log, the results and the PDF all say the same.

const SPANS_NAMED = 3;

const briefly = (time) => (time % MINUTE === 0 ? formatHours(time) : formatClockTime(time));

const withDay = (time) => `${moment(time).format('ddd D MMM')}, ${briefly(time)}`;

const spanText = ({ from, to }) =>
  to === null
    ? `${withDay(from)}, not resumed`
    : `${withDay(from)} to ${formatTimeSince(from, to, briefly)}`;

const lengthOf = ({ from, to }) => formatDuration(Math.round((to - from) / SECOND) * SECOND);

/** `{ hours, length }`: "Sat 8 May, 19:00 to 06:00 on 9 May" and "11 h". */
export const describeNight = (night) => ({ hours: spanText(night), length: lengthOf(night) });

/** `{ hours, length }`, with no length while it is open. */
export const describePause = ({ from, to }, { startAt }) =>
  to === null
    ? { hours: `${formatTimeSince(startAt, from)}, not resumed`, length: null }
    : {
        hours: `${formatTimeSince(startAt, from)} to ${formatTimeSince(startAt, to)}`,
        length: lengthOf({ from, to }),
      };

export const missingNightText = ({ nightsMissing }) =>
  nightsMissing
    ? 'This race spans a night, but no hours of darkness are set, so they count as flying time.'
    : null;

/** Null unless the race is still to come, and its start has moved. */
export const movedText = ({ status, movedFrom }) =>
  status === 'open' && movedFrom ? `It moved from ${formatDayAndTime(movedFrom)}.` : null;

const BASKETING = { sealed: 'Basketed and sealed', basketed: 'Basketed' };

export const basketingText = ({ basketing }) => BASKETING[basketing] ?? 'Basketing not recorded';

const listSpans = (spans) => {
  const more = spans.length > SPANS_NAMED ? [`and ${spans.length - SPANS_NAMED} more`] : [];
  return [...spans.slice(0, SPANS_NAMED).map(spanText), ...more].join('; ');
};

const without = (spans, others) =>
  spans.filter(({ from, to }) => !others.some((it) => it.from === from && it.to === to));

const spanChange = (noun, before = [], after = []) => {
  const [gone, come] = [without(before, after), without(after, before)];
  const name = Math.max(gone.length, come.length) > 1 ? `${noun}s` : noun;
  if (gone.length === 0) return come.length > 0 && `${name} added: ${listSpans(come)}`;
  if (come.length === 0) return `${name} removed: ${listSpans(gone)}`;
  return `${name}: ${listSpans(come)} (was ${listSpans(gone)})`;
};

const timeChange = (name, before, after) =>
  before !== after && `${name}: ${withDay(after)} (was ${formatTimeSince(after, before, briefly)})`;

const timesChanges = ({ before, after }) => [
  timeChange('Start', before.startAt, after.startAt),
  timeChange('End', before.endAt, after.endAt),
  spanChange('Pause', before.pauses, after.pauses),
  spanChange('Night', before.nights, after.nights),
];

const UNDONE = {
  closed: 'Race reopened',
  cancelled: 'Race no longer called off',
  final: 'Result no longer final',
};

const CORRECTIONS = {
  corrected: ({ detail }) => ['Times corrected', ...timesChanges(detail)],
  rescheduled: ({ detail }) => ['Race rescheduled', ...timesChanges(detail)],
  'liberation moved': ({ detail: { before, after, movedM } }) => [
    `Liberation point moved ${formatMetres(movedM)}`,
    `Now ${formatPosition(after)} (was ${formatPosition(before)})`,
  ],
  'loft corrected': ({ detail: { ownerName, before, after } }) => [
    `Loft of ${ownerName} corrected`,
    `Distance: ${formatMetres(after.distanceM)} (was ${formatMetres(before.distanceM)})`,
  ],
  'entered by hand': ({ ring, detail: { ownerName, witness, ntpTime } }) => [
    `Time of ${ring} entered by hand`,
    `Clocked ${formatInstant(ntpTime)}, for ${ownerName}`,
    `Witness: ${witness}`,
  ],
  credited: ({ ring, detail: { ownerName, namedRing } }) => [
    `Arrival credited to ${ring}`,
    `${ownerName} had named ${namedRing}`,
  ],
  'own loft confirmed': ({ detail }) => [`Moved loft of ${detail.ownerName} confirmed`],
  cancelled: () => ['Race called off'],
  reopened: ({ detail }) => [UNDONE[detail.undid]],
};

/** A race comes with only its latest corrections. */
export const earlierCorrectionsText = ({ corrections, correctionCount }) =>
  correctionCount > corrections.length
    ? `The race's log has ${countOf(correctionCount - corrections.length, 'earlier correction')}.`
    : null;

export const isCorrection = ({ action }) => action in CORRECTIONS;

/**
 * `{ title, changes, reason, byline, ownBird }`. `changes` is a list, and `reason` and `ownBird`
 * may be null. A correction in an old cache has no action and no detail.
 */
export const describeCorrection = (correction) => {
  const { action, at, byName, reason, ownBird } = correction;
  const [title, ...changes] = CORRECTIONS[action]?.(correction) ?? ['Times corrected'];
  return {
    title,
    changes: changes.filter(Boolean),
    reason: reason ?? null,
    byline: `By ${byName}, ${formatDayAndTime(at)}`,
    ownBird: ownBird ? `This touches a bird of ${byName}, who made the correction.` : null,
  };
};
