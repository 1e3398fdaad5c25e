import { sql } from 'kysely';
import { ringSearchKey } from '#rules';
import { contains } from '../../db/contains.js';
import { notClosedAt } from '../races/queries.js';
import { positionOf } from '../ranking/queries.js';

const FIELDS = ['id', 'ring', 'colour', 'sex', 'birthYear', 'sireRing', 'damRing'];

export const birdsOf = (db, ownerId) =>
  db
    .selectFrom('birds')
    .select(FIELDS)
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .orderBy('ring');

/** SQL for what `ringSearchKey` makes of a stored ring. */
export const ringKeyIn = (column) => sql`replace(${sql.ref(column)}, '-', '')`;

export const birdsWithRingLike = (db, ownerId, searchKey) =>
  birdsOf(db, ownerId).where(contains(ringKeyIn('ring'), searchKey));

/** The birds whose own ring, or a parent's, is this one whatever its separators. */
export const birdsWithRingIn = (db, ownerId, column, ring) =>
  birdsOf(db, ownerId).where(ringKeyIn(column), '=', ringSearchKey(ring)).execute();

export const setParentRing = (trx, birdIds, column, ring) =>
  trx.updateTable('birds').set(column, ring).where('id', 'in', birdIds).execute();

export const findBird = (db, ownerId, birdId) =>
  birdsOf(db, ownerId).where('id', '=', birdId).executeTakeFirst();

export const insertBird = (trx, bird) => trx.insertInto('birds').values(bird).execute();

export const updateBird = (trx, birdId, changes) =>
  trx
    .updateTable('birds')
    .set(changes)
    .where('id', '=', birdId)
    .where('deletedAt', 'is', null)
    .returning(FIELDS)
    .executeTakeFirst();

export const entriesInRaces = (db) =>
  db.selectFrom('entries').innerJoin('races', 'races.id', 'entries.raceId');

export const findActiveEntry = (db, birdId, now) =>
  entriesInRaces(db)
    .select('races.name as raceName')
    .where('birdId', '=', birdId)
    .where(notClosedAt(now))
    .executeTakeFirst();

export const isResultOfEntry = (join) =>
  join.onRef('arrivals.entryId', '=', 'entries.id').on('arrivals.status', '=', sql.lit('approved'));

export const historyOf = (db, birdId) =>
  entriesInRaces(db)
    .innerJoin('categories', 'categories.id', 'entries.categoryId')
    .leftJoin('arrivals', isResultOfEntry)
    .selectAll('races')
    .select([
      'entries.id as entryId',
      'categories.name as categoryName',
      'distanceM',
      'velocityMpm',
    ])
    .select(positionOf.as('position'))
    .where('birdId', '=', birdId)
    .orderBy('races.startAt', 'desc')
    .orderBy('races.id')
    .orderBy('categories.place');

export const birdsWithPedigree = (db, ownerId) =>
  birdsOf(db, ownerId).where('sireRing', 'is not', null).where('damRing', 'is not', null);

export const birdsRacedBetween = (db, ownerId, from, to) =>
  birdsOf(db, ownerId).where(
    'id',
    'in',
    entriesInRaces(db)
      .select('birdId')
      .where('userId', '=', ownerId)
      .where('cancelledAt', 'is', null)
      .where('startAt', '>=', from)
      .where('startAt', '<=', to),
  );

export const lastDecidedArrivals = (db, userId, count) =>
  db
    .selectFrom('arrivals')
    .select('status')
    .where('userId', '=', userId)
    .where('status', 'in', ['approved', 'rejected'])
    .orderBy('ntpTime', 'desc')
    .orderBy('seq', 'desc')
    .limit(count)
    .execute();
