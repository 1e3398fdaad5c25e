import {
  formatCount,
  HOUR,
  LIMITS,
  loftHealth,
  raceStatus,
  RECENT_DECISIONS,
  RECENT_RACING_MS,
  ringSearchKey,
} from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found, invalid } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { createOnce, versioning } from '../edits.js';
import { readRace } from '../races/queries.js';
import * as birds from './queries.js';
import { checkRingIsFree, keepYoung } from './rings.js';

// The year begins this long before UTC's in the earliest time zone.
const FIRST_NEW_YEAR_MS = 14 * HOUR;

const detailsOf = ({ ring, colour, sex, birthYear, sireRing, damRing }) => ({
  ring,
  colour,
  sex,
  birthYear,
  sireRing,
  damRing,
});

const { withVersion, refuseIfStale } = versioning('bird', detailsOf);

/** One change to a loft at a time. Enrolment takes the same lock. */
const changeLoft = (db, ownerId, change) =>
  db.write(async (trx) => {
    await lockRow(trx, 'users', ownerId);
    return change(trx);
  });

const checkIsHatched = ({ birthYear }, now) => {
  const thisYear = new Date(now + FIRST_NEW_YEAR_MS).getUTCFullYear();
  if (birthYear > thisYear) {
    throw invalid(`The year of birth cannot be after ${thisYear}.`, 'birthYear');
  }
};

export const listBirds = ({ db }, ownerId, query) =>
  pageOf(
    birds.birdsWithRingLike(db, ownerId, ringSearchKey(query.search ?? '')),
    query,
    withVersion,
  );

const birdWithId = async (db, ownerId, birdId) =>
  withVersion(found(await birds.findBird(db, ownerId, birdId), 'bird'));

export const getBird = ({ db }, ownerId, birdId) => birdWithId(db, ownerId, birdId);

export const addBird = ({ db, clock }, ownerId, body) =>
  changeLoft(db, ownerId, async (trx) => {
    const birdId = await createOnce(
      trx,
      { table: 'birds', owner: { ownerId }, body },
      async (id) => {
        checkIsHatched(body, clock.now());
        await checkRingIsFree(trx, ownerId, body.ring);
        if ((await countOf(birds.birdsOf(trx, ownerId))) >= LIMITS.birdsPerLoft) {
          throw conflict(`A loft can hold ${formatCount(LIMITS.birdsPerLoft)} birds at most.`);
        }
        await birds.insertBird(trx, { ...detailsOf(body), id, ownerId });
      },
    );
    return birdWithId(trx, ownerId, birdId);
  });

export const editBird = ({ db, clock }, ownerId, birdId, body) =>
  changeLoft(db, ownerId, async (trx) => {
    const before = await birdWithId(trx, ownerId, birdId);
    checkIsHatched(body, clock.now());
    await checkRingIsFree(trx, ownerId, body.ring, before);
    refuseIfStale(before, body);
    if (body.ring !== before.ring) await keepYoung(trx, ownerId, before, body.ring);
    return withVersion(await birds.updateBird(trx, birdId, detailsOf(body)));
  });

export const deleteBird = ({ db, clock }, ownerId, birdId) =>
  changeLoft(db, ownerId, async (trx) => {
    const entry = await birds.findActiveEntry(trx, birdId, clock.now());
    if (entry) {
      throw conflict(
        `This bird is entered in ${entry.raceName}. Withdraw it, or wait until the race has closed.`,
      );
    }
    await birds.updateBird(trx, birdId, { deletedAt: clock.now() });
  });

const presentFlight = (
  { entryId, categoryName, distanceM, velocityMpm, position, ...row },
  now,
) => {
  const race = readRace(row);
  const status = raceStatus(race, now);
  return {
    entryId,
    raceId: race.id,
    raceName: race.name,
    raceStatus: status,
    startAt: race.startAt,
    categoryName,
    distanceM,
    ...(status === 'cancelled' ? { velocityMpm: null, position: null } : { velocityMpm, position }),
  };
};

export const birdHistory = ({ db, clock }, birdId, query) =>
  pageOf(birds.historyOf(db, birdId), query, (row) => presentFlight(row, clock.now()));

export const getLoftHealth = ({ db, clock }, ownerId) =>
  db.snapshot(async (trx) => {
    const now = clock.now();
    const decided = await birds.lastDecidedArrivals(trx, ownerId, RECENT_DECISIONS);
    const health = loftHealth({
      birds: await countOf(birds.birdsOf(trx, ownerId)),
      withPedigree: await countOf(birds.birdsWithPedigree(trx, ownerId)),
      raced: await countOf(birds.birdsRacedBetween(trx, ownerId, now - RECENT_RACING_MS, now)),
      decided: decided.length,
      approved: decided.filter(({ status }) => status === 'approved').length,
    });
    return { ...health, computedAt: now };
  });
