import { courseOf, flightOf, pointsFor } from '#rules';
import { categoryOf, flagsOf } from './judging.js';

/** An arrival as its owner sees it. */
export const arrivalView = (race, arrival, position) => {
  const category = categoryOf(race, arrival);
  return {
    id: arrival.id,
    raceId: race.id,
    raceName: race.name,
    entryId: arrival.entryId,
    categoryId: category.id,
    categoryName: category.name,
    ring: arrival.ring,
    ntpTime: arrival.ntpTime,
    receivedAt: arrival.receivedAt,
    status: arrival.status,
    flags: flagsOf(arrival),
    photoKey: arrival.photoAt === null ? null : arrival.photoSha256,
    rejectReason: arrival.rejectReason,
    flight: flightOf(courseOf(race, category), arrival),
    position,
    points: position === null ? null : pointsFor(category, position),
  };
};
