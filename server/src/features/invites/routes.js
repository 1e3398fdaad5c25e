import { field, inviteSchema } from '#rules';
import { adminOfClub, signedIn } from '../../http/access.js';
import * as invites from './service.js';

// The token travels in the body, since proxies log addresses.
const withToken = { body: field.shape({ token: field.text('invite') }) };

export const inviteRoutes = async (app, context) => {
  app.post(
    '/clubs/:clubId/invites',
    { access: adminOfClub, schema: { body: inviteSchema } },
    ({ params, body }) => invites.createInvite(context, params.clubId, body.phone),
  );
  app.post('/invites/preview', { access: signedIn, schema: withToken }, ({ user, body }) =>
    invites.previewInvite(context, user.id, body.token),
  );
  app.post('/invites/acceptance', { access: signedIn, schema: withToken }, ({ user, body }) =>
    invites.acceptInvite(context, user.id, body.token),
  );
};
