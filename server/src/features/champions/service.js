import { lockRow } from '../../db/index.js';
import { found, invalid } from '../../http/errors.js';
import { pageOf } from '../../http/paging.js';
import { createOnce, versioning } from '../edits.js';
import { findRace } from '../races/queries.js';
import * as champions from './queries.js';

const detailsOf = ({ fancierName, achievement, raceId, photoKey }) => ({
  fancierName,
  achievement,
  raceId,
  photoKey,
});

const { withVersion, refuseIfStale } = versioning('champion', detailsOf);

const checkBelongsToClub = async (trx, clubId, { raceId, photoKey }) => {
  // Any other key could name an arrival's photo, which shows someone's home.
  if (!(await champions.findClubPhoto(trx, clubId, photoKey))) {
    throw invalid('This photo was not uploaded for the club. Choose it again.', 'photoKey');
  }
  if (raceId === null) return;
  const race = await findRace(trx, raceId);
  if (race?.clubId !== clubId || race.publishedAt === null) {
    throw invalid("Choose one of the club's published races.", 'raceId');
  }
};

const championWithId = async (db, id) =>
  withVersion(found(await champions.findChampion(db, id), 'champion'));

export const listChampions = ({ db }, clubId, query) =>
  pageOf(champions.championsOf(db, clubId), query, withVersion);

export const savePhoto = async ({ db, photos }, clubId, chunks) => {
  const photoKey = await photos.saveWithoutMetadata(chunks);
  await db.write((trx) => champions.insertClubPhoto(trx, clubId, photoKey));
  return { photoKey };
};

export const readPhoto = async ({ db, photos }, championId) =>
  photos.read((await championWithId(db, championId)).photoKey);

export const addChampion = ({ db, clock }, clubId, body) =>
  db.write(async (trx) => {
    await lockRow(trx, 'clubs', clubId);
    const championId = await createOnce(
      trx,
      { table: 'champions', owner: { clubId }, body },
      async (id) => {
        await checkBelongsToClub(trx, clubId, body);
        await champions.insertChampion(trx, {
          ...detailsOf(body),
          id,
          clubId,
          createdAt: clock.now(),
        });
      },
    );
    return championWithId(trx, championId);
  });

export const editChampion = ({ db }, clubId, championId, body) =>
  db.write(async (trx) => {
    await lockRow(trx, 'clubs', clubId);
    refuseIfStale(await championWithId(trx, championId), body);
    await checkBelongsToClub(trx, clubId, body);
    await champions.updateChampion(trx, championId, detailsOf(body));
    return championWithId(trx, championId);
  });

export const deleteChampion = ({ db }, championId) =>
  db.write((trx) => champions.deleteChampion(trx, championId));
