import { randomUUID } from 'node:crypto';
import { distanceM, formatCount } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, invalid } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { loftOf } from '../accounts/loft.js';
import { birdsOf } from '../birds/queries.js';
import { countEntries, describeRace, isEnrolling, lockRace } from '../races/service.js';
import { bumpRevision } from '../races/revision.js';
import * as entries from './queries.js';

const present = ({ userId, loftLat, loftLng, ...entry }) => ({
  ...entry,
  loft: loftOf({ loftLat, loftLng }),
});

const birdCount = (count) => `${formatCount(count)} ${count === 1 ? 'bird' : 'birds'}`;

const lockWhileEnrolling = async (trx, raceId, clock) => {
  const race = await lockRace(trx, raceId);
  if (isEnrolling(race, clock.now())) return race;
  const isDraft = race.publishedAt === null;
  throw conflict(
    isDraft ? 'This race is not published yet.' : 'Enrolment for this race has closed.',
  );
};

export const flightDistance = (race, user) => {
  const loft = loftOf(user);
  if (!loft) throw conflict("Set your loft's position in your profile first.");
  return distanceM(race.liberation, loft);
};

const chosenBirds = async (trx, userId, birdIds) => {
  const ids = [...new Set(birdIds)];
  const birds = await birdsOf(trx, userId).where('id', 'in', ids).execute();
  if (birds.length < ids.length)
    throw invalid('One of these birds is not in your loft.', 'birdIds');
  return birds;
};

const checkRoom = async (trx, { raceId, userId }, category, birds) => {
  const { id, name, maxPerMember, maxTotal } = category;
  const mine = await entries.entriesOf(trx, userId, raceId).where('categoryId', '=', id).execute();
  const entered = new Set(mine.map(({ birdId }) => birdId));
  const again = birds.find((bird) => entered.has(bird.id));
  if (again) throw conflict(`${again.ring} is already entered in ${name}.`, 'birdIds');

  if (mine.length + birds.length > maxPerMember) {
    const yours = mine.length > 0 ? ` You have entered ${formatCount(mine.length)}.` : '';
    const message = `${name} takes ${birdCount(maxPerMember)} per member at most.${yours}`;
    throw conflict(message, 'birdIds');
  }
  const places = maxTotal - (await countEntries(trx, raceId)).get(id);
  if (birds.length > places) {
    const room = places > 0 ? `has room for only ${birdCount(places)}` : 'is full';
    throw conflict(`${name} ${room}.`, 'birdIds');
  }
};

export const enrol = ({ db, clock }, { raceId, userId }, { categoryId, birdIds }) =>
  db.write(async (trx) => {
    const race = await lockWhileEnrolling(trx, raceId, clock);
    const category = race.categories.find(({ id }) => id === categoryId);
    if (!category) throw invalid('This category is not in the race.', 'categoryId');
    const user = await lockRow(trx, 'users', userId);
    const { loftLat, loftLng } = user;
    const flight = { loftLat, loftLng, distanceM: flightDistance(race, user) };
    const birds = await chosenBirds(trx, userId, birdIds);
    await checkRoom(trx, { raceId, userId }, category, birds);

    const rows = birds.map(({ id: birdId, ring, colour }) => ({
      id: randomUUID(),
      raceId,
      categoryId,
      birdId,
      userId,
      ring,
      colour,
      ...flight,
    }));
    await entries.insertEntries(trx, rows);
    await bumpRevision(trx, raceId);
    return { items: rows.map(present) };
  });

export const withdraw = ({ db, clock }, raceId, entryId) =>
  db.write(async (trx) => {
    await lockWhileEnrolling(trx, raceId, clock);
    if (await entries.findArrivalOf(trx, entryId)) {
      throw conflict('This bird has been clocked, so it cannot be withdrawn.');
    }
    await entries.deleteEntry(trx, entryId);
    await bumpRevision(trx, raceId);
  });

/** Someone who is about to leave a club gives up their places in its races that are still open. */
export const withdrawFromClub = async (trx, { clubId, userId }, now) => {
  const races = await entries
    .racesToClock(trx, userId, now)
    .where('races.clubId', '=', clubId)
    .execute();
  for (const { raceId } of races) {
    if (!isEnrolling(await lockRace(trx, raceId), now)) continue;
    await entries.deleteUnclockedEntries(trx, userId, raceId);
    await bumpRevision(trx, raceId);
  }
};

export const listEntries = ({ db }, { raceId, userId }, query) =>
  pageOf(entries.entriesOf(db, userId, raceId), query, present);

export const listMyRaces = ({ db, clock }, userId, query) => {
  const now = clock.now();
  return pageOf(entries.racesToClock(db, userId, now), query, async (row) => ({
    ...(await describeRace(db, row, now)),
    entries: (await entries.entriesOf(db, userId, row.raceId).execute()).map(present),
  }));
};
