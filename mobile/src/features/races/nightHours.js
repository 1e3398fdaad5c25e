import { checkInput, darknessOf, field } from '@pigeon-race/rules';
import moment from 'moment';
import { formatHours } from '../../utils/times';

const overlaps = (a, b) => a.from < b.to && b.from < a.to;

const onDayOf = (day, time, days) => {
  const clock = moment(time);
  return moment(day)
    .add(days, 'days')
    .set({ hour: clock.hour(), minute: clock.minute() })
    .startOf('minute')
    .valueOf();
};

/**
 * The same night with the clock hours of `hours`, whose dates do not count. It goes by the
 * calendar, so a night across a change of summer time is as long as it really is.
 */
export const atHours = (night, hours) => {
  const [from] = [-1, 0, 1]
    .map((days) => onDayOf(night.from, hours.from, days))
    .sort((a, b) => Math.abs(a - night.from) - Math.abs(b - night.from));
  const to = [0, 1].map((days) => onDayOf(from, hours.to, days)).find((time) => time > from);
  return { from, to };
};

export const hoursOf = ({ from, to }) => `${formatHours(from)} to ${formatHours(to)}`;

export const haveSameHours = (nights) => new Set(nights.map(hoursOf)).size === 1;

const liberationField = field.position('liberation point');

/** The darkness that a form's values span, or null until they make sense. */
export const darknessIn = ({ liberation: typed, startAt, endAt }) => {
  const liberation = checkInput(liberationField, typed).value;
  return liberation && startAt && endAt > startAt
    ? darknessOf({ liberation, startAt, endAt })
    : null;
};

/**
 * The nights for a new `darkness`, in keeping with what was chosen for an `earlier` one: none, the
 * same hours for each, or single nights changed.
 */
export const nightsFor = (darkness, earlier) => {
  if (!earlier) return darkness;
  if (earlier.nights.length === 0) return [];
  const chosen = earlier.nights.filter(
    ({ from, to }) => !earlier.darkness.some((dark) => dark.from === from && dark.to === to),
  );
  const usual = chosen.length === earlier.nights.length && haveSameHours(chosen) && chosen[0];
  return darkness.map(
    (dark) =>
      chosen.find((night) => overlaps(night, dark)) ?? (usual ? atHours(dark, usual) : dark),
  );
};

/** Birds may have been timed by a saved night, so it stays while any of it is inside the race. */
export const savedNightsCutShort = ({ nights, startAt, endAt }, darkness, saved) =>
  nights.filter(
    (night) =>
      overlaps(night, { from: startAt, to: endAt }) &&
      saved.some((other) => overlaps(night, other)) &&
      !darkness.some((dark) => overlaps(night, dark)),
  );
