import { endedWhilePaused, raceStatus, totalPausedMs } from '#rules';
import { lockRow } from '../../db/index.js';
import { found } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { correctionsOf, entryCounts, findRace, racesOfClub, readRace } from './queries.js';

/** A start that is corrected into the future makes a race open again, but not its enrolment. */
export const isEnrolling = (race, now) =>
  raceStatus(race, now) === 'open' && race.enrolmentClosedAt === null;

export const lockRace = async (trx, raceId) => {
  found(await lockRow(trx, 'races', raceId), 'race');
  return findRace(trx, raceId);
};

export const countEntries = async (db, raceId) =>
  new Map((await entryCounts(db, { raceId })).map(({ id, n }) => [id, n]));

export const describeRace = async (db, { raceId, role }, now) => {
  const stored = found(await findRace(db, raceId), 'race');
  const { revision, enrolmentClosedAt, categories, ...race } = stored;
  const counts = await countEntries(db, raceId);
  return {
    ...race,
    status: raceStatus(race, now),
    enrolmentOpen: isEnrolling(stored, now),
    pausedMs: totalPausedMs(race, now),
    endedWhilePaused: endedWhilePaused(race, now),
    corrections: await correctionsOf(db, { raceId }),
    categories: categories.map((it) => ({ ...it, entryCount: counts.get(it.id) ?? 0 })),
    myRole: role,
  };
};

export const getRace = ({ db, clock }, scope) => describeRace(db, scope, clock.now());

/** A row of `races` as a list shows it. */
export const raceSummary = (row, now) => {
  const { id, name, startAt, endAt } = row;
  return { id, name, status: raceStatus(readRace(row), now), startAt, endAt };
};

export const listRaces = ({ db, clock }, { clubId, role }, query) =>
  pageOf(racesOfClub(db, clubId, { withDrafts: role === 'admin' }), query, (row) => ({
    ...raceSummary(row, clock.now()),
    clubId,
  }));
