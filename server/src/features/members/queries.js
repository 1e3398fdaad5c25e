const everyoneOf = (db, clubId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'loftName', 'phone', 'email'])
    .select(['role', 'status', 'requestedAt', 'decidedAt'])
    .where('clubId', '=', clubId);

/** Pending first, then active. */
export const membersOf = (db, clubId) =>
  everyoneOf(db, clubId)
    .where('status', 'in', ['pending', 'active'])
    .orderBy('status', 'desc')
    .orderBy(({ fn }) => fn('lower', ['displayName']))
    .orderBy('userId');

export const findMember = (db, clubId, userId) =>
  everyoneOf(db, clubId).where('userId', '=', userId).executeTakeFirst();

export const findOtherAdmin = (db, clubId, userId) =>
  everyoneOf(db, clubId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .where('userId', '!=', userId)
    .limit(1)
    .executeTakeFirst();

export const deleteMembership = (trx, clubId, userId) =>
  trx.deleteFrom('memberships').where('clubId', '=', clubId).where('userId', '=', userId).execute();

export const requestsOf = (db, userId) =>
  db.selectFrom('memberships').where('userId', '=', userId).where('status', '=', 'pending');

/** An invite whose maker is not known may be theirs, so it goes too. */
export const cancelInvitesBy = (trx, clubId, userId) =>
  trx
    .updateTable('invites')
    .set({ cancelled: 1 })
    .where('clubId', '=', clubId)
    .where((eb) => eb('createdBy', '=', userId).or('createdBy', 'is', null))
    .execute();

/** The bars are the invites' own, so they outlast whatever becomes of the membership. */
export const barFromInvites = (trx, { clubId, userId }, now) =>
  trx
    .insertInto('inviteBars')
    .columns(['inviteId', 'userId'])
    .expression(
      trx
        .selectFrom('invites')
        .select((eb) => ['id', eb.val(userId).as('userId')])
        .where('clubId', '=', clubId)
        .where('expiresAt', '>=', now)
        .where('usedBy', 'is', null),
    )
    .onConflict((clash) => clash.doNothing())
    .execute();
