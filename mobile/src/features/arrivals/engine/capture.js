// A capture is one press of the shutter: one photo, one stamp, and a record for each entry of the
// bird. It is stored whole under one key, so no crash can leave half of it.
//
//   { version, id, userId, raceId, raceName, birdId, ring, loft, platform, deviceModel,
//     photoSha256, reading, sync, fix, awaitingFix, submitted, key, photoSent, photoRefusal,
//     records: [{ arrivalId, entryId, categoryName, seq, record, signature, sent, refusal }] }
//
// One that cannot be read is { id, userId, unreadable: true, records: [] }.

export const CAPTURE_VERSION = 1;

export const photoNameOf = ({ userId, id }) => `${userId}.${id}.jpg`;

export const isPreview = (capture) => capture.submitted === false;

export const needsSigning = (capture) => capture.key === null;

export const recordsToSend = ({ submitted, key, records }) =>
  submitted && key ? records.filter(({ sent, refusal }) => !sent && !refusal) : [];

export const hasPhotoToSend = ({ photoSent, photoRefusal, records }) =>
  !photoSent && !photoRefusal && records.some(({ sent }) => sent);

export const isDelivered = ({ photoSent, records }) =>
  Boolean(photoSent) && records.every(({ sent }) => sent);

export const withRecords = (capture, change) => ({
  ...capture,
  records: capture.records.map((record) => ({ ...record, ...change(record) })),
});

export const isParked = ({ unreadable, photoRefusal, records }) =>
  Boolean(unreadable || photoRefusal) || records.some(({ refusal }) => refusal);
