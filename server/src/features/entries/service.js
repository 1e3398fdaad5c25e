import { randomUUID } from 'node:crypto';
import { formatCount, LIMITS, nameSearchKey, ringSearchKey } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found, invalid } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { loftOf } from '../accounts/loft.js';
import { findUser } from '../accounts/queries.js';
import { birdsOf } from '../birds/queries.js';
import { markForJudging } from '../races/revision.js';
import { countEntries, describeRace, isEnrolling, lockRace } from '../races/service.js';
import { logPin, pinForEntry } from './pinService.js';
import * as entries from './queries.js';

export { flightDistance } from './pinService.js';

const RACES_PER_REPLY = 20;

const present = (entry) => {
  const { id, raceId, categoryId, birdId, ring, colour, distanceM, basketedAt } = entry;
  const flight = { distanceM, loft: loftOf(entry) };
  return { id, raceId, categoryId, birdId, ring, colour, ...flight, basketed: Boolean(basketedAt) };
};

const birdCount = (count) => `${formatCount(count)} ${count === 1 ? 'bird' : 'birds'}`;

const lockWhileEnrolling = async (trx, raceId, clock) => {
  const race = await lockRace(trx, raceId);
  if (isEnrolling(race, clock.now())) return race;
  const isDraft = race.publishedAt === null;
  throw conflict(
    isDraft ? 'This race is not published yet.' : 'Enrolment for this race has closed.',
  );
};

const chosenBirds = async (trx, userId, birdIds) => {
  const ids = [...new Set(birdIds)];
  const birds = await birdsOf(trx, userId).where('id', 'in', ids).execute();
  if (birds.length < ids.length)
    throw invalid('One of these birds is not in your loft.', 'birdIds');
  return birds;
};

const checkActiveEntries = async (trx, userId, now, added) => {
  if ((await countOf(entries.activeEntriesOf(trx, userId, now))) + added <= LIMITS.activeEntries)
    return;
  const most = formatCount(LIMITS.activeEntries);
  throw conflict(
    `A fancier can have ${most} entries at most in races that have not closed.`,
    'birdIds',
  );
};

/** A ring is one bird and a bird has one ring, for the whole race, however its loft is edited. */
const checkRings = (mine, category, birds) => {
  const ringOf = new Map(mine.map(({ birdId, ring }) => [birdId, ring]));
  const birdOf = new Map(mine.map(({ birdId, ring }) => [ringSearchKey(ring), birdId]));
  const entered = new Set(
    mine.filter((it) => it.categoryId === category.id).map((it) => it.birdId),
  );
  for (const { id, ring } of birds) {
    const key = ringSearchKey(ring);
    const problem =
      (entered.has(id) && `is already entered in ${category.name}`) ||
      ((birdOf.get(key) ?? id) !== id && 'is the ring of another of your birds in this race') ||
      (ringSearchKey(ringOf.get(id) ?? ring) !== key &&
        `is in this race as ${ringOf.get(id)}. Withdraw that first`);
    if (problem) throw conflict(`${ring} ${problem}.`, 'birdIds');
    birdOf.set(key, id);
  }
};

const checkRoom = async (trx, raceId, category, allMine, birds) => {
  const { id, name, maxPerMember, maxTotal } = category;
  const mine = allMine.filter(({ categoryId }) => categoryId === id);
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
    const enteredAt = clock.now();
    await checkActiveEntries(trx, userId, enteredAt, new Set(birdIds).size);
    const pin = await pinForEntry(trx, race, user, enteredAt);
    const birds = await chosenBirds(trx, userId, birdIds);
    const mine = await entries.ringsEnteredBy(trx, userId, raceId);
    checkRings(mine, category, birds);
    await checkRoom(trx, raceId, category, mine, birds);

    const rows = birds.map(({ id: birdId, ring, colour }) => ({
      id: randomUUID(),
      raceId,
      categoryId,
      birdId,
      userId,
      ring,
      colour,
      enteredAt,
      ...pin,
    }));
    await entries.insertEntries(trx, rows);
    await logPin(trx, { raceId, userId }, pin, enteredAt);
    await markForJudging(trx, raceId);
    return { items: rows.map(present) };
  });

export const withdraw = ({ db, clock }, raceId, entryId) =>
  db.write(async (trx) => {
    await lockWhileEnrolling(trx, raceId, clock);
    if (found(await entries.findEntry(trx, entryId), 'entry').basketedAt) {
      throw conflict('This bird has been basketed. Ask an admin to take it out first.');
    }
    if (await entries.findArrivalOf(trx, entryId)) {
      throw conflict('This bird has been clocked, so it cannot be withdrawn.');
    }
    await entries.deleteEntry(trx, entryId);
    await markForJudging(trx, raceId);
  });

/** Someone who is about to leave a club gives up their places in its races that are still open. */
export const withdrawFromClub = async (trx, { clubId, userId }, now) => {
  const races = await entries
    .racesToClock(trx, userId, now)
    .where('races.clubId', '=', clubId)
    .execute();
  for (const { raceId } of races) {
    if (!isEnrolling(await lockRace(trx, raceId), now)) continue;
    await entries.deleteWithdrawableEntries(trx, userId, raceId);
    await markForJudging(trx, raceId);
  }
};

export const listEntries = ({ db }, { raceId, userId }, query) =>
  pageOf(entries.entriesOf(db, userId, raceId), query, present);

/** A page ends early, and a race's entries are cut, where they would pass what one fancier may enter. */
export const listMyRaces = async (context, userId, { limit, offset }) => {
  const { db, clock } = context;
  const page = { offset, limit: Math.min(limit, RACES_PER_REPLY) };
  const { items: races, total } = await pageOf(entries.racesToClock(db, userId, clock.now()), page);
  const items = [];
  let room = LIMITS.activeEntries;
  for (const race of races) {
    const mine = await entries
      .entriesOf(db, userId, race.raceId)
      .limit(room + 1)
      .execute();
    if (mine.length > room && items.length > 0) break;
    items.push({
      ...(await describeRace(context, race)),
      entries: mine.slice(0, room).map(present),
    });
    room = Math.max(0, room - mine.length);
  }
  return { items, total };
};

export const isNamed = ({ displayName, loftName }, search) =>
  [displayName, loftName].some((name) => nameSearchKey(name ?? '').includes(nameSearchKey(search)));

/** The part of a line in the log that says whose birds it is about. */
export const aboutOwner = async (trx, caller, ownerId, detail) => {
  const { displayName: ownerName } = await findUser(trx, 'id', ownerId);
  return { ownerId, detail: { ownerName, ...detail, ownBird: ownerId === caller.userId } };
};
