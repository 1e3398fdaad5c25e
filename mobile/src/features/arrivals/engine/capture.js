// A capture is one press of the shutter: one photo, one stamp, and once its bird is named, a record
// for each of that bird's entries. It is stored whole under one key, so no crash can leave half.
//
//   { version, id, userId, raceId, raceName, platform, deviceModel, photoSha256,
//     reading, sync, fix, awaitingFix, firstSeq, seqCount,
//     birdId, ring, loft, key, changeTo, before, reported,
//     submitted, photoSent, photoRefusal, acknowledgedAt,
//     records: [{ arrivalId, entryId, categoryName, seq, record, signature, sent, refusal }] }
//
// One that cannot be read is { id, userId, unreadable: true, records: [] }.
import { stampTime } from '@pigeon-race/rules';
import { parseStored } from '../../../utils/stored.js';

export const CAPTURE_VERSION = 2;

const fromFormat1 = (capture) =>
  capture?.records?.length > 0 && {
    ...capture,
    version: CAPTURE_VERSION,
    firstSeq: capture.records[0]?.seq,
    seqCount: capture.records.length,
    changeTo: null,
    before: null,
    reported: null,
    acknowledgedAt: null,
  };

/** What was stored under that id, in today's format, or null if it is not a whole capture. */
export const parseCapture = (text, id) => {
  const capture = parseStored(text, CAPTURE_VERSION) ?? fromFormat1(parseStored(text, 1));
  const isWhole = capture.id === id && capture.reading && Array.isArray(capture.records);
  return isWhole && Number.isInteger(capture.firstSeq) ? capture : null;
};

export const photoNameOf = ({ userId, id }) => `${userId}.${id}.jpg`;

export const timeOf = ({ sync, reading }) => stampTime(sync, reading).ntpTime;

/** It waits for the fancier: to be named, or to be submitted. */
export const isPreview = (capture) => capture.submitted === false;

export const isUnnamed = (capture) => capture.birdId === null;

export const needsSigning = (capture) => capture.key === null && !isUnnamed(capture);

export const isWitnessed = ({ records }) => records.some(({ sent }) => sent);

/** Its bird was changed, and the server has yet to say whether the first one reached it. */
export const isChanging = (capture) => Boolean(capture.changeTo) && !isWitnessed(capture);

export const recordsToSend = (capture) =>
  capture.submitted && capture.key && !isChanging(capture)
    ? capture.records.filter(({ sent, refusal }) => !sent && !refusal)
    : [];

export const hasPhotoToSend = (capture) =>
  !capture.photoSent && !capture.photoRefusal && isWitnessed(capture);

/** A photo that the server cannot open is still the one that was signed, so there is no other. */
export const isPhotoSettled = (arrival) => Boolean(arrival?.photoKey || arrival?.photoDamaged);

/** The server has all of it, so what is on the phone is only a copy. */
export const isDelivered = ({ photoSent, changeTo, records }) =>
  Boolean(photoSent) && !changeTo && records.every(({ sent }) => sent);

export const withRecords = (capture, change) => ({
  ...capture,
  records: capture.records.map((record) => ({ ...record, ...change(record) })),
});

export const isParked = ({ unreadable, photoRefusal, records }) =>
  Boolean(unreadable || photoRefusal) || records.some(({ refusal }) => refusal);
