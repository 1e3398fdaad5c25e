import { randomUUID } from 'node:crypto';
import { at } from './api.js';
import { ACCOUNTS_TOUR } from './tour/accounts.js';
import { CLUBS_TOUR } from './tour/clubs.js';
import { LOFT_TOUR } from './tour/loft.js';
import { RACES_TOUR } from './tour/races.js';

export { buildWorld } from './tour/world.js';

/** Every route: who may call it, and what a good call needs beyond the usual ids. */
export const TOUR = { ...ACCOUNTS_TOUR, ...LOFT_TOUR, ...CLUBS_TOUR, ...RACES_TOUR };

/** A good call of `route` by the actor `name`, as { method, path, query, body }. Sets the clock. */
export const callOf = (server, world, route, name, changedIds) => {
  const [, needs] = TOUR[route];
  const { body, query = '', time = '08:30', ...given } = needs?.(world, name) ?? {};
  server.set({ fixedTime: at(time) });
  const ids = {
    clubId: world.club.id,
    raceId: world.live.id,
    categoryId: world.live.categories[0].id,
    birdId: world.entries[0].birdId,
    entryId: world.openEntry.id,
    arrivalId: world.waiting.id,
    championId: world.champion.id,
    keyId: randomUUID(),
    ...given,
    ...changedIds,
  };
  const [method, pattern] = route.split(' ');
  return { method, path: pattern.replace(/:(\w+)/g, (_, id) => ids[id]), query, body };
};
