import { lockRow } from '../../db/index.js';
import { versioning } from '../edits.js';
import { bumpRevisionsOfOwner } from '../races/revision.js';
import { loftOf } from './loft.js';
import { findUser, updateUser } from './queries.js';

const { withVersion, refuseIfStale } = versioning('profile', ({ displayName, loftName, loft }) => [
  displayName,
  loftName,
  loft?.lat,
  loft?.lng,
]);

export const presentUser = (row) => {
  const { id, phone, email, displayName, loftName, createdAt } = row;
  return withVersion({ id, phone, email, displayName, loftName, loft: loftOf(row), createdAt });
};

export const getUser = async ({ db }, userId) => presentUser(await findUser(db, 'id', userId));

export const saveProfile = ({ db }, userId, profile) =>
  db.write(async (trx) => {
    const { displayName, loftName, loft } = profile;
    const before = await findUser(trx, 'id', userId);
    // Results and review cards show these names.
    if (before.displayName !== displayName || before.loftName !== loftName) {
      await bumpRevisionsOfOwner(trx, userId);
    }
    // The user is locked after their races, as in enrolment, or the two could deadlock.
    refuseIfStale(presentUser(await lockRow(trx, 'users', userId)), profile);
    const changes = { displayName, loftName, loftLat: loft.lat, loftLng: loft.lng };
    return presentUser(await updateUser(trx, userId, changes));
  });
