import { courseOf, FLAG_LIMITS, formatDuration, MINUTE, raceFlags } from '@pigeon-race/rules';
import { formatClockTime } from '../../utils/times';
import { waiting, warning } from './checks';

// The flags that follow from the race, as far as this phone knows it. A race that an earlier
// release cached lacks most of these facts.

const STANDS = 'The time is kept, and the arrival is flagged.';

const WARNINGS = {
  'outside race window': ({ beforeMs }, categoryName) =>
    warning(
      'timer-alert-outline',
      beforeMs ? `${categoryName} has not started` : 'Race has ended',
      STANDS,
    ),
  'during pause': () => warning('pause-circle-outline', 'Race is paused', STANDS),
  'in the dark': () =>
    warning(
      'weather-night',
      'Hours of darkness',
      'It is timed at the start of the night, and flagged.',
    ),
  'implausible speed': () => warning('speedometer', 'Too fast for a pigeon', STANDS),
};

const NOT_BASKETED = warning('basket-off-outline', 'Not basketed', `${STANDS} Tell your admin.`);

const IN_A_BROWSER = waiting(
  'web',
  'Browser: may be flagged',
  'Place and time are easy to fake in a browser. The phone app has no such flag.',
);

const timeChecks = (race, birds, ntpTime) => {
  const entries = birds.flatMap((bird) => bird.entries);
  const offsets = new Map(entries.map((it) => [it.categoryName, it.startOffsetMin ?? 0]));
  const checks = [...offsets].flatMap(([categoryName, startOffsetMin]) => {
    const course = courseOf({ pauses: [], ...race }, { startOffsetMin });
    const flags = raceFlags({ course, distanceM: birds[0].distanceM ?? 0, ntpTime });
    const name = ntpTime < race.startAt ? 'Race' : categoryName;
    return flags.map((flag) => WARNINGS[flag.code](flag, name));
  });
  return [...new Map(checks.map((check) => [check.title, check])).values()];
};

/** What a shot at `ntpTime` would be flagged for. With no `bird`, what any of them would be. */
export const foresee = ({ race, bird, ntpTime, platform }) =>
  [
    ...timeChecks(race, bird ? [bird] : race.birds, ntpTime),
    race.basketing && bird && !bird.basketed && NOT_BASKETED,
    platform === 'web' && IN_A_BROWSER,
  ].filter(Boolean);

export const secondAttemptCheck = ({ triedAt, clockedAt }) => {
  if (triedAt === null) return null;
  const first =
    clockedAt === null
      ? `Its ${formatClockTime(triedAt)} was rejected`
      : `Clocked at ${formatClockTime(clockedAt)}`;
  return warning('alert-outline', 'Second arrival', `${first}. A second arrival is flagged.`);
};

export const reportWithinMs = ({ reportWithinMin = FLAG_LIMITS.reportWithinMin }) =>
  reportWithinMin * MINUTE;

export const reportingCheck = (race, isOverdue) => {
  const limit = formatDuration(reportWithinMs(race));
  return isOverdue
    ? warning(
        'timer-sand-complete',
        `Over ${limit} old`,
        'It is flagged if you have had a signal meanwhile.',
      )
    : waiting('timer-sand', `Send within ${limit}`);
};
