import { sql } from 'kysely';
import { prepared, preparedRow } from '../../db/index.js';
import { positionOf } from '../ranking/queries.js';

const withEntries = (db) =>
  db.selectFrom('arrivals').innerJoin('entries', 'entries.id', 'arrivals.entryId');

/** Every stored column, with what the entry adds. */
export const selectArrivals = (db) =>
  withEntries(db)
    .selectAll('arrivals')
    .select([
      'entries.birdId',
      'entries.ring',
      'entries.distanceM',
      'entries.loftLat',
      'entries.loftLng',
    ]);

export const findArrival = preparedRow((db, { id }) =>
  selectArrivals(db).where('arrivals.id', '=', id),
);

export const findPhotoOf = preparedRow((db, { id }) =>
  db
    .selectFrom('arrivals')
    .select(['userId', 'raceId', 'photoSha256', 'photoAt', 'photoDamaged'])
    .where('id', '=', id),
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

/** Twenty at most in each category. */
export const arrivalsOfBird = prepared((db, { raceId, birdId }) =>
  selectArrivals(db)
    .where('entries.birdId', '=', birdId)
    .where('entries.raceId', '=', raceId)
    .orderBy('receiptNumber'),
);

export const findApprovedOf = preparedRow((db, { entryId }) =>
  db
    .selectFrom('arrivals')
    .select('id')
    .where('entryId', '=', entryId)
    .where('status', '=', 'approved'),
);

export const updateArrivals = (trx, ids, changes) =>
  trx.updateTable('arrivals').set(changes).where('id', 'in', ids).execute();

/** Undecided, or approved and changed since. */
export const isWaiting = sql`(arrivals.status in ('uploaded', 'flagged') or "needsConfirmation" = 1)`;

export const countWaiting = preparedRow((db, { raceId }) =>
  db
    .selectFrom('arrivals')
    .select(({ fn }) => fn.countAll().as('waiting'))
    .where('raceId', '=', raceId)
    .where(isWaiting),
);

export const notePhoto = prepared((db, { userId, sha256, at }) =>
  db
    .insertInto('photos')
    .values({ userId, sha256, receivedAt: at })
    .onConflict((conflict) => conflict.doNothing()),
);

const namesPhoto = ({ userId, sha256 }) => sql`"photoSha256" = ${sha256} and "userId" = ${userId}`;

export const racesAwaitingPhoto = prepared((db, photo) =>
  db.selectFrom('arrivals').select('raceId').where(namesPhoto(photo)).where('photoAt', 'is', null),
);

export const attachPhoto = prepared((db, photo) =>
  db
    .updateTable('arrivals')
    .set({
      photoAt: photo.at,
      revision: photo.revision,
      needsConfirmation: sql`case when status = 'approved' then 1 else 0 end`,
    })
    .where(namesPhoto(photo))
    .where('raceId', '=', photo.raceId)
    .where('photoAt', 'is', null),
);

export const markPhotoDamaged = prepared((db, photo) =>
  db
    .updateTable('arrivals')
    .set({ photoDamaged: 1, revision: photo.revision })
    .where(namesPhoto(photo))
    .where('raceId', '=', photo.raceId)
    .where('photoDamaged', '=', 0),
);

export const saveDecision = prepared((db, arrival) => {
  const { id, status, photoMissing, decidedAt, decidedBy, rejectReason, revision } = arrival;
  return db
    .updateTable('arrivals')
    .set({ status, photoMissing, decidedAt, decidedBy, rejectReason, revision })
    .set({ reversalReason: arrival.reversalReason, needsConfirmation: 0 })
    .where('id', '=', id);
});

export const copyArrival = async (trx, id, changes) => {
  const row = await trx.selectFrom('arrivals').selectAll().where('id', '=', id).executeTakeFirst();
  await trx
    .insertInto('arrivals')
    .values({ ...row, ...changes })
    .execute();
};
