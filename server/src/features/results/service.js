import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { courseOf, endedWhilePaused, flightOf } from '#rules';
import { found } from '../../http/errors.js';
import { categoryOf, shownFlagsOf } from '../arrivals/judging.js';
import { readJudged } from '../arrivals/judgingService.js';
import { inOrderOf } from '../arrivals/queries.js';
import { perDatabase } from '../perDatabase.js';
import { countPlaced } from '../ranking/queries.js';
import { placesIn } from '../ranking/service.js';
import { countArrivals, countEntries, selectResultRows } from './queries.js';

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
  flags: shownFlagsOf(row),
  selfApproved: row.decidedBy === row.userId,
  flight: flightOf(course, row),
});

const countsOf = async (trx, race, categoryId) => {
  const lastReceipt = race.finalRevision ?? race.revision;
  const { clocked, undecided } = await countArrivals(trx, {
    raceId: race.id,
    categoryId,
    lastReceipt,
  });
  return {
    ...(await countPlaced(trx, { categoryId })),
    ...(await countEntries(trx, { categoryId })),
    clocked,
    undecided: race.finalAt || race.cancelledAt ? 0 : undecided,
  };
};

const buildPage = ({ db, clock }, { raceId, categoryId }, query) =>
  readJudged(db, raceId, async (trx, race) => {
    const category = found(categoryOf(race, { categoryId }), 'category');
    const course = courseOf(race, category);
    const places = await placesIn(trx, category, query);
    const ids = places.map(({ id }) => id);
    const rows = await inOrderOf(ids, selectResultRows(trx));
    const counts = await countsOf(trx, race, categoryId);
    const unresumed = endedWhilePaused(race, clock.now());
    const body = Buffer.from(
      JSON.stringify({
        items: rows.map((row, index) => resultRow(course, row, places[index])),
        revision: race.revision,
        ...counts,
        provisional: counts.undecided > 0 || unresumed,
        final: race.finalAt !== null,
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
