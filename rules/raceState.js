import { pausedMsBetween } from './scoring.js';
import { HOUR, MINUTE } from './time.js';

const STALE_CACHE_GRACE_MS = 48 * HOUR;

const hasOpenPause = (race) => race.pauses.some(({ to }) => to === null);

/** What a correction replaces. */
export const timesOf = ({ startAt, endAt, pauses }) => ({ startAt, endAt, pauses });

export const flyingEndsAt = (race) => Math.min(race.endAt, race.closedAt ?? Infinity);

export const categoryStartAt = (race, category) => race.startAt + category.startOffsetMin * MINUTE;

/** Only publishing, pauses and a manual close are stored; the rest follows from the clock. */
export const raceStatus = (race, now) => {
  if (race.publishedAt === null) return 'draft';
  if (race.closedAt !== null || now > race.endAt) return 'closed';
  if (hasOpenPause(race)) return 'paused';
  return now < race.startAt ? 'open' : 'live';
};

/** Nobody resumed it, so its result is provisional until an admin says when flying resumed. */
export const endedWhilePaused = (race, now) =>
  raceStatus(race, now) === 'closed' && hasOpenPause(race);

/** An open pause runs to the end of the race at most. */
const boundedPauses = (race) =>
  race.pauses.map(({ from, to }) => ({ from, to: to ?? Math.max(from, flyingEndsAt(race)) }));

export const totalPausedMs = (race, now) => pausedMsBetween(boundedPauses(race), -Infinity, now);

/** All that scoring and the flags need to know of one category of a race. */
export const courseOf = (race, category) => ({
  startAt: categoryStartAt(race, category),
  endAt: flyingEndsAt(race),
  pauses: boundedPauses(race),
  pointsLadder: category.pointsLadder,
});

/**
 * `race.status` is what the server last said. The end may have moved since, so the phone's own
 * idea of it does not stop a bird from being clocked.
 */
export const canClock = (race, now) =>
  race.status !== 'draft' &&
  race.status !== 'closed' &&
  now >= race.startAt &&
  now <= race.endAt + STALE_CACHE_GRACE_MS;
