import { decodeRecord, LIMITS, receiptFlags, RecordError } from '#rules';
import { conflict, forbidden, invalid, notFound } from '../../http/errors.js';
import { isSignedBy } from '../keys/service.js';
import { findRace } from '../races/queries.js';
import { bumpRevision } from '../races/revision.js';
import {
  findReceiptFacts,
  insertArrival,
  neighboursInSequence,
  usesOfPhoto,
} from './intakeQueries.js';
import { isOtherUse, judge, RULES_VERSION, undecidedStatus } from './judging.js';
import { findPlacedArrival } from './queries.js';
import { arrivalView } from './view.js';

const readRecord = (text) => {
  // Such text has no UTF-8 form, so it could not be kept byte for byte.
  if (!text.isWellFormed()) throw invalid('The record is not well-formed Unicode.', 'record');
  try {
    return decodeRecord(text);
  } catch (error) {
    throw error instanceof RecordError ? invalid(error.message, 'record') : error;
  }
};

const checkEntry = (entry, record) => {
  if (!entry) throw notFound('entry');
  if (entry.userId !== record.userId) throw forbidden('This entry belongs to another fancier.');
  if (entry.raceId !== record.raceId) throw invalid('This entry is in another race.', 'record');
};

/** The arrival as it now stands, or undefined if this id is new. */
const alreadyStored = async (trx, id, text) => {
  const stored = await findPlacedArrival(trx, { id });
  if (!stored) return undefined;
  if (stored.record !== text) throw conflict('Another record with this id came first.');
  return arrivalView(await findRace(trx, stored.raceId), stored, stored.position);
};

// A spread of rows this wide makes Node 20 build new hidden classes each time, which only a full
// collection frees.
const merged = (...parts) => Object.assign({}, ...parts);

const UNTOUCHED = {
  ...{ rulesVersion: RULES_VERSION, photoDamaged: 0, rejectReason: null, reversalReason: null },
  ...{ witness: null, namedRing: null, claimedRing: null },
};

/** Judges and stores an arrival that comes with its entry's facts. Gives nothing if its id is taken. */
export const storeArrival = async (trx, race, facts, record) => {
  if (facts.earlierAttempts >= LIMITS.attemptsPerEntry) {
    throw conflict(
      `This bird has been clocked ${LIMITS.attemptsPerEntry} times in this category, which is the most. Ask an admin.`,
    );
  }
  const { revision } = race;
  const arrival = merged(UNTOUCHED, facts, { revision, receiptNumber: revision });
  Object.assign(arrival, judge(race, arrival, record));
  arrival.status = undecidedStatus(arrival);
  return (await insertArrival(trx, arrival)) && arrival;
};

const flagsAtReceipt = async (trx, record, { birdId }, receipt) =>
  receiptFlags({
    ...receipt,
    record,
    earlierFromKey: await neighboursInSequence(trx, record),
    photoReused: (await usesOfPhoto(trx, record)).some((use) =>
      isOtherUse(use, { ...record, birdId }),
    ),
  });

export const storeRecord = async (
  trx,
  { record, signed, sessionId, receivedAt, trustBrowsers },
) => {
  const id = record.arrivalId;
  const known = await alreadyStored(trx, id, signed.record);
  if (known) return known;

  const origin = { signatureValid: await isSignedBy(trx, record, signed), trustBrowsers };
  await bumpRevision(trx, record.raceId);
  const entry = await findReceiptFacts(trx, { ...record, sessionId });
  checkEntry(entry, record);
  const race = await findRace(trx, record.raceId);
  const flags = await flagsAtReceipt(trx, record, entry, origin);
  const receipt = {
    id,
    receivedAt,
    photoAt: entry.photoHeldAt,
    receiptFlags: JSON.stringify(flags),
  };
  const arrival = await storeArrival(trx, race, merged(entry, record, signed, receipt), record);
  // Another server process may have taken the same send while this one waited for the race.
  return arrival ? arrivalView(race, arrival, null) : alreadyStored(trx, id, signed.record);
};

/** Membership and the race's state play no part: no honest arrival is turned away. */
export const receiveArrival = async (context, { userId, sessionId }, signed) => {
  const { db, clock, trustBrowsers } = context;
  const receivedAt = clock.now();
  const record = readRecord(signed.record);
  if (record.userId !== userId) throw forbidden('This record was made by another fancier.');
  const input = { record, signed, sessionId, receivedAt, trustBrowsers };
  return db.writeApart(storeRecord, input);
};
