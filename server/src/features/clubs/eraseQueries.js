import { sql } from 'kysely';

// Each before those that it refers to. What cascades from a race or an invite is left out.
const TABLES_OF_RACE = ['log', 'arrivals', 'entries'];
const TABLES_OF_CLUB = ['champions', 'championPhotos', 'races', 'invites', 'memberships'];

const racesOf = (db, clubId) => db.selectFrom('races').select('id').where('clubId', '=', clubId);

/** Unlike the usual lock, this also holds back a write that would add a row to the club. */
export const lockWholeClub = async (trx, clubId) => {
  await trx.selectFrom('clubs').select('id').where('id', '=', clubId).forUpdate().execute();
  await racesOf(trx, clubId).forUpdate().execute();
};

export const peopleOf = (db, clubId) =>
  db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('status', 'in', ['active', 'pending']);

export const publishedRacesOf = (db, clubId) =>
  db
    .selectFrom('races')
    .selectAll()
    .select(sql`(select id from arrivals where "raceId" = races.id limit 1)`.as('anArrival'))
    .where('clubId', '=', clubId)
    .where('publishedAt', 'is not', null)
    .execute();

const sentElsewhere = (db, clubId, key) => sql`
  select 1 from arrivals as other
  where other."photoSha256" = ${sql.ref(key)} and other."photoAt" is not null
    and other."raceId" not in ${racesOf(db, clubId)}`;

/** A photo is stored once under its hash, so another club may hold the same one. */
export const photosOnlyOf = async (db, clubId) => {
  const { rows } = await sql`
    select held."photoKey" from (
      select "photoKey" from "championPhotos" where "clubId" = ${clubId}
      union select "photoSha256" from arrivals
      where "raceId" in ${racesOf(db, clubId)} and "photoAt" is not null) as held
    where not exists (${sentElsewhere(db, clubId, 'held.photoKey')})
      and held."photoKey" not in (
        select "photoKey" from "championPhotos" where "clubId" != ${clubId})`.execute(db);
  return rows.map(({ photoKey }) => photoKey);
};

const forgetPhotos = (trx, clubId) =>
  sql`
    delete from photos
    where ("userId", sha256) in (
        select "userId", "photoSha256" from arrivals where "raceId" in ${racesOf(trx, clubId)})
      and not exists (
        ${sentElsewhere(trx, clubId, 'photos.sha256')} and other."userId" = photos."userId")
  `.execute(trx);

export const deleteClubRows = async (trx, clubId) => {
  // The log's guard lets go only of the lines of a club with this mark.
  await trx.updateTable('clubs').set({ erasing: 1 }).where('id', '=', clubId).execute();
  await forgetPhotos(trx, clubId);
  for (const table of TABLES_OF_RACE) {
    await trx.deleteFrom(table).where('raceId', 'in', racesOf(trx, clubId)).execute();
  }
  for (const table of TABLES_OF_CLUB) {
    await trx.deleteFrom(table).where('clubId', '=', clubId).execute();
  }
  await trx.deleteFrom('clubs').where('id', '=', clubId).execute();
};
