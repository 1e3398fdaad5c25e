import { pageOf } from '../../http/paging.js';
import { countCorrections, findLoftCorrection, latestCorrections, shownLog } from './queries.js';

const present = (line) => {
  const { ownBird = false, ...detail } = JSON.parse(line.detail) ?? {};
  return { ...line, ownBird, detail: Object.keys(detail).length > 0 ? detail : null };
};

export const readLog = ({ db }, raceId, query) =>
  pageOf(shownLog(db, raceId, query.arrivalId), query, present);

/** The part of the log that members see with the result. */
export const readCorrections = async (db, raceId) => {
  const corrections = (await latestCorrections(db, { raceId })).reverse().map(present);
  const correctionCount = corrections.length && (await countCorrections(db, { raceId })).count;
  return { corrections, correctionCount };
};

/** Where an admin has put this fancier's loft in this race, or undefined. */
export const correctedLoftOf = async (db, raceId, userId) => {
  const line = await findLoftCorrection(db, { raceId, userId });
  return line && JSON.parse(line.facts).loft;
};
