const allChampions = (db) =>
  db
    .selectFrom('champions')
    .leftJoin('races', 'races.id', 'champions.raceId')
    .selectAll('champions')
    .select('races.name as raceName');

export const championsOf = (db, clubId) =>
  allChampions(db)
    .where('champions.clubId', '=', clubId)
    .orderBy('createdAt', 'desc')
    .orderBy('champions.id');

export const findChampion = (db, championId) =>
  allChampions(db).where('champions.id', '=', championId).executeTakeFirst();

export const insertChampion = (trx, champion) =>
  trx.insertInto('champions').values(champion).execute();

export const updateChampion = (trx, championId, changes) =>
  trx.updateTable('champions').set(changes).where('id', '=', championId).execute();

export const deleteChampion = (trx, championId) =>
  trx.deleteFrom('champions').where('id', '=', championId).execute();

export const insertClubPhoto = (trx, clubId, photoKey) =>
  trx
    .insertInto('championPhotos')
    .values({ clubId, photoKey })
    .onConflict((clash) => clash.doNothing())
    .execute();

export const findClubPhoto = (db, clubId, photoKey) =>
  db
    .selectFrom('championPhotos')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('photoKey', '=', photoKey)
    .executeTakeFirst();
