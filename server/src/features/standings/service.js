import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { endedWhilePaused } from '#rules';
import { slicePage } from '../../http/paging.js';
import { readJudged } from '../arrivals/judgingService.js';
import { countWaiting } from '../arrivals/queries.js';
import { perDatabase } from '../perDatabase.js';
import { readRace } from '../races/queries.js';
import { pointsIn } from '../ranking/service.js';
import { namesOf, racesStartingIn } from './queries.js';

// Most of a season's races never change again, and a revision tells when one has.
const earnings = perDatabase(
  () => new LRUCache({ maxSize: 200_000, sizeCalculation: ({ earned }) => earned.length + 10 }),
);

const readEarnings = async (trx, race) => {
  const earned = [];
  for (const category of race.categories) earned.push(...(await pointsIn(trx, category)));
  const { waiting } = await countWaiting(trx, { raceId: race.id });
  return {
    revision: race.revision,
    earned,
    undecided: waiting > 0 && !race.finalAt && !race.cancelledAt,
  };
};

const earningsIn = async (db, { id, revision }) => {
  const held = earnings(db).get(id);
  if (held?.revision === revision) return held;
  // A club may have any number of races, so other requests get a turn between them.
  await nextTurn();
  const read = await readJudged(db, id, readEarnings);
  earnings(db).set(id, read);
  return read;
};

/** Equal totals share a position, and the next is skipped. */
const rankTotals = (totals) => {
  const rows = [...totals].map(([userId, points]) => ({ userId, points }));
  rows.sort((a, b) => b.points - a.points || (a.userId < b.userId ? -1 : 1));
  let position = 0;
  return rows.map((row, index) => {
    if (row.points !== rows[index - 1]?.points) position = index + 1;
    return { ...row, position };
  });
};

export const listStandings = async ({ db, clock }, clubId, query) => {
  const totals = new Map();
  let provisional = false;
  for (const race of await racesStartingIn(db, clubId, query.from, query.to)) {
    const { earned, undecided } = await earningsIn(db, race);
    provisional ||= undecided || endedWhilePaused(readRace(race), clock.now());
    for (const { userId, points } of earned) {
      totals.set(userId, (totals.get(userId) ?? 0) + points);
    }
  }
  const { items, total } = slicePage(rankTotals(totals), query);
  if (items.length === 0) return { items, total, provisional };
  const users = await namesOf(
    db,
    items.map(({ userId }) => userId),
  );
  const names = new Map(users.map(({ id, ...user }) => [id, user]));
  return { items: items.map((row) => ({ ...row, ...names.get(row.userId) })), total, provisional };
};
