import { courseOf, decodeRecord, receiptFlags, RecordError } from '#rules';
import { conflict, forbidden, invalid, notFound } from '../../http/errors.js';
import { loftOf } from '../accounts/loft.js';
import { isSignedBy } from '../keys/service.js';
import { findRace } from '../races/queries.js';
import { bumpRevision } from '../races/revision.js';
import {
  findReceiptFacts,
  insertArrival,
  neighboursInSequence,
  usesOfPhoto,
} from './intakeQueries.js';
import { categoryOf, isOtherUse, judgeAgainst, undecidedStatus } from './judging.js';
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

const judgeNew = async (trx, record, race, entry, receipt) => {
  const photoUses = await usesOfPhoto(trx, record);
  const flags = receiptFlags({
    ...receipt,
    record,
    loft: loftOf(entry),
    firstContactAt: entry.firstContactAt,
    earlierAttempts: entry.earlierAttempts,
    earlierFromKey: await neighboursInSequence(trx, record),
    photoReused: photoUses.some((use) => isOtherUse(use, { ...record, birdId: entry.birdId })),
  });
  const course = courseOf(race, categoryOf(race, entry));
  const judged = {
    receiptFlags: JSON.stringify(flags),
    ...judgeAgainst(course, { distanceM: entry.distanceM, ntpTime: record.ntpTime }),
  };
  return { ...judged, status: undecidedStatus(judged) };
};

/** Membership and the race's state play no part: no honest arrival is turned away. */
export const receiveArrival = async (context, { userId, sessionId }, signed) => {
  const { db, clock, trustBrowsers } = context;
  const receivedAt = clock.now();
  const record = readRecord(signed.record);
  if (record.userId !== userId) throw forbidden('This record was made by another fancier.');
  const signatureValid = await isSignedBy(db, record, signed);
  const id = record.arrivalId;

  return db.write(async (trx) => {
    const known = await alreadyStored(trx, id, signed.record);
    if (known) return known;

    const revision = await bumpRevision(trx, record.raceId);
    const entry = await findReceiptFacts(trx, { ...record, sessionId });
    checkEntry(entry, record);
    const race = await findRace(trx, record.raceId);
    const receipt = { receivedAt, signatureValid, trustBrowsers };
    const arrival = {
      ...entry,
      ...record,
      ...signed,
      ...(await judgeNew(trx, record, race, entry, receipt)),
      id,
      receivedAt,
      revision,
      receiptNumber: revision,
      photoAt: entry.photoHeldAt,
      rejectReason: null,
    };
    // Another server process may have taken the same send while this one waited for the race.
    if (!(await insertArrival(trx, arrival))) return alreadyStored(trx, id, signed.record);
    return arrivalView(race, arrival, null);
  });
};
