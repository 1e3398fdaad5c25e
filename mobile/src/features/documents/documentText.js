import moment from 'moment';
import { countOf } from '../../utils/words';
import { formatClockTime, formatDay } from '../../utils/times';

export const phoneZone = () => new Intl.DateTimeFormat('en').resolvedOptions().timeZone;

export const formatInstant = (time) => `${formatDay(time)}, ${formatClockTime(time)}`;

/** With its day only where that differs from the day of `since`. */
export const formatTimeSince = (since, time, pattern = 'HH:mm:ss') =>
  moment(time).format(moment(time).isSame(since, 'day') ? pattern : `${pattern} [on] D MMM`);

/** The offset is the one on race day, which summer time may since have changed. */
export const madeText = ({ race, madeAt, zone }) =>
  `Made ${formatInstant(madeAt)}. Times are in ${zone} ` +
  `(UTC${moment(race.startAt).format('Z')} at liberation).`;

/** Null once nothing more can change by review. */
export const provisionalText = (race, tables) => {
  const undecided = tables.reduce((total, table) => total + table.undecided, 0);
  const reasons = [
    undecided > 0 && `${countOf(undecided, 'arrival')} undecided`,
    race.endedWhilePaused &&
      'the race ended while paused, and no admin has said when flying resumed',
  ].filter(Boolean);
  return reasons.length > 0 ? `Provisional: ${reasons.join('; ')}.` : null;
};

export const remarksOn = ({ flags, selfApproved }) => [
  ...flags.map(({ name, detail }) => `Flag: ${name} (${detail})`),
  ...(selfApproved ? ['Approved by its owner'] : []),
];

export const fileNameOf = (kind, race) =>
  `${kind} ${moment(race.startAt).format('YYYY-MM-DD')} ${race.name}.pdf`;
