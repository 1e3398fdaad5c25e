import {
  formatCount,
  LIMITS,
  loftHealth,
  RECENT_DECISIONS,
  RECENT_RACING_MS,
  ringSearchKey,
} from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { createOnce, versioning } from '../edits.js';
import * as birds from './queries.js';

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

const checkRingIsFree = async (trx, ownerId, ring, birdId) => {
  const holder = await birds.findBird(trx, ownerId, 'ring', ring);
  if (holder && holder.id !== birdId) throw conflict(`${ring} is already in your loft.`, 'ring');
};

export const listBirds = ({ db }, ownerId, query) =>
  pageOf(
    birds.birdsWithRingLike(db, ownerId, ringSearchKey(query.search ?? '')),
    query,
    withVersion,
  );

const birdWithId = async (db, ownerId, birdId) =>
  withVersion(found(await birds.findBird(db, ownerId, 'id', birdId), 'bird'));

export const getBird = ({ db }, ownerId, birdId) => birdWithId(db, ownerId, birdId);

export const addBird = ({ db }, ownerId, body) =>
  changeLoft(db, ownerId, async (trx) => {
    const birdId = await createOnce(
      trx,
      { table: 'birds', owner: { ownerId }, body },
      async (id) => {
        await checkRingIsFree(trx, ownerId, body.ring);
        if ((await countOf(birds.birdsOf(trx, ownerId))) >= LIMITS.birdsPerLoft) {
          throw conflict(`A loft can hold ${formatCount(LIMITS.birdsPerLoft)} birds at most.`);
        }
        await birds.insertBird(trx, { ...detailsOf(body), id, ownerId });
      },
    );
    return birdWithId(trx, ownerId, birdId);
  });

export const editBird = ({ db }, ownerId, birdId, body) =>
  changeLoft(db, ownerId, async (trx) => {
    const before = await birdWithId(trx, ownerId, birdId);
    await checkRingIsFree(trx, ownerId, body.ring, birdId);
    refuseIfStale(before, body);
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

export const birdHistory = ({ db }, birdId, query) => pageOf(birds.historyOf(db, birdId), query);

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
