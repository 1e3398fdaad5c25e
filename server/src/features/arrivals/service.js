import { invalid, notFound } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { findRace } from '../races/queries.js';
import { bumpRevision } from '../races/revision.js';
import { coursesOf, rejudged } from './judging.js';
import * as queries from './queries.js';
import { arrivalView } from './view.js';

export const listMyArrivals = ({ db }, userId, query) =>
  db.snapshot(async (trx) => {
    const { items, total } = await pageOf(
      queries.arrivalsOfOwner(trx, userId, query.raceId),
      query,
    );
    const ids = items.map(({ id }) => id);
    const arrivals = await queries.findPlacedArrivals(trx, ids);
    const races = new Map();
    for (const { raceId } of arrivals) {
      if (!races.has(raceId)) races.set(raceId, await findRace(trx, raceId));
    }
    const view = (arrival) => arrivalView(races.get(arrival.raceId), arrival, arrival.position);
    return { items: arrivals.map(view), total };
  });

/** It attaches to all of this user's records that name it, and to nobody else's. */
export const receivePhoto = async ({ db, photos, clock }, id, chunks) => {
  const { userId, photoSha256 } = await queries.findPhotoOf(db, { id });
  await photos.save(chunks, (key) => {
    if (key !== photoSha256) throw invalid('This is not the photo that was signed.', 'photo');
  });

  return db.write(async (trx) => {
    const photo = { userId, sha256: photoSha256, at: clock.now() };
    await queries.notePhoto(trx, photo);
    const waiting = await queries.racesAwaitingPhoto(trx, photo);
    // In a fixed order, so that two uploads cannot each hold a race that the other needs.
    for (const raceId of new Set(waiting.map((row) => row.raceId).sort())) {
      const revision = await bumpRevision(trx, raceId);
      await queries.attachPhoto(trx, { ...photo, raceId, revision });
    }
    const arrival = await queries.findPlacedArrival(trx, { id });
    return arrivalView(await findRace(trx, arrival.raceId), arrival, arrival.position);
  });
};

export const readPhoto = async ({ db, photos }, id, size) => {
  const { photoAt, photoSha256 } = await queries.findPhotoOf(db, { id });
  if (photoAt === null) throw notFound('photo');
  return size === 'small' ? photos.readThumbnail(photoSha256) : photos.read(photoSha256);
};

/** Brings velocities, flags and statuses into line with the race as it now stands. */
export const rejudgeArrivals = async (trx, race, revision) => {
  const courses = coursesOf(race);
  const arrivals = await queries.arrivalsToRejudge(trx, race.id);
  const changed = arrivals.flatMap((it) => rejudged(courses.get(it.categoryId), it) ?? []);
  await queries.saveJudgements(trx, changed, revision);
};
