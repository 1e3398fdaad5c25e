import { distanceM } from '#rules';
import { loftOf } from '../accounts/loft.js';
import { fixedFacts } from '../arrivals/facts.js';
import {
  flagsOf,
  hasFlagBeyond,
  hasPhoto,
  isByHand,
  judge,
  undecidedStatus,
} from '../arrivals/judging.js';
import { differences } from './compare.js';

const STATUS_AFTER = { approved: 'approved', confirmed: 'approved', rejected: 'rejected' };
const UNMOVED = { namedBirdId: null, namedRing: null, claimedBirdId: null, claimedRing: null };

/** The status that an arrival's last decision in the log gives it, or undefined while it waits. */
export const loggedStatus = (line) => STATUS_AFTER[line?.action];

/** Whose time it is: by its signed record or its hand entry, and then by any credit. */
const againstOrigin = (arrival, record, { handEntry, move }) => {
  const { lineId, liberation, distanceM, copyOf, ...moved } = move ?? {};
  const { arrivalId, userId, raceId, entryId, keyId, ntpTime, seq, photoSha256 } = record || {};
  const origin = record
    ? {
        id: copyOf ? arrival.id : arrivalId,
        userId,
        raceId,
        entryId,
        keyId,
        ntpTime,
        seq,
        photoSha256,
        witness: null,
      }
    : {
        userId: handEntry.ownerId,
        entryId: handEntry.facts.entryId,
        ntpTime: handEntry.facts.ntpTime,
        witness: handEntry.facts.witness,
      };
  const unmoved = Object.fromEntries(Object.entries(origin).filter(([name]) => !(name in moved)));
  const entry = { entryUserId: origin.userId, entryRaceId: arrival.raceId };
  return [
    ...differences(
      arrival,
      { ...unmoved, ...entry },
      record ? 'the signed record says' : 'its hand entry says',
    ),
    ...differences(arrival, { ...UNMOVED, ...moved }, 'the log says'),
  ];
};

const againstRules = (arrival, record, { facts, earlierAttempts, receiptFlags }) => {
  const flown = {
    distanceM: distanceM(facts.liberation, loftOf(arrival)),
    categoryId: arrival.entryCategoryId,
  };
  const { velocityMpm, raceFlags } = judge(
    facts,
    { ...arrival, ...flown, earlierAttempts },
    record,
  );
  const flags = flagsOf({ raceFlags, receiptFlags: JSON.stringify(receiptFlags) });
  const stored = { ...arrival, flags: flagsOf({ ...arrival, photoMissing: 0 }) };
  return differences(stored, { ...flown, velocityMpm, flags }, 'the rules give');
};

const decisionIn = (arrival, line) => {
  const status = loggedStatus(line);
  const approved = status === 'approved';
  const seenFlags = line?.facts.flags.map(({ name }) => ({ code: name }));
  const hasNews =
    approved &&
    (hasFlagBeyond(flagsOf(arrival), seenFlags) || (hasPhoto(arrival) && !line.facts.photoHeld));
  return {
    status: status ?? undecidedStatus(arrival),
    decidedBy: status ? line.userId : null,
    decidedAt: status ? line.at : null,
    rejectReason: status === 'rejected' ? line.reason : null,
    photoMissing: Number(approved && !line.facts.photoHeld && !isByHand(arrival)),
    // A flag that came and went again leaves it set, so only its absence can be wrong.
    ...(hasNews && { needsConfirmation: 1 }),
  };
};

/** What a line fixed about the arrival still holds, but for what a later correction explains. */
const againstLine = (arrival, line, { move, loftLine }) => {
  const { signedSha256, receivedAt, firstContactAt, rulesVersion, photoHeld } = line.facts;
  const { lineId, liberation, categoryId, ring, ...flown } =
    move?.lineId > line.id ? move : { ...line, ...line.facts, lineId: line.id };
  const stored = {
    ...arrival,
    ...fixedFacts(arrival),
    distanceM: distanceM(liberation, loftOf(arrival)),
    photoHeld: arrival.photoAt !== null,
  };
  const seen = {
    ...{ signedSha256, receivedAt, firstContactAt, categoryId, ring },
    // The first release's lines have no version.
    rulesVersion: rulesVersion ?? 1,
    ...(!(loftLine?.id > lineId) && { distanceM: flown.distanceM }),
    ...(photoHeld && { photoHeld }),
  };
  return differences(stored, seen, 'the log says');
};

/** `decision`, `handEntry`, `move`, `loftLine` and `pins` are what the log holds on it, if anything. */
export const checkArrival = (arrival, record, surroundings) => {
  const { decision, handEntry, pins } = surroundings;
  if (!record && !handEntry) return ['it has no signed record, and the log has no hand entry'];
  const line = decision ?? handEntry;
  const isWhereLogged = !pins || pins.some((pin) => distanceM(loftOf(arrival), pin) === 0);
  return [
    ...againstOrigin(arrival, record, surroundings),
    ...againstRules(arrival, record, surroundings),
    ...differences(arrival, decisionIn(arrival, decision), 'the log says'),
    ...(line ? againstLine(arrival, line, surroundings) : []),
    ...(isWhereLogged ? [] : ['its loft is not where the log says']),
  ];
};
