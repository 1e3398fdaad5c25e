import { field } from '#rules';
import { signedIn } from '../../http/access.js';
import { optionalCount } from '../../http/paging.js';
import { listDecisions } from './service.js';

const cursorQuery = field.shape({ after: optionalCount('cursor') });

export const decisionRoutes = async (app, context) => {
  app.get(
    '/me/decisions',
    { access: signedIn, schema: { querystring: cursorQuery } },
    ({ user, query }) => listDecisions(context, user.id, query.after),
  );
};
