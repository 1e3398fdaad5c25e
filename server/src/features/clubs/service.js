import { randomUUID } from 'node:crypto';
import { raceStatus } from '#rules';
import { pageOf } from '../../http/paging.js';
import { admitMember } from '../members/queries.js';
import { nextRaceOfClub, readRace } from '../races/queries.js';
import * as clubs from './queries.js';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Search ignores case, accents and spacing, the same way on both databases. */
const searchNameOf = (name) =>
  name.normalize('NFKD').replace(LATIN_ACCENTS, '').toLowerCase().replace(/\s+/g, ' ');

const present = ({ role, status, ...club }) => ({
  ...club,
  membership: status && { role, status },
});

export const clubSeenBy = async (db, userId, clubId) =>
  present(await clubs.findClub(db, userId, clubId));

export const searchClubs = ({ db }, userId, query) =>
  pageOf(clubs.clubsNamedLike(db, userId, searchNameOf(query.search ?? '')), query, present);

export const createClub = ({ db, clock }, userId, { name, region }) =>
  db.write(async (trx) => {
    const [id, createdAt] = [randomUUID(), clock.now()];
    const searchName = searchNameOf(name);
    await clubs.insertClub(trx, { id, name, searchName, region, createdBy: userId, createdAt });
    await admitMember(trx, { clubId: id, userId, role: 'admin' }, createdAt);
    return clubSeenBy(trx, userId, id);
  });

const nextRaceOf = async (db, clubId, now) => {
  const row = await nextRaceOfClub(db, clubId, now);
  if (!row) return null;
  const { id, name, startAt, endAt } = row;
  return { id, name, status: raceStatus(readRace(row), now), startAt, endAt };
};

export const listMyClubs = ({ db, clock }, userId, query) =>
  pageOf(clubs.clubsOf(db, userId), query, async (row) => ({
    ...present(row),
    nextRace: row.status === 'active' ? await nextRaceOf(db, row.id, clock.now()) : null,
  }));
