import { LRUCache } from 'lru-cache';
import { slicePage } from '../../http/paging.js';
import { perDatabase } from '../perDatabase.js';
import { pointsEarned } from '../results/service.js';
import { namesOf, racesStartingIn } from './queries.js';

// Most of a season's races never change again, and a revision tells when one has.
const earnings = perDatabase(
  () => new LRUCache({ maxSize: 200_000, sizeCalculation: ({ earned }) => earned.length + 10 }),
);

const earnedIn = async (db, { id, revision }) => {
  const held = earnings(db).get(id);
  if (held?.revision === revision) return held.earned;
  const earned = await pointsEarned(db, id);
  earnings(db).set(id, { revision, earned });
  return earned;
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

export const listStandings = async ({ db }, clubId, query) => {
  const totals = new Map();
  for (const race of await racesStartingIn(db, clubId, query.from, query.to)) {
    for (const { userId, points } of await earnedIn(db, race)) {
      totals.set(userId, (totals.get(userId) ?? 0) + points);
    }
  }
  const { items, total } = slicePage(rankTotals(totals), query);
  if (items.length === 0) return { items, total };
  const users = await namesOf(
    db,
    items.map(({ userId }) => userId),
  );
  const names = new Map(users.map(({ id, ...user }) => [id, user]));
  return { items: items.map((row) => ({ ...row, ...names.get(row.userId) })), total };
};
