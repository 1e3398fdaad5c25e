import { SECOND } from '@pigeon-race/rules';
import moment from 'moment';

// All in the phone's zone.

export const formatClockTime = (time) => moment(time).format('HH:mm:ss');

export const formatHours = (time) => moment(time).format('HH:mm');

export const formatDay = (time) => moment(time).format('ddd D MMM YYYY');

export const formatDayAndTime = (time) => moment(time).format('ddd D MMM YYYY, HH:mm');

export const formatInstant = (time) => `${formatDay(time)}, ${formatClockTime(time)}`;

/** Places can turn on a fraction of a second, so a working must add up to the last one. */
export const formatExactTime = (time) =>
  time % SECOND === 0 ? formatClockTime(time) : moment(time).format('HH:mm:ss.SSS');

/** With its day only where that differs from the day of `since`. */
export const formatTimeSince = (since, time, format = formatClockTime) =>
  format(time) + (moment(time).isSame(since, 'day') ? '' : moment(time).format(' [on] D MMM'));
