import moment from 'moment';
import { formatClockTime } from '../../utils/times';

export const formatLogTime = (time) => moment(time).format('D MMM YYYY, HH:mm:ss');

const formatPause = ({ from, to }) =>
  `${formatLogTime(from)} to ${to === null ? 'not resumed' : formatClockTime(to)}`;

const TIMES = {
  Start: ({ startAt }) => formatLogTime(startAt),
  End: ({ endAt }) => formatLogTime(endAt),
  Pauses: ({ pauses }) => pauses.map(formatPause).join('; ') || 'none',
};

/** What a correction changed, each as { name, was, now }. */
export const changesOf = ({ before, after }) =>
  Object.entries(TIMES)
    .map(([name, read]) => ({ name, was: read(before), now: read(after) }))
    .filter(({ was, now }) => was !== now);
