import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { courseOf, endedWhilePaused, flightOf, rankCategory } from '#rules';
import { notFound } from '../../http/errors.js';
import { categoryOf, flagsOf } from '../arrivals/judging.js';
import { inOrderOf } from '../arrivals/queries.js';
import { perDatabase } from '../perDatabase.js';
import { findRace } from '../races/queries.js';
import { withBoard } from '../ranking/board.js';
import { arrivalsDownToPlace, countEntries, selectResultRows } from './queries.js';

const pages = perDatabase(() => new LRUCache({ max: 100 }));

const resultRow = (course, row, { position, velocityMpm, points }) => ({
  id: row.id,
  position,
  ring: row.ring,
  userId: row.userId,
  ownerName: row.displayName,
  loftName: row.loftName,
  distanceM: row.distanceM,
  velocityMpm,
  points,
  flags: flagsOf(row),
  selfApproved: row.decidedBy === row.userId,
  flight: flightOf(course, row),
});

const countsOf = (arrivals, categoryId) => {
  const clocked = new Set();
  let undecided = 0;
  for (const arrival of arrivals) {
    if (arrival.categoryId !== categoryId) continue;
    if (!arrival.rejected) clocked.add(arrival.entryId);
    undecided += arrival.waiting;
  }
  return { clocked: clocked.size, undecided };
};

const buildPage = ({ db, clock }, { raceId, categoryId }, { limit, offset }) =>
  withBoard(db, raceId, async (board, trx) => {
    const { race, revision } = board;
    const category = categoryOf(race, { categoryId });
    if (!category) throw notFound('category');
    const course = courseOf(race, category);
    const placed = board.placed.get(categoryId);
    // No bird's position depends on the birds behind it.
    const ranks = rankCategory(course, placed.slice(0, offset + limit)).slice(offset);
    const ids = ranks.map(({ id }) => id);
    const rows = await inOrderOf(ids, selectResultRows(trx));
    const counts = countsOf(board.all, categoryId);
    const unresumed = endedWhilePaused(race, clock.now());
    const body = Buffer.from(
      JSON.stringify({
        items: rows.map((row, index) => resultRow(course, row, ranks[index])),
        total: placed.length,
        revision,
        ...(await countEntries(trx, { categoryId })),
        ...counts,
        provisional: counts.undecided > 0 || unresumed,
      }),
    );
    // From the content, since a restored backup counts through the same revisions again.
    const etag = `"${createHash('sha256').update(body).digest('base64url')}"`;
    return { race, unresumed, body, etag };
  });

/** `{ body, etag }`, at least as new as `revision`. Everyone who watches shares one copy. */
export const resultsPage = async (context, place, revision, query) => {
  const cache = pages(context.db);
  const key = `${place.raceId} ${place.categoryId} ${revision} ${query.offset} ${query.limit}`;
  if (!cache.has(key)) cache.set(key, buildPage(context, place, query));
  const page = await cache.get(key).catch((error) => {
    cache.delete(key);
    throw error;
  });
  // The one thing that the clock changes with no write.
  if (page.unresumed === endedWhilePaused(page.race, context.clock.now())) return page;
  cache.delete(key);
  return resultsPage(context, place, revision, query);
};

/** One `{ userId, points }` for each arrival of the race that is on its category's ladder. */
export const pointsEarned = async (db, raceId) => {
  const race = await findRace(db, raceId);
  const earned = [];
  for (const category of race.categories) {
    const skipped = category.pointsLadder.length - 1;
    const arrivals = await arrivalsDownToPlace(db, { categoryId: category.id, skipped });
    const owners = new Map(arrivals.map(({ id, userId }) => [id, userId]));
    const ranks = rankCategory(courseOf(race, category), arrivals);
    earned.push(ranks.map(({ id, points }) => ({ userId: owners.get(id), points })));
  }
  return earned.flat().filter(({ points }) => points > 0);
};
