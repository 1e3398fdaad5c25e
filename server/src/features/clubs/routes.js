import { clubSchema, field } from '#rules';
import { adminOfClub, signedIn, visitorOfClub } from '../../http/access.js';
import { pageQuery, searched } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { creating, editing } from '../edits.js';
import { deleteOwnClub } from './eraseService.js';
import * as clubs from './service.js';

const myClubsQuery = pageQuery.shape({
  state: field.choice('state', ['current', 'all']).default('current'),
});

export const clubRoutes = async (app, context) => {
  app.get('/clubs', { access: signedIn, schema: searched }, ({ user, query }) =>
    clubs.searchClubs(context, user.id, query),
  );
  app.post(
    '/clubs',
    { access: signedIn, schema: { body: creating(clubSchema) } },
    ({ user, body }) => clubs.createClub(context, user.id, body),
  );
  app.get('/clubs/:clubId', { access: visitorOfClub }, ({ user, params }) =>
    clubs.clubSeenBy(context.db, user.id, params.clubId),
  );
  app.put(
    '/clubs/:clubId',
    { access: adminOfClub, schema: { body: editing(clubSchema) } },
    ({ scope, body }) => clubs.editClub(context, scope, body),
  );
  app.delete(
    '/clubs/:clubId',
    { access: adminOfClub },
    noContent(({ scope }) => deleteOwnClub(context, scope)),
  );
  app.get(
    '/me/clubs',
    { access: signedIn, schema: { querystring: myClubsQuery } },
    ({ user, query }) => clubs.listMyClubs(context, user.id, query),
  );
};
