import { field, inviteSchema } from '#rules';
import { adminOfClub, anyone, signedIn } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { creating } from '../edits.js';
import * as invites from './service.js';

// The token travels in the body, since proxies log addresses.
const withToken = { body: field.shape({ token: field.text('invite') }) };

export const inviteRoutes = async (app, context) => {
  app.post(
    '/clubs/:clubId/invites',
    { access: adminOfClub, schema: { body: creating(inviteSchema) } },
    ({ scope, body }) => invites.createInvite(context, scope, body),
  );
  app.get('/clubs/:clubId/invites', { access: adminOfClub, schema: paged }, ({ params, query }) =>
    invites.listInvites(context, params.clubId, query),
  );
  app.delete(
    '/clubs/:clubId/invites/:inviteId',
    { access: adminOfClub },
    noContent(({ scope, params }) => invites.cancelInvite(context, scope, params.inviteId)),
  );
  app.post('/invites/check', { access: anyone, schema: withToken }, ({ body }) =>
    invites.checkInvite(context, body.token),
  );
  app.post('/invites/preview', { access: signedIn, schema: withToken }, ({ user, body }) =>
    invites.previewInvite(context, user.id, body.token),
  );
  app.post('/invites/acceptance', { access: signedIn, schema: withToken }, ({ user, body }) =>
    invites.acceptInvite(context, user.id, body.token),
  );
};
