import { sql } from 'kysely';
import { contains } from '../../db/contains.js';

const countWith = (status) => sql`(
  select count(*) from memberships as other
  where other."clubId" = clubs.id and other.status = ${status})`;

const requestCount = sql`case when role = 'admin' then ${countWith('pending')} end`;

const byName = (query) => query.orderBy('searchName').orderBy('clubs.id');

const clubsSeenBy = (db, userId) =>
  db
    .selectFrom('clubs')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.clubId', '=', 'clubs.id').on('memberships.userId', '=', userId),
    )
    .select(['clubs.id', 'name', 'region', 'role', 'status'])
    .select([countWith('active').as('memberCount'), requestCount.as('requestCount')])
    .$call(byName);

export const findClub = (db, userId, clubId) =>
  clubsSeenBy(db, userId).where('clubs.id', '=', clubId).executeTakeFirst();

export const clubsNamedLike = (db, userId, searchName) =>
  clubsSeenBy(db, userId).where(contains(sql.ref('searchName'), searchName));

export const clubsOf = (db, userId, statuses) =>
  clubsSeenBy(db, userId)
    .where('status', 'in', statuses)
    .clearOrderBy()
    .orderBy(sql`status in ('rejected', 'removed')`)
    .$call(byName);

export const clubsFoundedBy = (db, userId) =>
  db.selectFrom('clubs').where('createdBy', '=', userId);

export const insertClub = (trx, club) => trx.insertInto('clubs').values(club).execute();

export const updateClub = (trx, clubId, changes) =>
  trx.updateTable('clubs').set(changes).where('id', '=', clubId).execute();

export const findMembership = (db, clubId, userId) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirst();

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
