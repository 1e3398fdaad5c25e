import { sql } from 'kysely';
import { formatCount } from '#rules';
import { eraseClub } from '../features/clubs/eraseService.js';
import { inBatches } from '../features/inBatches.js';
import { found } from '../http/errors.js';
import { onStoredData } from './operator.js';

const clubsByPhotos = (db) =>
  db
    .selectFrom('clubs')
    .innerJoin('users', 'users.id', 'clubs.createdBy')
    .select([
      'clubs.id',
      'clubs.name',
      sql`coalesce(users.phone, users.email)`.as('founder'),
      sql`(select count(*) from memberships
        where "clubId" = clubs.id and status = 'active')`.as('members'),
      sql`(select count(*) from "championPhotos" where "clubId" = clubs.id) +
        (select count(distinct "photoSha256") from arrivals join races on races.id = "raceId"
          where "clubId" = clubs.id and "photoAt" is not null)`.as('photos'),
    ])
    .orderBy('photos', 'desc');

// A stranger chose the name and the login, and a terminal obeys control characters.
const describe = ({ id, name, founder, members, photos }) =>
  `${id}  ${name}, founded by ${founder}. Members: ${formatCount(members)}. Photos: ${formatCount(photos)}.`.replace(
    /\p{Cc}/gu,
    '?',
  );

export const removeClub = onStoredData(async (context, typedId, { yes }) => {
  const clubs = clubsByPhotos(context.db);
  if (!typedId) {
    (await clubs.execute()).forEach((club) => console.log(describe(club)));
    return console.log('To remove one: pigeon-race remove-club CLUB_ID --yes');
  }
  const id = typedId.toLowerCase();
  console.log(describe(found(await clubs.where('clubs.id', '=', id).executeTakeFirst(), 'club')));
  if (!yes) throw new Error('Add --yes to delete this club, its races and its photos for good.');
  const { photoKeys } = await eraseClub(context, id);
  await inBatches(photoKeys, context.photos.remove);
  console.log(`Removed. Photos deleted: ${formatCount(photoKeys.length)}.`);
});
