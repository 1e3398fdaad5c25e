import { pageOf } from '../../http/paging.js';
import { findRace } from '../races/queries.js';
import * as queries from './queries.js';
import { arrivalView } from './view.js';

export const listMyArrivals = ({ db }, userId, query) =>
  db.snapshot(async (trx) => {
    const { items, total } = await pageOf(
      queries.arrivalsOfOwner(trx, userId, query.raceId),
      query,
    );
    const ids = items.map(({ id }) => id);
    const arrivals = await queries.findPlacedArrivals(trx, ids);
    const races = new Map();
    for (const { raceId } of arrivals) {
      if (!races.has(raceId)) races.set(raceId, await findRace(trx, raceId));
    }
    const view = (arrival) => arrivalView(races.get(arrival.raceId), arrival, arrival.position);
    return { items: arrivals.map(view), total };
  });

export const viewArrival = async (trx, id) => {
  const arrival = await queries.findPlacedArrival(trx, { id });
  return arrivalView(await findRace(trx, arrival.raceId), arrival, arrival.position);
};

/** The arrivals that the same shutter press, or hand entry, made for the same bird. It is among them. */
export const pressOf = async (trx, arrival) =>
  (await queries.arrivalsOfBird(trx, arrival)).filter((other) =>
    ['keyId', 'ntpTime', 'photoSha256'].every((column) => other[column] === arrival[column]),
  );
