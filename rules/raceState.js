import { pausedMsBetween } from './scoring.js';
import { HOUR, MINUTE } from './time.js';

/** How long after a race's end a phone still offers to clock a bird. */
export const LATE_CLOCKING_MS = 48 * HOUR;

const hasOpenPause = (race) => race.pauses.some(({ to }) => to === null);

/** What a correction replaces. */
export const timesOf = ({ startAt, endAt, pauses, nights = [] }) => ({
  startAt,
  endAt,
  pauses,
  nights,
});

export const flyingEndsAt = (race) => Math.min(race.endAt, race.closedAt ?? Infinity);

export const categoryStartAt = (race, category) => race.startAt + category.startOffsetMin * MINUTE;

/** Only what an admin does is stored; the rest follows from the clock. */
export const raceStatus = (race, now) => {
  if (race.publishedAt === null) return 'draft';
  if (race.cancelledAt) return 'cancelled';
  if (race.closedAt !== null || race.finalAt || now > race.endAt) return 'closed';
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
  nights: race.nights ?? [],
  pointsLadder: category.pointsLadder,
});

/** What a reopening would undo, or null. */
export const reopenable = ({ finalAt, cancelledAt, closedAt }) =>
  (finalAt && 'final') || (cancelledAt && 'cancelled') || (closedAt && 'closed');

/**
 * `race.status` is what the server last said. The end may have moved since, so having closed does
 * not stop a bird from being clocked. Nor does the time, on a phone whose clock is in doubt.
 */
export const canClock = (race, now, { clockInDoubt = false } = {}) =>
  race.status !== 'draft' &&
  race.status !== 'cancelled' &&
  !race.finalAt &&
  (clockInDoubt || (now >= race.startAt && now <= race.endAt + LATE_CLOCKING_MS));
