import { passwordChangeSchema, profileSchema, signInSchema, signUpSchema } from '#rules';
import { anyone, signedIn } from '../../http/access.js';
import { addressOf } from '../../http/rates.js';
import { noContent } from '../../http/replies.js';
import { editing } from '../edits.js';
import { getUser, saveProfile } from './userService.js';
import * as accounts from './service.js';

export const accountRoutes = async (app, context) => {
  app.post('/accounts', { access: anyone, schema: { body: signUpSchema } }, (request) =>
    accounts.signUp(context, request.body, addressOf(request)),
  );
  app.post('/sessions', { access: anyone, schema: { body: signInSchema } }, (request) =>
    accounts.signIn(context, request.body, addressOf(request)),
  );
  app.delete(
    '/sessions/current',
    { access: signedIn },
    noContent((request) => accounts.signOut(context, request.scope, addressOf(request))),
  );
  app.get('/me', { access: signedIn }, ({ user }) => getUser(context, user.id));
  app.put('/me', { access: signedIn, schema: { body: editing(profileSchema) } }, ({ user, body }) =>
    saveProfile(context, user.id, body),
  );
  app.put(
    '/me/password',
    { access: signedIn, schema: { body: passwordChangeSchema } },
    ({ scope, body }) => accounts.changePassword(context, scope, body),
  );
};
