import { LRUCache } from 'lru-cache';
import { notFound } from '../../http/errors.js';
import { perDatabase } from '../perDatabase.js';
import { findRace } from '../races/queries.js';
import { findRevision } from '../races/revision.js';
import { withChanges } from './flightList.js';
import { arrivalsChangedSince } from './queries.js';

// A board is a race's arrivals in memory, fastest first. Each use checks the race's revision in
// the database and reads only the arrivals that changed, so it is never stale, whichever process
// made the change.

const MOST_ARRIVALS_HELD = 100_000;
const SIZE_OF_RACE = 500;

const boards = perDatabase(
  () =>
    new LRUCache({
      maxSize: MOST_ARRIVALS_HELD,
      sizeCalculation: ({ all }) => Math.min(all.length + SIZE_OF_RACE, MOST_ARRIVALS_HELD),
    }),
);

const emptyBoard = () => ({
  revision: -1,
  race: null,
  byId: new Map(),
  all: [],
  placed: new Map(),
  turn: Promise.resolve(),
});

/** Far smaller than a row as the driver makes it, and much quicker to scan. */
const compact = (race, row) => ({
  id: row.id,
  entryId: row.entryId,
  categoryId: race.categories.find(({ id }) => id === row.categoryId).id,
  distanceM: row.distanceM,
  ntpTime: row.ntpTime,
  velocityMpm: row.velocityMpm,
  approved: row.status === 'approved',
  rejected: row.status === 'rejected',
  waiting: row.waiting,
  flagged: row.flagged,
});

const applyChanges = (board, rows) => {
  const changed = rows.map((row) => compact(board.race, row));
  const replaced = changed.flatMap(({ id }) => board.byId.get(id) ?? []);
  changed.forEach((arrival) => board.byId.set(arrival.id, arrival));
  board.all = withChanges(board.all, replaced, changed);
  for (const { id } of board.race.categories) {
    const isPlaced = ({ categoryId, approved, velocityMpm }) =>
      categoryId === id && approved && velocityMpm !== null;
    const placed = board.placed.get(id) ?? [];
    board.placed.set(id, withChanges(placed, replaced.filter(isPlaced), changed.filter(isPlaced)));
  }
};

const catchUp = async (trx, raceId, board) => {
  const current = await findRevision(trx, { raceId });
  if (!current) throw notFound('race');
  // A draft can be edited without a new revision.
  if (current.revision === board.revision && board.race.publishedAt !== null) return;
  const race = await findRace(trx, raceId);
  const changed = await arrivalsChangedSince(trx, { raceId, revision: board.revision });
  applyChanges(Object.assign(board, { race, revision: current.revision }), changed);
};

/** Runs `read(board, trx)` with the board and the database at the same moment. */
export const withBoard = (db, raceId, read) => {
  const cache = boards(db);
  const board = cache.get(raceId) ?? emptyBoard();
  cache.set(raceId, board);
  const result = board.turn.then(() =>
    db.snapshot(async (trx) => {
      await catchUp(trx, raceId, board);
      // The cache measures a value only when it is added.
      cache.delete(raceId);
      cache.set(raceId, board);
      return read(board, trx);
    }),
  );
  board.turn = result.then(
    () => {},
    () => {},
  );
  return result;
};
