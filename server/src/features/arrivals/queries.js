import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';
import { positionOf } from '../ranking/queries.js';

const ROWS_PER_UPDATE = 500;

const withEntries = (db) =>
  db.selectFrom('arrivals').innerJoin('entries', 'entries.id', 'arrivals.entryId');

/** Every stored column, with what the entry adds. */
export const selectArrivals = (db) =>
  withEntries(db)
    .selectAll('arrivals')
    .select(['entries.ring', 'entries.distanceM', 'entries.loftLat', 'entries.loftLng']);

export const findArrival = preparedRow((db, { id }) =>
  selectArrivals(db).where('arrivals.id', '=', id),
);

export const findPhotoOf = preparedRow((db, { id }) =>
  db.selectFrom('arrivals').select(['userId', 'photoSha256', 'photoAt']).where('id', '=', id),
);

const selectPlaced = (db) => selectArrivals(db).select(positionOf.as('position'));

export const findPlacedArrival = preparedRow((db, { id }) =>
  selectPlaced(db).where('arrivals.id', '=', id),
);

export const arrivalsOfOwner = (db, userId, raceId) =>
  db
    .selectFrom('arrivals')
    .select('id')
    .where('userId', '=', userId)
    .$if(Boolean(raceId), (query) => query.where('raceId', '=', raceId))
    .orderBy('ntpTime', 'desc')
    .orderBy('id');

/** Runs `query` for these arrivals, and gives its rows in the order of `ids`. */
export const inOrderOf = async (ids, query) => {
  if (ids.length === 0) return [];
  const rows = await query.where('arrivals.id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => byId.get(id));
};

export const findPlacedArrivals = (db, ids) => inOrderOf(ids, selectPlaced(db));

export const arrivalsToRejudge = (db, raceId) =>
  withEntries(db)
    .select(['arrivals.id', 'arrivals.categoryId', 'distanceM', 'ntpTime', 'velocityMpm', 'status'])
    .select(['raceFlags', 'receiptFlags', 'photoMissing', 'needsConfirmation'])
    .where('arrivals.raceId', '=', raceId)
    .execute();

const judgementRow = ({ id, velocityMpm, raceFlags, status, needsConfirmation }) =>
  sql`(${id}, cast(${velocityMpm} as double precision), ${raceFlags}, ${status},
    cast(${needsConfirmation} as integer))`;

export const saveJudgements = async (trx, arrivals, revision) => {
  for (let from = 0; from < arrivals.length; from += ROWS_PER_UPDATE) {
    const rows = arrivals.slice(from, from + ROWS_PER_UPDATE).map(judgementRow);
    await sql`
      update arrivals
      set "velocityMpm" = column2, "raceFlags" = column3, status = column4,
        "needsConfirmation" = column5, revision = ${revision}
      from (values ${sql.join(rows)}) as judged
      where id = column1`.execute(trx);
  }
};

export const notePhoto = prepared((db, { userId, sha256, at }) =>
  db
    .insertInto('photos')
    .values({ userId, sha256, receivedAt: at })
    .onConflict((conflict) => conflict.doNothing()),
);

// "|| ''" steers SQLite to the index of photos, which finds a row or two, not a whole loft's.
const awaitsPhoto = ({ userId, sha256 }) =>
  sql`"photoSha256" = ${sha256} and "userId" || '' = ${userId} and "photoAt" is null`;

export const racesAwaitingPhoto = prepared((db, photo) =>
  db.selectFrom('arrivals').select('raceId').where(awaitsPhoto(photo)),
);

export const attachPhoto = prepared((db, photo) =>
  db
    .updateTable('arrivals')
    .set({
      photoAt: photo.at,
      revision: photo.revision,
      needsConfirmation: sql`case when status = 'approved' then 1 else 0 end`,
    })
    .where(awaitsPhoto(photo))
    .where(sql`"raceId" || ''`, '=', photo.raceId),
);
