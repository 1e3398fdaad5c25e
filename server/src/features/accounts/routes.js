import { passwordChangeSchema, profileSchema, signInSchema, signUpSchema } from '#rules';
import { anyone, signedIn } from '../../http/access.js';
import { noContent } from '../../http/replies.js';
import { editing } from '../edits.js';
import { getUser, saveProfile } from './userService.js';
import * as accounts from './service.js';

export const accountRoutes = async (app, context) => {
  app.post('/accounts', { access: anyone, schema: { body: signUpSchema } }, ({ body }) =>
    accounts.signUp(context, body),
  );
  app.post('/sessions', { access: anyone, schema: { body: signInSchema } }, ({ body }) =>
    accounts.signIn(context, body),
  );
  app.delete(
    '/sessions/current',
    { access: signedIn },
    noContent(({ sessionId }) => accounts.signOut(context, sessionId)),
  );
  app.get('/me', { access: signedIn }, ({ user }) => getUser(context, user.id));
  app.put('/me', { access: signedIn, schema: { body: editing(profileSchema) } }, ({ user, body }) =>
    saveProfile(context, user.id, body),
  );
  app.put(
    '/me/password',
    { access: signedIn, schema: { body: passwordChangeSchema } },
    ({ user, sessionId, body }) => accounts.changePassword(context, user.id, sessionId, body),
  );
};
