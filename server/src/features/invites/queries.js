export const insertInvite = (trx, invite) => trx.insertInto('invites').values(invite).execute();

export const findInvite = (db, tokenHash) =>
  db.selectFrom('invites').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();

export const markInviteUsed = (trx, inviteId, userId) =>
  trx.updateTable('invites').set({ usedBy: userId }).where('id', '=', inviteId).execute();
