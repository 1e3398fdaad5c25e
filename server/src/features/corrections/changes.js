import { isDeepStrictEqual } from 'node:util';
import { categoryStartAt, endedWhilePaused, LIMITS, raceStatus, reopenable, timesOf } from '#rules';
import { conflict, invalid } from '../../http/errors.js';
import { checkUnsettled } from '../races/service.js';
import { inTimeOrder } from '../races/setupService.js';

// Each takes the race as it stands and the time, and gives the fields that change.

const requireStatus = (race, now, allowed, verb) => {
  const status = raceStatus(race, now);
  if (allowed.includes(status)) return;
  const words = { draft: 'is a draft', open: 'has not started' }[status] ?? `is ${status}`;
  throw conflict(`This race ${words}, so it cannot be ${verb}.`);
};

const endOpenPause = (pauses, now) =>
  pauses.map(({ from, to }) => ({ from, to: to ?? now })).filter(({ from, to }) => to > from);

export const publish = (race, now) => {
  if (race.publishedAt !== null) throw conflict('This race is already published.');
  if (race.startAt <= now) {
    throw conflict('The start has passed, so nobody could enrol. Move it later.', 'startAt');
  }
  return { publishedAt: now };
};

export const pause = (race, now) => {
  requireStatus(race, now, ['live'], 'paused');
  if (race.pauses.length >= LIMITS.pauses) {
    throw conflict(`A race can have ${LIMITS.pauses} pauses at most.`);
  }
  // If the clock has stepped back, an overlap would be credited twice.
  const from = Math.max(now, ...race.pauses.map(({ to }) => to));
  return { pauses: [...race.pauses, { from, to: null }] };
};

export const resume = (race, now) => {
  requireStatus(race, now, ['paused'], 'resumed');
  return { pauses: endOpenPause(race.pauses, now) };
};

export const close = (race, now) => {
  requireStatus(race, now, ['live', 'paused'], 'closed');
  return { closedAt: now, pauses: endOpenPause(race.pauses, now) };
};

const checkPause = (race, now, { from, to }, index) => {
  const refuse = (message, end) => invalid(message, `pauses.${index}.${end}`);
  if (from > now) throw refuse('A pause cannot begin in the future.', 'from');
  if (to > now) throw refuse('A pause cannot end in the future.', 'to');
  if (to === null && race.closedAt !== null) throw refuse('Say when this pause ended.', 'to');
};

/** Home says that a race has moved, for as long as its new start lies ahead. */
export const movedFrom = (race, startAt, now) => {
  if (startAt === race.startAt) return race.movedFrom;
  return startAt > now ? race.startAt : null;
};

export const correct = (race, now, { startAt, endAt, pauses, nights = race.nights, seen }) => {
  checkUnsettled(race);
  // A correction replaces every time, so it would undo a pause that its admin has not seen.
  if (!isDeepStrictEqual({ ...timesOf(race), ...seen }, timesOf(race))) {
    throw conflict('Another admin has just changed the times. Check them, and save again.');
  }
  if (race.closedAt !== null && startAt > race.closedAt) {
    throw conflict('The start must be before the race was closed. Reopen it first.', 'startAt');
  }
  const late = race.categories.find((category) => categoryStartAt({ startAt }, category) >= endAt);
  if (late) throw invalid(`The end must be after ${late.name} starts.`, 'endAt');
  pauses.forEach((each, index) => checkPause(race, now, each, index));

  const isWaitForRelease = ({ from, to }) => to === null && from < startAt;
  const times = {
    ...{ startAt, endAt, nights: inTimeOrder(nights) },
    pauses: inTimeOrder(pauses).filter((each) => !isWaitForRelease(each)),
  };
  if (isDeepStrictEqual(times, timesOf(race)))
    throw conflict('These are the times already. Change one first.');
  const hasFlown = raceStatus(race, now) !== 'open' || pauses.length > 0;
  return {
    ...times,
    movedFrom: movedFrom(race, startAt, now),
    enrolmentClosedAt: race.enrolmentClosedAt ?? (hasFlown ? now : null),
  };
};

export const closeEntries = (race, now) => {
  requireStatus(race, now, ['open'], 'closed to entries');
  if (race.enrolmentClosedAt !== null) throw conflict('Entries are already closed.');
  return { enrolmentClosedAt: now };
};

export const reopenEntries = (race, now) => {
  requireStatus(race, now, ['open'], 'opened to entries');
  if (race.enrolmentClosedAt === null) throw conflict('Entries are already open.');
  return { enrolmentClosedAt: null };
};

export const cancel = (race, now) => {
  checkUnsettled(race);
  return { cancelledAt: now };
};

export const makeFinal = (race, now) => {
  checkUnsettled(race);
  requireStatus(race, now, ['closed'], 'made final');
  if (endedWhilePaused(race, now))
    throw conflict('This race ended while paused. Say when flying resumed first.');
  return { finalAt: now, finalRevision: race.revision };
};

const UNDO = {
  final: () => ({ finalAt: null, finalRevision: null }),
  cancelled: () => ({ cancelledAt: null }),
  // Closing ended any open pause, so that opens again too, unless a later one has been added.
  closed: ({ pauses, closedAt }) => ({
    closedAt: null,
    pauses: pauses.map((pause) =>
      pause === pauses.at(-1) && pause.to === closedAt ? { ...pause, to: null } : pause,
    ),
  }),
};

export const reopen = (race, now, { undo }) => {
  const latest = reopenable(race);
  if (undo && undo !== latest)
    throw conflict('That has been undone already, or the race has changed since.');
  if (latest) return UNDO[latest](race);
  throw conflict(
    'Nobody closed this race, called it off or made it final. If it ended too soon, correct its end.',
  );
};
