import { prepared, preparedRow } from '../../db/index.js';
import { selectArrivals } from '../arrivals/queries.js';

export const findCardRow = preparedRow((db, { id }) =>
  selectArrivals(db)
    .innerJoin('users as owner', 'owner.id', 'arrivals.userId')
    .leftJoin('users as admin', 'admin.id', 'arrivals.decidedBy')
    .select(['owner.displayName as ownerName', 'owner.loftName', 'admin.displayName as adminName'])
    .where('arrivals.id', '=', id),
);

export const otherAttemptsOf = prepared((db, { id, entryId }) =>
  db
    .selectFrom('arrivals')
    .select(['id', 'ntpTime', 'status'])
    .where('entryId', '=', entryId)
    .where('id', '!=', id)
    .orderBy('ntpTime')
    .orderBy('id'),
);

export const saveDecision = prepared((db, arrival) => {
  const { id, status, photoMissing, decidedAt, decidedBy, rejectReason, revision } = arrival;
  return db
    .updateTable('arrivals')
    .set({ status, photoMissing, decidedAt, decidedBy, rejectReason, revision })
    .set({ needsConfirmation: 0 })
    .where('id', '=', id);
});
