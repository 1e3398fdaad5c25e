import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';

const allRaces = (db) =>
  db
    .selectFrom('races')
    .innerJoin('clubs', 'clubs.id', 'races.clubId')
    .selectAll('races')
    .select('clubs.name as clubName');

const raceRow = preparedRow((db, { raceId }) => allRaces(db).where('races.id', '=', raceId));

export const publishedRaces = (db) =>
  allRaces(db).where('publishedAt', 'is not', null).orderBy('startAt').execute();

const categoryRows = prepared((db, { raceId }) =>
  db
    .selectFrom('categories')
    .select(['id', 'name', 'colour', 'startOffsetMin', 'pointsLadder', 'maxPerMember', 'maxTotal'])
    .where('raceId', '=', raceId)
    .orderBy('place'),
);

/**
 * A row of `races` in the form that the rules take. The spread comes last, here and in `findRace`:
 * a property added after one makes Node 20 build new hidden classes each time.
 */
export const readRace = ({ libLat, libLng, pauses, nights, clockSteps, ...race }) => ({
  liberation: { lat: libLat, lng: libLng },
  pauses: JSON.parse(pauses),
  nights: JSON.parse(nights),
  clockSteps: JSON.parse(clockSteps),
  ...race,
});

/** The race with its categories, or undefined. */
export const findRace = async (db, raceId) => {
  const row = await raceRow(db, { raceId });
  if (!row) return undefined;
  const categories = (await categoryRows(db, { raceId })).map((category) => ({
    ...category,
    pointsLadder: JSON.parse(category.pointsLadder),
  }));
  return { categories, ...readRace(row) };
};

/** SQL for a published race that `raceStatus` would call neither closed nor cancelled. */
export const notClosedAt = (now) =>
  sql`(races."publishedAt" is not null and races."closedAt" is null and races."endAt" >= ${now}
    and races."cancelledAt" is null and races."finalAt" is null)`;

export const racesOfClub = (db, clubId, { withDrafts }) =>
  db
    .selectFrom('races')
    .selectAll()
    .where('clubId', '=', clubId)
    .$if(!withDrafts, (query) => query.where('publishedAt', 'is not', null))
    .orderBy('startAt', 'desc')
    .orderBy('id');

export const unflownRaces = (db, clubId, now) =>
  racesOfClub(db, clubId, { withDrafts: true }).where(
    sql`("publishedAt" is null or ${notClosedAt(now)})`,
  );

export const nextRaceOfClub = (db, clubId, now) =>
  racesOfClub(db, clubId, { withDrafts: false })
    .where(notClosedAt(now))
    .clearOrderBy()
    .orderBy('startAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

export const entryCounts = prepared((db, { raceId }) =>
  db
    .selectFrom('categories')
    .select(['id', sql`(select count(*) from entries where "categoryId" = categories.id)`.as('n')])
    .where('raceId', '=', raceId),
);

export const mostEntriesOfOneMember = async (db, categoryId) => {
  const row = await db
    .selectFrom('entries')
    .select(({ fn }) => fn.countAll().as('n'))
    .where('categoryId', '=', categoryId)
    .groupBy('userId')
    .orderBy('n', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.n ?? 0;
};

export const basketingCounts = preparedRow((db, { raceId }) =>
  db
    .selectFrom('basketings')
    .select(({ fn }) => [fn.countAll().as('basketed'), fn.count('seal').as('sealed')])
    .where('raceId', '=', raceId),
);

export const hasArrivals = async (db, raceId) =>
  Boolean(
    await db
      .selectFrom('arrivals')
      .select('raceId')
      .where('raceId', '=', raceId)
      .limit(1)
      .executeTakeFirst(),
  );

export const racesFlownBetween = (db, from, to) =>
  db
    .selectFrom('races')
    .select('id')
    .where('publishedAt', 'is not', null)
    .where('endAt', '>=', from)
    .where('startAt', '<=', to)
    .orderBy('id')
    .execute();

const toColumns = ({ liberation, pauses, nights, clockSteps, ...rest }) => ({
  ...rest,
  ...(liberation && { libLat: liberation.lat, libLng: liberation.lng }),
  ...(pauses && { pauses: JSON.stringify(pauses) }),
  ...(nights && { nights: JSON.stringify(nights) }),
  ...(clockSteps && { clockSteps: JSON.stringify(clockSteps) }),
});

export const insertRace = (trx, race) => trx.insertInto('races').values(toColumns(race)).execute();

export const updateRace = (trx, raceId, changes) =>
  trx.updateTable('races').set(toColumns(changes)).where('id', '=', raceId).execute();

export const deleteRace = (trx, raceId) =>
  trx.deleteFrom('races').where('id', '=', raceId).execute();

/** Makes these the race's categories, in this order. */
export const replaceCategories = async (trx, raceId, categories) => {
  const ids = categories.map(({ id }) => id);
  await trx
    .deleteFrom('categories')
    .where('raceId', '=', raceId)
    .where('id', 'not in', ids)
    .execute();
  for (const [place, category] of categories.entries()) {
    const row = { ...category, raceId, place, pointsLadder: JSON.stringify(category.pointsLadder) };
    const { id, ...changes } = row;
    await trx
      .insertInto('categories')
      .values(row)
      .onConflict((clash) => clash.column('id').doUpdateSet(changes))
      .execute();
  }
};
