import { inRankOrder, placeInOrder } from '#rules';
import { findPosition, flightsDownTo, flightsInRankOrder } from './queries.js';

/** One page of a category's result, as [{ id, velocityMpm, position, points }]. */
export const placesIn = async (db, category, { limit, offset }) => {
  const flights = await flightsInRankOrder(db, { categoryId: category.id, limit, offset });
  if (flights.length === 0) return [];
  const { position: first } = await findPosition(db, flights[0]);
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
