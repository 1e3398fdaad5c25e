import { randomUUID } from 'node:crypto';
import { nameSearchKey } from '#rules';
import { pageOf } from '../../http/paging.js';
import { nextRaceOfClub } from '../races/queries.js';
import { raceSummary } from '../races/service.js';
import * as clubs from './queries.js';

const present = ({ role, status, ...club }) => ({
  ...club,
  membership: status && { role, status },
});

export const clubSeenBy = async (db, userId, clubId) =>
  present(await clubs.findClub(db, userId, clubId));

export const searchClubs = ({ db }, userId, query) =>
  pageOf(clubs.clubsNamedLike(db, userId, nameSearchKey(query.search ?? '')), query, present);

export const createClub = ({ db, clock }, userId, { name, region }) =>
  db.write(async (trx) => {
    const [id, createdAt] = [randomUUID(), clock.now()];
    const searchName = nameSearchKey(name);
    await clubs.insertClub(trx, { id, name, searchName, region, createdBy: userId, createdAt });
    await clubs.admitMember(trx, { clubId: id, userId, role: 'admin' }, createdAt);
    return clubSeenBy(trx, userId, id);
  });

const nextRaceOf = async (db, clubId, now) => {
  const row = await nextRaceOfClub(db, clubId, now);
  return row ? raceSummary(row, now) : null;
};

export const listMyClubs = ({ db, clock }, userId, query) =>
  pageOf(clubs.clubsOf(db, userId), query, async (row) => ({
    ...present(row),
    nextRace: row.status === 'active' ? await nextRaceOf(db, row.id, clock.now()) : null,
  }));
