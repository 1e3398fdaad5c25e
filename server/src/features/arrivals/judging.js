import { courseOf, flightOf, PHOTO_MISSING_FLAG, raceFlags } from '#rules';

// A stored arrival keeps three kinds of flag apart: "receiptFlags" never change, "raceFlags"
// follow the race's times, and "photoMissing" follows the review.

export const categoryOf = (race, { categoryId }) =>
  race.categories.find(({ id }) => id === categoryId);

export const coursesOf = (race) =>
  new Map(race.categories.map((category) => [category.id, courseOf(race, category)]));

export const flagsOf = (arrival) => [
  ...JSON.parse(arrival.raceFlags),
  ...JSON.parse(arrival.receiptFlags),
  ...(arrival.photoMissing ? [PHOTO_MISSING_FLAG] : []),
];

export const isDecided = ({ status }) => status === 'approved' || status === 'rejected';

export const undecidedStatus = (arrival) =>
  flagsOf({ ...arrival, photoMissing: 0 }).length > 0 ? 'flagged' : 'uploaded';

/** The stored columns that follow from the race's times. */
export const judgeAgainst = (course, { distanceM, ntpTime }) => ({
  velocityMpm: flightOf(course, { distanceM, ntpTime }).velocityMpm,
  raceFlags: JSON.stringify(raceFlags({ course, distanceM, ntpTime })),
});

export const hasFlagBeyond = (flags, seenFlags) =>
  flags.some(({ name }) => !seenFlags.some((seen) => seen.name === name));

/** The arrival as it stands on a changed course, or null if that changes nothing for it. */
export const rejudged = (course, arrival) => {
  const judged = { ...arrival, ...judgeAgainst(course, arrival) };
  if (judged.velocityMpm === arrival.velocityMpm && judged.raceFlags === arrival.raceFlags) {
    return null;
  }
  if (!isDecided(arrival)) return { ...judged, status: undecidedStatus(judged) };
  const needsAnotherLook =
    arrival.status === 'approved' &&
    (judged.velocityMpm === null || hasFlagBeyond(flagsOf(judged), flagsOf(arrival)));
  return needsAnotherLook ? { ...judged, needsConfirmation: 1 } : judged;
};

/** One shutter press may clock one bird in several categories, and nothing else. */
export const isOtherUse = (use, arrival) =>
  use.raceId !== arrival.raceId || use.birdId !== arrival.birdId || use.ntpTime !== arrival.ntpTime;
