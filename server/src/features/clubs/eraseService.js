import { lockRow } from '../../db/index.js';
import { conflict, found } from '../../http/errors.js';
import { sendNotices } from '../notices/service.js';
import * as erasure from './eraseQueries.js';
import { changeClubAsAdmin } from './lock.js';

const erase = async (trx, { id, name }, people, at) => {
  const notice = { kind: 'join', title: 'Club deleted', body: `${name} has been deleted.`, at };
  await sendNotices(trx, people, notice);
  const photoKeys = await erasure.photosOnlyOf(trx, id);
  await erasure.deleteClubRows(trx, id);
  return { name, photoKeys };
};

/** Deletes any club with all its rows. Gives its `name`, and the `photoKeys` now of no use. */
export const eraseClub = ({ db, clock }, clubId) =>
  db.write(async (trx) => {
    const club = found(await lockRow(trx, 'clubs', clubId), 'club');
    await erasure.lockWholeClub(trx, clubId);
    return erase(trx, club, erasure.peopleOf(trx, clubId), clock.now());
  });

const wasFlown = ({ anArrival, cancelledAt, startAt }, now) =>
  anArrival !== null || (!cancelledAt && startAt <= now);

/** For an admin who is alone in a club that has not raced, so that nobody loses a result. */
export const deleteOwnClub = async ({ db, clock, photos }, caller) => {
  const { photoKeys } = await changeClubAsAdmin(db, caller, async (trx, club) => {
    await erasure.lockWholeClub(trx, club.id);
    const now = clock.now();
    const others = erasure.peopleOf(trx, club.id).where('userId', '!=', caller.userId);
    if (await others.where('status', '=', 'active').limit(1).executeTakeFirst()) {
      throw conflict('A club with other members cannot be deleted.');
    }
    if ((await erasure.publishedRacesOf(trx, club.id)).some((race) => wasFlown(race, now))) {
      throw conflict('This club has raced, so it is kept with its results.');
    }
    return erase(trx, club, others, now);
  });
  for (const key of photoKeys) await photos.remove(key);
};
