import { api } from '../../api';
import { getPages } from '../../api/pages';

// Nothing here is cached: a document must say how the race stands as it is made.

const TRIES = 3;

const resultsPath = (raceId, category) => `/races/${raceId}/categories/${category.id}/results`;

const getRace = async (raceId) => {
  const race = await api.get(`/races/${raceId}`);
  if (race.status === 'cancelled') throw new Error('This race was called off.');
  return race;
};

const getRaceAsAdmin = async (raceId) => {
  const race = await getRace(raceId);
  if (race.myRole !== 'admin') throw new Error("Only the club's admins can export this race.");
  return race;
};

const getClosedRace = async (raceId) => {
  const race = await getRaceAsAdmin(raceId);
  if (race.status !== 'closed') throw new Error('This race can be exported once it has closed.');
  return race;
};

const getTime = async () => (await api.get('/time')).now;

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
  const [race, madeAt] = await Promise.all([getClosedRace(raceId), getTime()]);
  const { revision } = await getPages(resultsPath(raceId, categories[0]), { count: 1 });
  return tables.every((table) => table.revision === revision) && { race, tables, madeAt };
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

/** The first `count` of each category. A race in the air never rests on one revision. */
export const fetchLeaders = async (raceId, count) => {
  const race = await getRace(raceId);
  const tableOf = async (category) => ({
    category,
    ...(await getPages(resultsPath(raceId, category), { count })),
  });
  return { race, tables: await Promise.all(race.categories.map(tableOf)), madeAt: await getTime() };
};

/** Gives `{ race, birds, madeAt }`. */
export const fetchBasketing = async (raceId, onProgress) => {
  const race = await getRaceAsAdmin(raceId);
  const { items } = await getPages(`/races/${raceId}/basketing`, {
    onProgress: (done, total) => onProgress(done / total),
  });
  return { race, birds: items, madeAt: await getTime() };
};
