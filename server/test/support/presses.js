import { addBird, enrol, ok } from './api.js';
import { newPhoto } from './arrivals.js';

export const TWO_CATEGORIES = { categories: [{}, { name: 'Young birds' }] };

/** One bird's entries in these categories. */
export const enterIn = async ({ fancier, race }, ...places) => {
  const bird = await addBird(fancier);
  const entries = [];
  for (const place of places)
    entries.push(...(await ok(enrol(fancier, race, [bird], race.categories[place]))).items);
  return entries;
};

export const press = async (day, entries, time) => {
  const photo = newPhoto();
  const arrivals = [];
  for (const entry of entries) arrivals.push(await day.arrive(entry, time, { photo }));
  return arrivals;
};

export const allCards = async (day) => [...(await day.cards()), ...(await day.cards('decided'))];
