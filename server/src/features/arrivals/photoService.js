import { invalid, notFound } from '../../http/errors.js';
import { isFaultOfPhoto } from '../../photos/refusals.js';
import { bumpRevision } from '../races/revision.js';
import { hasPhoto } from './judging.js';
import * as queries from './queries.js';
import { viewArrival } from './service.js';

const noteDamage = (db, { userId, raceId, photoSha256 }) =>
  db.write(async (trx) => {
    const revision = await bumpRevision(trx, raceId);
    await queries.markPhotoDamaged(trx, { userId, raceId, sha256: photoSha256, revision });
  });

/** Decodes an arrival's photo, and marks it if that fails. Intake leaves this to the review. */
export const checkPhoto = async ({ db, photos }, arrival) => {
  if (hasPhoto(arrival) && !(await photos.isReadable(arrival.photoSha256)))
    await noteDamage(db, arrival);
};

const savePhoto = async ({ db, photos }, arrival, chunks) => {
  let isTheSignedOne = false;
  const checkKey = (key) => {
    isTheSignedOne = key === arrival.photoSha256;
    if (!isTheSignedOne) throw invalid('This is not the photo that was signed.', 'photo');
  };
  try {
    await photos.save(chunks, checkKey);
  } catch (error) {
    // No other bytes match the signature, so the card must not go on waiting for them.
    if (isTheSignedOne && isFaultOfPhoto(error) && !arrival.photoDamaged)
      await noteDamage(db, arrival);
    throw error;
  }
};

/** It attaches to all of this user's records that name it, and to nobody else's. */
export const storePhotoReceipt = async (trx, { id, photo }) => {
  await queries.notePhoto(trx, photo);
  const waiting = await queries.racesAwaitingPhoto(trx, photo);
  // In a fixed order, so that two uploads cannot each hold a race that the other needs.
  for (const raceId of new Set(waiting.map((row) => row.raceId).sort())) {
    const revision = await bumpRevision(trx, raceId);
    await queries.attachPhoto(trx, { ...photo, raceId, revision });
  }
  return viewArrival(trx, id);
};

export const receivePhoto = async (context, id, chunks) => {
  const { db, clock } = context;
  const arrival = await queries.findPhotoOf(db, { id });
  await savePhoto(context, arrival, chunks);
  // Attaching reads every record that names the photo, so a repeat must not do it again.
  if (arrival.photoAt !== null) return db.snapshot((trx) => viewArrival(trx, id));
  const photo = { userId: arrival.userId, sha256: arrival.photoSha256, at: clock.now() };
  return db.writeApart(storePhotoReceipt, { id, photo });
};

export const readPhoto = async ({ db, photos }, id, size) => {
  const { photoAt, photoSha256 } = await queries.findPhotoOf(db, { id });
  if (photoAt === null) throw notFound('photo');
  return size === 'small' ? photos.readThumbnail(photoSha256) : photos.read(photoSha256);
};
