import { api } from '../../api';
import { getPages } from '../../api/pages';

// Nothing here is cached: a document must say how the race stands as it is made.

const TRIES = 3;

const resultsPath = (raceId, category) => `/races/${raceId}/categories/${category.id}/results`;

const getClosedRace = async (raceId) => {
  const race = await api.get(`/races/${raceId}`);
  if (race.myRole !== 'admin') throw new Error("Only the club's admins can export this race.");
  if (race.status !== 'closed') throw new Error('This race can be exported once it has closed.');
  return race;
};

/** Any number of birds can share first place. */
const getWinners = async (path, count = 10) => {
  const page = await getPages(path, { count });
  const items = page.items.filter(({ position }) => position === 1);
  return items.length === count ? getWinners(path, count * 10) : { ...page, items };
};

const readOneRevision = async (raceId, getRows, onProgress) => {
  const { categories } = await getClosedRace(raceId);
  const tables = [];
  for (const [index, category] of categories.entries()) {
    const report = (done, total) => onProgress((index + done / total) / categories.length);
    report(0, 1);
    tables.push({ category, ...(await getRows(resultsPath(raceId, category), report)) });
  }
  // A race carries no revision, so it is read between two replies that do.
  const [race, { now }] = await Promise.all([getClosedRace(raceId), api.get('/time')]);
  const { revision } = await getPages(resultsPath(raceId, categories[0]), { count: 1 });
  return tables.every((table) => table.revision === revision) && { race, tables, madeAt: now };
};

/** Gives `{ race, tables, madeAt }`: for each category, the API's page with its `category`. */
const fetcherOf = (getRows) => async (raceId, onProgress) => {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const results = await readOneRevision(raceId, getRows, onProgress);
    if (results) return results;
  }
  throw new Error('The results kept changing as they loaded. Try again once reviewing stops.');
};

export const fetchResults = fetcherOf((path, onProgress) => getPages(path, { onProgress }));

export const fetchWinners = fetcherOf((path) => getWinners(path));
