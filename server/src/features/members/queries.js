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
