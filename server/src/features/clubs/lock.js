import { lockRow } from '../../db/index.js';
import { forbidden, found } from '../../http/errors.js';
import { findMembership } from './queries.js';

export const isAdmin = (member) => member?.status === 'active' && member.role === 'admin';

/** One change to a club at a time. `change(trx, club, self)` gets the caller's own membership. */
export const changeClub = (db, { clubId, userId }, change) =>
  db.write(async (trx) => {
    const club = found(await lockRow(trx, 'clubs', clubId), 'club');
    return change(trx, club, await findMembership(trx, clubId, userId));
  });

export const changeClubAsAdmin = (db, caller, change) =>
  changeClub(db, caller, (trx, club, self) => {
    // Another admin may have demoted the caller while this waited for the lock.
    if (!isAdmin(self)) throw forbidden('You are no longer an admin of this club.');
    return change(trx, club);
  });
