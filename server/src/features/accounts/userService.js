import { bumpRevisionsOfOwner } from '../races/revision.js';
import { loftOf } from './loft.js';
import { findUser, updateUser } from './queries.js';

export const presentUser = (row) => {
  const { id, phone, email, displayName, loftName, createdAt } = row;
  return { id, phone, email, displayName, loftName, loft: loftOf(row), createdAt };
};

export const getUser = async ({ db }, userId) => presentUser(await findUser(db, 'id', userId));

export const saveProfile = ({ db }, userId, { displayName, loftName, loft }) =>
  db.write(async (trx) => {
    const before = await findUser(trx, 'id', userId);
    // Results and review cards show these names.
    if (before.displayName !== displayName || before.loftName !== loftName) {
      await bumpRevisionsOfOwner(trx, userId);
    }
    const changes = { displayName, loftName, loftLat: loft.lat, loftLng: loft.lng };
    return presentUser(await updateUser(trx, userId, changes));
  });
