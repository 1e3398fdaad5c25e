import { formatCount, reopenable, timesOf } from '#rules';
import { conflict } from '../../http/errors.js';
import { countWaiting } from '../arrivals/queries.js';
import { hasEntries } from '../entries/queries.js';
import { updateRace } from '../races/queries.js';
import * as changes from './changes.js';

// Each is a change for `changeFacts`, given the caller and the request's body.

const toRace = (action, change, explain) => (caller, body) => async (trx, race, at) => {
  const changed = change(race, at, body);
  const line = await explain?.({ trx, race, after: { ...race, ...changed }, caller });
  await updateRace(trx, race.id, changed);
  return { action, reason: body?.reason, ...line };
};

export const ownBird = async ({ trx, race, caller }) => ({
  ownBird: await hasEntries(trx, caller.userId, race.id),
});

/** What members are told when the times of `race` become those of `after`. */
export const timesLine = async ({ trx, race, after, caller }) => ({
  notice:
    after.movedFrom && after.startAt !== race.startAt ? 'the start has moved' : 'times changed',
  detail: {
    before: timesOf(race),
    after: timesOf(after),
    ...(await ownBird({ trx, race, caller })),
  },
});

const checkAllDecided = async ({ trx, race }) => {
  // Arrivals that are still to be judged again may yet return to the queue.
  if (race.rejudgeAfter !== null)
    throw conflict('The result is being worked out again. Try again shortly.');
  const { waiting } = await countWaiting(trx, { raceId: race.id });
  if (waiting > 0)
    throw conflict(`Decide every arrival first: ${formatCount(waiting)} still waiting.`);
  return { notice: 'the result is final' };
};

export const publishRace = toRace('published', changes.publish);
export const pauseRace = toRace('paused', changes.pause);
export const resumeRace = toRace('resumed', changes.resume);
export const closeRace = toRace('closed', changes.close);
export const closeEntries = toRace('entries closed', changes.closeEntries);
export const reopenEntries = toRace('entries reopened', changes.reopenEntries, () => ({
  notice: 'entries are open again',
}));
export const correctTimes = toRace('corrected', changes.correct, timesLine);
export const cancelRace = toRace('cancelled', changes.cancel, async (made) => ({
  notice: 'called off',
  detail: await ownBird(made),
}));
export const makeFinal = toRace('made final', changes.makeFinal, checkAllDecided);
export const reopenRace = toRace('reopened', changes.reopen, async (made) => ({
  notice: 'reopened',
  detail: { undid: reopenable(made.race), ...(await ownBird(made)) },
}));
