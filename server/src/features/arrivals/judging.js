import {
  basketingFlags,
  claimFlags,
  clockFlags,
  courseOf,
  flightOf,
  inFlagOrder,
  PHOTO_MISSING_FLAG,
  placeFlags,
  raceFlags,
  wordFlag,
} from '#rules';
import { loftOf } from '../accounts/loft.js';

// A stored arrival keeps three kinds of flag apart: "receiptFlags" never change, "raceFlags"
// follow every fact that can be corrected, and "photoMissing" follows the review.

export const RULES_VERSION = 2;

// No arrival is held to a rule that came after it.
const SINCE_VERSION_2 = [
  ...['not basketed', 'basketed late', 'own basketing', 'ring entered twice'],
  ...['loft moved', 'short of the loft', 'server clock changed'],
];

export const categoryOf = (race, { categoryId }) =>
  race.categories.find(({ id }) => id === categoryId);

export const flagsOf = (arrival) =>
  [
    ...JSON.parse(arrival.raceFlags),
    ...JSON.parse(arrival.receiptFlags),
    ...(arrival.photoMissing ? [PHOTO_MISSING_FLAG] : []),
  ].sort(inFlagOrder);

export const shownFlagsOf = (arrival) => flagsOf(arrival).map(wordFlag);

export const isDecided = ({ status }) => status === 'approved' || status === 'rejected';

export const isByHand = ({ witness }) => witness !== null;

/** A photo that cannot be decoded counts as missing. */
export const hasPhoto = ({ photoAt, photoDamaged }) => photoAt !== null && !photoDamaged;

export const lacksPhoto = (arrival) => !hasPhoto(arrival) && !isByHand(arrival);

export const undecidedStatus = (arrival) =>
  flagsOf({ ...arrival, photoMissing: 0 }).length > 0 ? 'flagged' : 'uploaded';

const recordFlags = (race, arrival, record) => {
  const { liberation, reportWithinMin, finalAt } = race;
  const clockSteps = race.clockSteps.filter((step) => !finalAt || step.finalAt !== finalAt);
  const { receivedAt, firstContactAt } = arrival;
  return [
    ...placeFlags({ fix: record.fix, loft: loftOf(arrival), liberation }),
    ...clockFlags({ record, receivedAt, firstContactAt, reportWithinMin, clockSteps }),
  ];
};

/** The stored columns that follow from the facts. `arrival` comes with those of `withEntryFacts`. */
export const judge = (race, arrival, record = !isByHand(arrival) && JSON.parse(arrival.record)) => {
  const course = courseOf(race, categoryOf(race, arrival));
  const { distanceM, ntpTime } = arrival;
  const flags = [
    ...claimFlags(arrival),
    ...raceFlags({ course, distanceM, ntpTime }),
    ...basketingFlags({ ...arrival, startAt: race.startAt }),
    ...(record ? recordFlags(race, arrival, record) : []),
  ].filter(({ code }) => arrival.rulesVersion >= 2 || !SINCE_VERSION_2.includes(code));
  return {
    // With none, a race that was called off is out of every result, history and suggestion.
    velocityMpm: race.cancelledAt ? null : flightOf(course, arrival).velocityMpm,
    raceFlags: JSON.stringify(flags.sort(inFlagOrder)),
  };
};

export const hasFlagBeyond = (flags, seenFlags) =>
  flags.some(({ code }) => !seenFlags.some((seen) => seen.code === code));

/** The arrival as it stands on changed facts, or null if they change nothing for it. */
export const rejudged = (race, arrival) => {
  const judgement = judge(race, arrival);
  if (judgement.velocityMpm === arrival.velocityMpm && judgement.raceFlags === arrival.raceFlags)
    return null;
  const judged = { ...arrival, ...judgement };
  if (!isDecided(arrival)) return { ...judged, status: undecidedStatus(judged) };
  const lostItsFlight = judged.velocityMpm === null && !race.cancelledAt;
  const needsAnotherLook =
    arrival.status === 'approved' &&
    (lostItsFlight || hasFlagBeyond(flagsOf(judged), flagsOf(arrival)));
  return needsAnotherLook ? { ...judged, needsConfirmation: 1 } : judged;
};

/** One shutter press may clock one bird in several categories, and nothing else. */
export const isOtherUse = (use, arrival) =>
  use.raceId !== arrival.raceId || use.birdId !== arrival.birdId || use.ntpTime !== arrival.ntpTime;
