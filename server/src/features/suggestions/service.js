import { suggestBirds } from '#rules';
import { found } from '../../http/errors.js';
import { slicePage } from '../../http/paging.js';
import { findUser } from '../accounts/queries.js';
import { birdsOf } from '../birds/queries.js';
import { flightDistance } from '../entries/service.js';
import { findRace } from '../races/queries.js';
import { flightsOfLoft } from './queries.js';

export const listSuggestions = async ({ db }, { raceId, userId }, query) => {
  const race = found(await findRace(db, raceId), 'race');
  const distance = flightDistance(race, await findUser(db, 'id', userId));
  const loft = await birdsOf(db, userId).execute();
  const birds = new Map(
    loft.map(({ id, ring, colour }) => [id, { id, ring, colour, results: [] }]),
  );
  for (const flight of await flightsOfLoft(db, userId))
    birds.get(flight.birdId)?.results.push(flight);
  return slicePage(suggestBirds([...birds.values()], distance), query);
};
