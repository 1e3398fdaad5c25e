import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { distanceM, formatCount, raceStatus, timesOf } from '#rules';
import { conflict, invalid } from '../../http/errors.js';
import * as races from '../races/queries.js';
import { bumpRevision } from '../races/revision.js';
import { checkUnsettled, countEntries, describeRace } from '../races/service.js';
import { setupColumns } from '../races/setupService.js';
import { refuseIfStale } from '../races/setupVersion.js';
import { movedFrom } from './changes.js';
import { timesLine } from './controlService.js';

const checkIds = (race, categories) =>
  categories.forEach(({ id }, index) => {
    const isOwn = race.categories.some((stored) => stored.id === id);
    const isRepeat = categories.findIndex((other) => other.id === id) < index;
    if (id !== null && (!isOwn || isRepeat)) {
      throw invalid(
        'This category is not in the race, or is given twice.',
        `categories.${index}.id`,
      );
    }
  });

const checkEntriesFit = async (trx, stored, entered, categories) => {
  const index = categories.findIndex(({ id }) => id === stored.id);
  if (index === -1) {
    throw conflict(`${stored.name} has entries, so it cannot be removed.`, 'categories');
  }
  const mostOfOne = await races.mostEntriesOfOneMember(trx, stored.id);
  for (const [limit, count, whose] of [
    ['maxTotal', entered, 'This category'],
    ['maxPerMember', mostOfOne, 'One member'],
  ]) {
    if (categories[index][limit] >= count) continue;
    const message = `${whose} already has ${formatCount(count)} entries.`;
    throw conflict(message, `categories.${index}.${limit}`);
  }
};

/** The liberation point to save, once the edit is known to leave every entry standing. */
const checkAgainstEntries = async (trx, race, { liberation, categories }) => {
  const counts = await countEntries(trx, race.id);
  const entered = race.categories.filter(({ id }) => counts.get(id) > 0);
  if (entered.length === 0) return liberation;
  // A form sends the point back rounded, which is not a move.
  if (distanceM(race.liberation, liberation) > 0) {
    throw conflict(
      'Birds are entered, so move the liberation point with a correction.',
      'liberation',
    );
  }
  for (const stored of entered)
    await checkEntriesFit(trx, stored, counts.get(stored.id), categories);
  return race.liberation;
};

const scoringOf = (race) => [
  race.reportWithinMin,
  ...race.categories.map((it) => [it.id, it.startOffsetMin, it.pointsLadder]),
];

const checkEditable = async (trx, race, at, after) => {
  if (race.cancelledAt) checkUnsettled(race);
  // Moving the start ahead makes a flown race open again. An edit has no reason, and members do not see it.
  const changesResult =
    race.movedFrom !== null &&
    !isDeepStrictEqual(scoringOf(after), scoringOf(race)) &&
    (await races.hasArrivals(trx, race.id));
  if (raceStatus(race, at) !== 'open')
    throw conflict('This race has started, so it can only be corrected.');
  if (changesResult)
    throw conflict(
      'Birds have been clocked, so the categories and the time to report cannot change.',
    );
  if (after.startAt <= at)
    throw conflict('That start has passed. If the birds are up, correct the times.', 'startAt');
};

/** A change for `changeFacts`. A draft has no result, so its edits are not logged. */
export const editRace = (caller, body, clock) => async (trx, race, at) => {
  const isPublished = race.publishedAt !== null;
  const setup = setupColumns(body);
  const after = { ...race, ...setup, categories: body.categories };
  if (isPublished) await checkEditable(trx, race, at, after);
  const current = await describeRace({ db: trx, clock }, caller);
  refuseIfStale(current, { ...after, version: body.version });
  // A stale version that passes is a retry of the edit that stands.
  if (body.version && body.version !== current.version) return null;
  checkIds(race, body.categories);

  const liberation = await checkAgainstEntries(trx, race, body);
  after.movedFrom = isPublished ? movedFrom(race, after.startAt, at) : null;
  await races.updateRace(trx, race.id, { ...setup, liberation, movedFrom: after.movedFrom });
  const withIds = body.categories.map((category) => ({
    ...category,
    id: category.id ?? randomUUID(),
  }));
  await races.replaceCategories(trx, race.id, withIds);

  if (!isPublished) {
    await bumpRevision(trx, race.id);
    return null;
  }
  if (isDeepStrictEqual(timesOf(after), timesOf(race))) {
    const hasMoved = ({ id, startOffsetMin }) =>
      race.categories.some((it) => it.id === id && it.startOffsetMin !== startOffsetMin);
    return { action: 'edited', notice: withIds.some(hasMoved) && "a category's start has moved" };
  }
  return { action: 'rescheduled', ...(await timesLine({ trx, race, after, caller })) };
};
