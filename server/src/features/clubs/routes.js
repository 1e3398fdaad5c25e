import { clubSchema } from '#rules';
import { signedIn, visitorOfClub } from '../../http/access.js';
import { paged, searched } from '../../http/paging.js';
import * as clubs from './service.js';

export const clubRoutes = async (app, context) => {
  app.get('/clubs', { access: signedIn, schema: searched }, ({ user, query }) =>
    clubs.searchClubs(context, user.id, query),
  );
  app.post('/clubs', { access: signedIn, schema: { body: clubSchema } }, ({ user, body }) =>
    clubs.createClub(context, user.id, body),
  );
  app.get('/clubs/:clubId', { access: visitorOfClub }, ({ user, params }) =>
    clubs.clubSeenBy(context.db, user.id, params.clubId),
  );
  app.get('/me/clubs', { access: signedIn, schema: paged }, ({ user, query }) =>
    clubs.listMyClubs(context, user.id, query),
  );
};
