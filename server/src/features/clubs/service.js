import { nameSearchKey } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { countOf, pageOf } from '../../http/paging.js';
import { createOnce, versioning } from '../edits.js';
import { nextRaceOfClub } from '../races/queries.js';
import { raceSummary } from '../races/service.js';
import { changeClubAsAdmin } from './lock.js';
import * as clubs from './queries.js';

export const CLUBS_FOUNDED = 10;

const editableOf = ({ name, region }) => ({ name, region });

const { withVersion, refuseIfStale } = versioning('club', editableOf);

const rowOf = (body) => ({ ...editableOf(body), searchName: nameSearchKey(body.name) });

const present = ({ role, status, ...club }) =>
  withVersion({ ...club, membership: status && { role, status } });

export const clubSeenBy = async (db, userId, clubId) =>
  present(found(await clubs.findClub(db, userId, clubId), 'club'));

export const searchClubs = ({ db }, userId, query) =>
  pageOf(clubs.clubsNamedLike(db, userId, nameSearchKey(query.search ?? '')), query, present);

export const createClub = ({ db, clock }, userId, body) =>
  db.write(async (trx) => {
    await lockRow(trx, 'users', userId);
    const owner = { createdBy: userId };
    const clubId = await createOnce(trx, { table: 'clubs', owner, body }, async (id) => {
      if ((await countOf(clubs.clubsFoundedBy(trx, userId))) >= CLUBS_FOUNDED) {
        throw conflict(`One account can create ${CLUBS_FOUNDED} clubs at most.`);
      }
      const createdAt = clock.now();
      await clubs.insertClub(trx, { ...rowOf(body), ...owner, id, createdAt });
      await clubs.admitMember(trx, { clubId: id, userId, role: 'admin' }, createdAt);
    });
    return clubSeenBy(trx, userId, clubId);
  });

export const editClub = ({ db }, caller, body) =>
  changeClubAsAdmin(db, caller, async (trx, { id }) => {
    refuseIfStale(await clubSeenBy(trx, caller.userId, id), body);
    await clubs.updateClub(trx, id, rowOf(body));
    return clubSeenBy(trx, caller.userId, id);
  });

const nextRaceOf = async (db, clubId, now) => {
  const row = await nextRaceOfClub(db, clubId, now);
  return row ? raceSummary(row, now) : null;
};

export const listMyClubs = ({ db, clock }, userId, query) => {
  const statuses = ['active', 'pending', ...(query.state === 'all' ? ['rejected', 'removed'] : [])];
  return pageOf(clubs.clubsOf(db, userId, statuses), query, async (row) => ({
    ...present(row),
    nextRace: row.status === 'active' ? await nextRaceOf(db, row.id, clock.now()) : null,
  }));
};
