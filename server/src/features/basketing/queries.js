import { sql } from 'kysely';
import { contains } from '../../db/contains.js';
import { ringKeyIn } from '../birds/queries.js';
import { ringEnteredTwice, withBasketing } from '../entries/queries.js';

// Whether a bird is sealed leaves these queries. Its seal never does.

const ROWS_PER_INSERT = 500;

export const isSealed = sql`case when seal is null then 0 else 1 end`;

/** Each entered bird once, by one of its entries. */
const birdsIn = (db, raceId) =>
  withBasketing(db.selectFrom('entries'))
    .innerJoin('users', 'users.id', 'entries.userId')
    .select(['entries.userId', 'displayName as ownerName', 'loftName', 'distanceM'])
    .where('entries.raceId', '=', raceId)
    .where(
      sql`not exists (select 1 from entries as other where other."birdId" = entries."birdId"
        and other."raceId" = entries."raceId" and other.id < entries.id)`,
    );

export const enteredBirds = (db, raceId, { userId, birdId, ringKey }) =>
  birdsIn(db, raceId)
    .select(['entries.birdId', 'ring', 'colour', 'basketedAt', 'basketedBy'])
    .select([isSealed.as('sealed'), ringEnteredTwice.as('ringEnteredTwice')])
    .$if(Boolean(userId), (query) => query.where('entries.userId', '=', userId))
    .$if(Boolean(birdId), (query) => query.where('entries.birdId', '=', birdId))
    .$if(Boolean(ringKey), (query) => query.where(contains(ringKeyIn('entries.ring'), ringKey)))
    .orderBy(sql`lower("displayName")`)
    .orderBy('entries.userId')
    .orderBy('ring')
    .orderBy('entries.birdId');

export const entriesOfBirds = (db, raceId, birdIds) =>
  db
    .selectFrom('entries')
    .innerJoin('categories', 'categories.id', 'entries.categoryId')
    .select(['birdId', 'categories.id', 'name', 'entries.id as entryId', 'enteredAt', 'loftMovedM'])
    .where('categories.raceId', '=', raceId)
    .where('birdId', 'in', ['', ...birdIds])
    .orderBy('place')
    .execute();

/** A row for each pin of each loft. */
export const countsByPin = (db, raceId) =>
  birdsIn(db, raceId)
    .select(['entries.loftLat', 'entries.loftLng'])
    .select(({ fn }) => [
      fn.countAll().as('birds'),
      fn.count('basketedAt').as('basketed'),
      fn.count('seal').as('sealed'),
      fn.sum(ringEnteredTwice).as('ringsEnteredTwice'),
    ])
    .groupBy([
      'entries.userId',
      'displayName',
      'loftName',
      'entries.loftLat',
      'entries.loftLng',
      'distanceM',
    ])
    .orderBy(sql`lower("displayName")`)
    .orderBy('entries.userId')
    .execute();

export const movedPins = (db, raceId) =>
  db
    .selectFrom('entries')
    .select(['userId', 'loftLat', 'loftLng', 'loftMovedM', 'distanceM'])
    .distinct()
    .where('raceId', '=', raceId)
    .where('loftMovedM', 'is not', null)
    .execute();

const basketingOf = (query, raceId, birdId) =>
  query.where('raceId', '=', raceId).where('birdId', '=', birdId);

export const hasSeal = async (db, raceId, birdId, seal) =>
  Boolean(
    await basketingOf(db.selectFrom('basketings').select('birdId'), raceId, birdId)
      .where('seal', '=', seal)
      .executeTakeFirst(),
  );

export const saveBasketings = async (trx, birdIds, basketing) => {
  for (let from = 0; from < birdIds.length; from += ROWS_PER_INSERT) {
    await trx
      .insertInto('basketings')
      .values(
        birdIds.slice(from, from + ROWS_PER_INSERT).map((birdId) => ({ ...basketing, birdId })),
      )
      .onConflict((clash) => clash.columns(['raceId', 'birdId']).doUpdateSet(basketing))
      .execute();
  }
};

export const deleteBasketing = (trx, raceId, birdId) =>
  basketingOf(trx.deleteFrom('basketings'), raceId, birdId).execute();
