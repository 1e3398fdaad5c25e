import { compareFlights, inRankOrder, placeInOrder } from '#rules';
import { countRivalsAhead, flightsDownTo, flightsInRankOrder } from './queries.js';

/**
 * A map from each { categoryId, velocityMpm, ntpTime } to the position that it has or would have.
 * Each count goes on from the last, so that a whole page reads the index once.
 */
export const positionsOf = async (db, flights) => {
  const [positions, counted] = [new Map(), new Map()];
  for (const flight of flights.filter((it) => it.velocityMpm !== null).sort(compareFlights)) {
    const { categoryId, velocityMpm, ntpTime } = flight;
    const { upToMpm = null, total = 0 } = counted.get(categoryId) ?? {};
    const { faster, earlier } = await countRivalsAhead(db, {
      categoryId,
      velocityMpm,
      ntpTime,
      upToMpm,
    });
    counted.set(categoryId, { upToMpm: velocityMpm, total: total + faster });
    positions.set(flight, 1 + total + faster + earlier);
  }
  return positions;
};

/** One page of a category's result, as [{ id, velocityMpm, position, points }]. */
export const placesIn = async (db, category, { limit, offset }) => {
  const flights = await flightsInRankOrder(db, { categoryId: category.id, limit, offset });
  if (flights.length === 0) return [];
  const first = (await positionsOf(db, [flights[0]])).get(flights[0]);
  return placeInOrder(category, flights, { skipped: offset, first });
};

/** One { userId, points } for each arrival that is on the category's ladder. */
export const pointsIn = async (db, category) => {
  const lastPlace = { categoryId: category.id, limit: 1, offset: category.pointsLadder.length - 1 };
  const [{ velocityMpm } = { velocityMpm: 0 }] = await flightsInRankOrder(db, lastPlace);
  const flights = (await flightsDownTo(db, { categoryId: category.id, velocityMpm })).sort(
    inRankOrder,
  );
  return placeInOrder(category, flights)
    .map(({ points }, index) => ({ userId: flights[index].userId, points }))
    .filter(({ points }) => points > 0);
};
