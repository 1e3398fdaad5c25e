import { endedWhilePaused, lacksNights, raceStatus, reopenable, totalPausedMs } from '#rules';
import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { readCorrections } from '../raceLog/service.js';
import { basketingCounts, entryCounts, findRace, racesOfClub, readRace } from './queries.js';
import { withVersion } from './setupVersion.js';

/** A start that is corrected into the future makes a race open again, but not its enrolment. */
export const isEnrolling = (race, now) =>
  raceStatus(race, now) === 'open' && race.enrolmentClosedAt === null;

export const lockRace = async (trx, raceId) => {
  found(await lockRow(trx, 'races', raceId), 'race');
  return findRace(trx, raceId);
};

export const countEntries = async (db, raceId) =>
  new Map((await entryCounts(db, { raceId })).map(({ id, n }) => [id, n]));

/** Decisions, corrections and basketing all need a published race whose result can still change. */
export const checkUnsettled = (race) => {
  if (race.publishedAt === null) throw conflict('This race is a draft. Edit it instead.');
  if (race.finalAt) throw conflict('This result is final. Reopen it first.');
  if (race.cancelledAt) throw conflict('This race was called off. Reopen it first.');
};

const basketingOf = async (db, raceId) => {
  const { basketed, sealed } = await basketingCounts(db, { raceId });
  if (basketed === 0) return null;
  return sealed === basketed ? 'sealed' : 'basketed';
};

export const describeRace = async ({ db, clock }, { raceId, role }) => {
  const stored = found(await findRace(db, raceId), 'race');
  const { revision, finalRevision, rejudgeAfter, enrolmentClosedAt, categories, ...race } = stored;
  const [now, { lostNtp, problem }] = [clock.now(), clock.status()];
  const counts = await countEntries(db, raceId);
  return withVersion({
    ...race,
    status: raceStatus(race, now),
    enrolmentOpen: isEnrolling(stored, now),
    pausedMs: totalPausedMs(race, now),
    endedWhilePaused: endedWhilePaused(race, now),
    nightsMissing: lacksNights(race),
    reopenable: reopenable(race),
    basketing: await basketingOf(db, raceId),
    clockSteps: race.clockSteps.map(({ at, byMs }) => ({ at, byMs })),
    serverClock: role === 'admin' && lostNtp ? { problem } : null,
    ...(await readCorrections(db, raceId)),
    categories: categories.map((it) => ({ ...it, entryCount: counts.get(it.id) ?? 0 })),
    myRole: role,
  });
};

/** A row of `races` as a list shows it. */
export const raceSummary = (row, now) => {
  const race = readRace(row);
  const { id, name, startAt, endAt, movedFrom, finalAt } = race;
  const state = { status: raceStatus(race, now), enrolmentOpen: isEnrolling(race, now) };
  return { id, name, ...state, startAt, endAt, movedFrom, finalAt };
};

export const listRaces = ({ db, clock }, { clubId, role }, query) =>
  pageOf(racesOfClub(db, clubId, { withDrafts: role === 'admin' }), query, (row) => ({
    ...raceSummary(row, clock.now()),
    clubId,
  }));
