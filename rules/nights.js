import { getTimes } from 'suncalc';
import { LIMITS } from './limits.js';
import { DAY, MINUTE } from './time.js';

const TWILIGHT_MS = 30 * MINUTE;

const toMinute = (time) => Math.round(time / MINUTE) * MINUTE;

/**
 * The hours of darkness at the liberation point, for each night that lies wholly between the start
 * and the end. A one-day race that merely ends after dusk has none.
 */
export const darknessOf = ({ liberation: { lat, lng }, startAt, endAt }) => {
  const sunOn = (day) => getTimes(new Date(day), lat, lng);
  const lastDay = Math.min(endAt, startAt + LIMITS.nights * DAY);
  const nights = [];
  for (let day = startAt - DAY; day <= lastDay; day += DAY) {
    const [{ sunset }, { sunrise }] = [sunOn(day), sunOn(day + DAY)];
    if (!sunset || !sunrise) continue;
    const from = toMinute(sunset.getTime() + TWILIGHT_MS);
    const to = toMinute(sunrise.getTime() - TWILIGHT_MS);
    if (startAt < from && from < to && to < endAt) nights.push({ from, to });
  }
  return nights.slice(0, LIMITS.nights);
};

/** Nights that a postponement has left behind do not count. */
export const lacksNights = (race) =>
  !race.nights.some(({ from, to }) => from < race.endAt && to > race.startAt) &&
  darknessOf(race).length > 0;
