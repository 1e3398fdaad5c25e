export const insertInvite = (trx, invite) => trx.insertInto('invites').values(invite).execute();

export const findInvite = (db, tokenHash) =>
  db.selectFrom('invites').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();

export const updateInvite = (trx, inviteId, changes) =>
  trx.updateTable('invites').set(changes).where('id', '=', inviteId).execute();

/** Those that have not expired, whether or not they still work. */
export const recentInvitesOf = (db, clubId, now) =>
  db.selectFrom('invites').where('clubId', '=', clubId).where('expiresAt', '>=', now);

export const workingInvitesOf = (db, clubId, now) =>
  recentInvitesOf(db, clubId, now)
    .leftJoin('users', 'users.id', 'invites.createdBy')
    .select(['invites.id', 'invites.phone', 'expiresAt', 'displayName as byName'])
    .where('usedBy', 'is', null)
    .where('cancelled', '=', 0)
    .orderBy('expiresAt', 'desc')
    .orderBy('invites.id');

export const findBar = (db, inviteId, userId) =>
  db
    .selectFrom('inviteBars')
    .selectAll()
    .where('inviteId', '=', inviteId)
    .where('userId', '=', userId)
    .executeTakeFirst();
