import { categoryStartAt, LIMITS, raceStatus } from '#rules';
import { conflict, invalid } from '../../http/errors.js';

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

export const correct = (race, now, { startAt, endAt, pauses }) => {
  if (race.publishedAt === null) throw conflict('This race is a draft. Edit it instead.');
  if (race.closedAt !== null && endAt > race.endAt) {
    throw conflict('An admin closed this race, so its end cannot move later.', 'endAt');
  }
  if (race.closedAt !== null && startAt > race.closedAt) {
    throw conflict('The start must be before the race was closed.', 'startAt');
  }
  const late = race.categories.find((category) => categoryStartAt({ startAt }, category) >= endAt);
  if (late) throw invalid(`The end must be after ${late.name} starts.`, 'endAt');
  pauses.forEach((each, index) => checkPause(race, now, each, index));

  const hasFlown = raceStatus(race, now) !== 'open' || pauses.length > 0;
  return {
    startAt,
    endAt,
    pauses: pauses.map(({ from, to }) => ({ from, to })).sort((a, b) => a.from - b.from),
    enrolmentClosedAt: race.enrolmentClosedAt ?? (hasFlown ? now : null),
  };
};
