import { sql } from 'kysely';
import { contains } from '../../db/contains.js';

const memberCount = sql`(
  select count(*) from memberships as other
  where other."clubId" = clubs.id and other.status = 'active')`;

const clubsSeenBy = (db, userId) =>
  db
    .selectFrom('clubs')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.clubId', '=', 'clubs.id').on('memberships.userId', '=', userId),
    )
    .select(['clubs.id', 'name', 'region', memberCount.as('memberCount'), 'role', 'status'])
    .orderBy('searchName')
    .orderBy('clubs.id');

export const findClub = (db, userId, clubId) =>
  clubsSeenBy(db, userId).where('clubs.id', '=', clubId).executeTakeFirst();

export const clubsNamedLike = (db, userId, searchName) =>
  clubsSeenBy(db, userId).where(contains(sql.ref('searchName'), searchName));

export const clubsOf = (db, userId) =>
  clubsSeenBy(db, userId).where('status', 'in', ['active', 'pending']);

export const insertClub = (trx, club) => trx.insertInto('clubs').values(club).execute();

export const saveMembership = (trx, { clubId, userId, role, status, requestedAt, decidedAt }) => {
  const standing = { role, status, requestedAt, decidedAt };
  return trx
    .insertInto('memberships')
    .values({ clubId, userId, ...standing })
    .onConflict((clash) => clash.columns(['clubId', 'userId']).doUpdateSet(standing))
    .execute();
};

/** Makes someone a member with no request to decide. */
export const admitMember = (trx, membership, now) =>
  saveMembership(trx, { ...membership, status: 'active', requestedAt: now, decidedAt: now });
