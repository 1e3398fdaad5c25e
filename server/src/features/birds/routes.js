import { birdSchema } from '#rules';
import { ownerOfBird, signedIn } from '../../http/access.js';
import { paged, searched } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { creating, editing } from '../edits.js';
import * as birds from './service.js';

export const birdRoutes = async (app, context) => {
  app.get('/birds', { access: signedIn, schema: searched }, ({ user, query }) =>
    birds.listBirds(context, user.id, query),
  );
  app.post(
    '/birds',
    { access: signedIn, schema: { body: creating(birdSchema) } },
    ({ user, body }) => birds.addBird(context, user.id, body),
  );
  app.get('/birds/:birdId', { access: ownerOfBird }, ({ user, params }) =>
    birds.getBird(context, user.id, params.birdId),
  );
  app.put(
    '/birds/:birdId',
    { access: ownerOfBird, schema: { body: editing(birdSchema) } },
    ({ user, params, body }) => birds.editBird(context, user.id, params.birdId, body),
  );
  app.delete(
    '/birds/:birdId',
    { access: ownerOfBird },
    noContent(({ user, params }) => birds.deleteBird(context, user.id, params.birdId)),
  );
  app.get('/birds/:birdId/history', { access: ownerOfBird, schema: paged }, ({ params, query }) =>
    birds.birdHistory(context, params.birdId, query),
  );
  app.get('/me/loft-health', { access: signedIn }, ({ user }) =>
    birds.getLoftHealth(context, user.id),
  );
};
