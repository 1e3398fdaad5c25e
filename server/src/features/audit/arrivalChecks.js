import { distanceM, receiptFlags } from '#rules';
import { loftOf } from '../accounts/loft.js';
import {
  flagsOf,
  hasFlagBeyond,
  isOtherUse,
  judgeAgainst,
  undecidedStatus,
} from '../arrivals/judging.js';
import { fixedFacts } from '../arrivals/facts.js';
import { differences } from './compare.js';

const STATUS_AFTER = { approved: 'approved', confirmed: 'approved', rejected: 'rejected' };

/** The status that an arrival's last line in the log gives it, or undefined while it waits. */
export const loggedStatus = (line) => STATUS_AFTER[line?.action];

const hasFlag = (arrival, flag) => flagsOf(arrival).some(({ name }) => name === flag);

const againstRecord = (arrival, record) => {
  const { arrivalId: id, userId, raceId, entryId, keyId, ntpTime, seq, photoSha256 } = record;
  const columns = { id, userId, raceId, entryId, keyId, ntpTime, seq, photoSha256 };
  const entry = { entryUserId: userId, entryRaceId: raceId };
  return differences(arrival, { ...columns, ...entry }, 'the signed record says');
};

/** Two races have no common order of receipt, so a close call between them may go either way. */
const wasPhotoReused = (arrival, photoUses) => {
  const others = photoUses.filter((use) => isOtherUse(use, arrival));
  if (hasFlag(arrival, 'reused photo')) return others.length > 0;
  return others.some((use) =>
    use.raceId === arrival.raceId
      ? use.receiptNumber < arrival.receiptNumber
      : use.receivedAt < arrival.receivedAt,
  );
};

const againstRules = (arrival, record, { facts, course, photoUses, ...receipt }) => {
  const loft = loftOf(arrival);
  const flown = { distanceM: distanceM(facts.liberation, loft), ntpTime: record.ntpTime };
  const judged = judgeAgainst(course, flown);
  const { receivedAt, firstContactAt } = arrival;
  const photoReused = wasPhotoReused(arrival, photoUses);
  const flags = receiptFlags({ ...receipt, record, loft, receivedAt, firstContactAt, photoReused });
  return differences(
    { ...arrival, flags: flagsOf({ ...arrival, photoMissing: 0 }) },
    {
      categoryId: arrival.entryCategoryId,
      distanceM: flown.distanceM,
      velocityMpm: judged.velocityMpm,
      flags: [...JSON.parse(judged.raceFlags), ...flags],
    },
    'the rules give',
  );
};

const decisionIn = (arrival, line) => {
  const status = loggedStatus(line);
  const approved = status === 'approved';
  const hasNews =
    approved &&
    (hasFlagBeyond(flagsOf(arrival), line.facts.flags) ||
      (arrival.photoAt !== null && !line.facts.photoHeld));
  return {
    status: status ?? undecidedStatus(arrival),
    decidedBy: status ? line.userId : null,
    decidedAt: status ? line.at : null,
    rejectReason: status === 'rejected' ? line.reason : null,
    photoMissing: Number(approved && !line.facts.photoHeld),
    // A flag that came and went again leaves it set, so only its absence can be wrong.
    ...(hasNews && { needsConfirmation: 1 }),
  };
};

const againstLog = (arrival, line) => {
  const stored = { ...arrival, ...fixedFacts(arrival), photoHeld: arrival.photoAt !== null };
  const seen = line && {
    ...Object.fromEntries(Object.keys(fixedFacts(arrival)).map((name) => [name, line.facts[name]])),
    ring: line.ring,
    ...(line.facts.photoHeld && { photoHeld: true }),
  };
  return differences(stored, { ...decisionIn(arrival, line), ...seen }, 'the log says');
};

/** `verifies` is whether its signature verifies today; `line` is its last line in the log. */
export const checkArrival = (arrival, record, { verifies, line, ...surroundings }) => {
  const keyCameLate =
    hasFlag(arrival, 'bad signature') && arrival.keyCreatedAt >= arrival.receivedAt;
  const signatureValid = verifies && !keyCameLate;
  return [
    ...(verifies || hasFlag(arrival, 'bad signature') ? [] : ['its signature does not verify']),
    ...againstRecord(arrival, record),
    ...againstRules(arrival, record, { ...surroundings, signatureValid }),
    ...againstLog(arrival, line),
  ];
};
