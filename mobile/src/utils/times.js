import moment from 'moment';

// All in the phone's zone.

export const formatClockTime = (time) => moment(time).format('HH:mm:ss');

export const formatDay = (time) => moment(time).format('ddd D MMM YYYY');

export const formatDayAndTime = (time) => moment(time).format('ddd D MMM YYYY, HH:mm');
