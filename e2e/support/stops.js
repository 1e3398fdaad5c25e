import { readdirSync } from 'node:fs';

const folder = new URL('./stops/', import.meta.url);
const tours = await Promise.all(readdirSync(folder).map((name) => import(new URL(name, folder))));

/** Every stop of every file in `stops/`, as [name, path, what to do there], by who would open it. */
export const stopsOf = (season, hasBirds) => {
  const stops = {};
  for (const [person, own] of tours.flatMap((it) => Object.entries(it.stopsOf(season, hasBirds)))) {
    stops[person] = [...(stops[person] ?? []), ...own];
  }
  return stops;
};
