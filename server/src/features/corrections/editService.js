import { randomUUID } from 'node:crypto';
import { distanceM, formatCount } from '#rules';
import { conflict, invalid } from '../../http/errors.js';
import * as races from '../races/queries.js';
import { countEntries, describeRace, isEnrolling, lockRace } from '../races/service.js';
import { raceChanged } from './raceChanged.js';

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
    throw conflict('The liberation point cannot move once a bird is entered.', 'liberation');
  }
  for (const stored of entered)
    await checkEntriesFit(trx, stored, counts.get(stored.id), categories);
  return race.liberation;
};

export const editRace = ({ db, clock }, scope, body) =>
  db.write(async (trx) => {
    const race = await lockRace(trx, scope.raceId);
    const at = clock.now();
    const isPublished = race.publishedAt !== null;
    if (isPublished && !isEnrolling(race, at)) {
      throw conflict('This race has started, so only its times can be corrected.');
    }
    if (isPublished && body.startAt <= at) {
      throw conflict('That start has passed. If the birds are up, correct the times.', 'startAt');
    }
    const { categories, ...changes } = body;
    checkIds(race, categories);
    const liberation = await checkAgainstEntries(trx, race, body);
    await races.updateRace(trx, race.id, { ...changes, liberation });
    const withIds = categories.map((category) => ({
      ...category,
      id: category.id ?? randomUUID(),
    }));
    await races.replaceCategories(trx, race.id, withIds);
    if (isPublished)
      await raceChanged(trx, race.id, { action: 'edited', userId: scope.userId, at });
    return describeRace(trx, scope, at);
  });
