import { FLAG_LIMITS } from '../flags.js';
import { formatCount } from '../format.js';
import { LIMITS } from '../limits.js';
import { categoryStartAt } from '../raceState.js';
import { isId } from '../record.js';
import { readLadder } from '../typing/ladder.js';
import {
  id,
  list,
  optionalId,
  position,
  shape,
  text,
  time,
  typedOrSent,
  wholeNumber,
} from './fields.js';

const MOST_POINTS = 1_000_000;
const MOST_ENTRIES = 1_000_000;
const LONGEST_OFFSET_MIN = 7 * 24 * 60;

const ladderProblem = (ladder) => {
  if (!Array.isArray(ladder) || ladder.length === 0) return 'Enter the points, like 10, 5, 2.';
  if (ladder.length > LIMITS.ladderPlaces) {
    return `A ladder can have ${formatCount(LIMITS.ladderPlaces)} places at most.`;
  }
  const isPoints = (points) => Number.isInteger(points) && points >= 0 && points <= MOST_POINTS;
  return !ladder.every(isPoints) && `Points are whole numbers up to ${formatCount(MOST_POINTS)}.`;
};

/** Lets a wrong or missing time be reported once, at its own field. */
const isLater = (later, earlier) =>
  !Number.isFinite(later) || !Number.isFinite(earlier) || later > earlier;

const flyingTimes = {
  startAt: time('start'),
  endAt: time('end').test('after-start', 'The end must be after the start.', (endAt, { parent }) =>
    isLater(endAt, parent.startAt),
  ),
};

const startsBeforeEnd = (startOffsetMin, { from: [, { value: race }] }) =>
  !Number.isFinite(race.startAt) ||
  !isLater(race.endAt, race.startAt) ||
  isLater(race.endAt, categoryStartAt(race, { startOffsetMin }));

/** A test of a list that puts `message` at `field` of the first item to clash with another. */
const noClash =
  (field, message, clashes) =>
  (items, { path, createError }) => {
    const index = (items ?? []).findIndex((item, at) =>
      items.some(
        (other, otherAt) => otherAt !== at && item && other && clashes(item, other, otherAt < at),
      ),
    );
    return index < 0 || createError({ path: `${path}[${index}].${field}`, message });
  };

const categorySchema = shape({
  id: optionalId('category'),
  name: text('category name'),
  colour: text('colour').matches(/^#[0-9a-f]{6}$/i, 'A colour is written like #FFCC00.'),
  startOffsetMin: wholeNumber('start offset', 0, LONGEST_OFFSET_MIN).test(
    'before-end',
    'The category must start before the race ends.',
    startsBeforeEnd,
  ),
  pointsLadder: typedOrSent(readLadder, ladderProblem, 'Enter the points, like 10, 5, 2.'),
  maxPerMember: wholeNumber('limit per member', 1, MOST_ENTRIES),
  maxTotal: wholeNumber('total limit', 1, MOST_ENTRIES),
});

const repeats = (field) => (item, other, otherIsAbove) =>
  otherIsAbove &&
  [item[field], other[field]].every((value) => typeof value === 'string') &&
  item[field].toLowerCase() === other[field].toLowerCase();

const beginsInside = ({ from }, other) =>
  [from, other.from, other.to ?? 0].every(Number.isFinite) &&
  other.from <= from &&
  from < (other.to ?? Infinity);

/** A list of { from, to } that do not overlap. */
const spans = (label, most, loosenEnd = (end) => end) => {
  const span = shape({
    from: time(`start of the ${label}`),
    to: loosenEnd(time(`end of the ${label}`)).test(
      'after-from',
      `A ${label} must end after it begins.`,
      (to, { parent }) => isLater(to, parent.from),
    ),
  });
  return list(`${label}s`, span, most).test(
    noClash('from', `This ${label} begins inside another.`, beginsInside),
  );
};

// Left out, they stay as they are.
const nights = spans('night', LIMITS.nights).optional();

export const raceSchema = shape({
  name: text('race name'),
  liberation: position('liberation point'),
  ...flyingTimes,
  nights,
  reportWithinMin: wholeNumber('time to report', 10, FLAG_LIMITS.reportWithinMin).notRequired(),
  categories: list('categories', categorySchema, LIMITS.categories)
    .min(1, 'Add a category.')
    .test(noClash('name', 'Another category has this name.', repeats('name')))
    .test(noClash('colour', 'Another category has this colour.', repeats('colour'))),
});

/** Rarely meant, so the form asks before saving one. */
export const isRisingLadder = (ladder) =>
  ladder.some((points, place) => points > ladder[place - 1]);

export const reasonSchema = shape({ reason: text('reason', LIMITS.reasonChars) });

export const timesSchema = reasonSchema.shape({
  ...flyingTimes,
  pauses: spans('pause', LIMITS.pauses, (end) => end.notRequired().default(null)),
  nights,
});

export const enrolmentSchema = shape({
  categoryId: id('category'),
  // One test for the whole list, since a schema for each of 5,000 ids holds the server up.
  birdIds: list('birds', undefined, LIMITS.birdsPerLoft)
    .min(1, 'Choose at least one bird.')
    .test('ids', 'Choose the bird.', (ids) => !ids || ids.every(isId)),
});
