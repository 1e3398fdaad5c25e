import { courseOf, flightOf, pointsFor } from '#rules';
import { categoryOf, hasPhoto, isByHand, shownFlagsOf } from './judging.js';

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
    birdId: arrival.birdId,
    ring: arrival.ring,
    ntpTime: arrival.ntpTime,
    receivedAt: arrival.receivedAt,
    status: arrival.status,
    flags: shownFlagsOf(arrival),
    photoKey: hasPhoto(arrival) ? arrival.photoSha256 : null,
    photoDamaged: arrival.photoDamaged === 1,
    rejectReason: arrival.rejectReason,
    reversal: arrival.reversalReason && { reason: arrival.reversalReason },
    byHand: isByHand(arrival) ? { witness: arrival.witness } : null,
    claimedBird: arrival.claimedRing && {
      birdId: arrival.claimedBirdId,
      ring: arrival.claimedRing,
    },
    afterFinal: race.finalAt !== null && arrival.receiptNumber > race.finalRevision,
    flight: flightOf(courseOf(race, category), arrival),
    position,
    points: position === null ? null : pointsFor(category, position),
  };
};
