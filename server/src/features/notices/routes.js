import { field } from '#rules';
import { signedIn } from '../../http/access.js';
import { optionalCount } from '../../http/paging.js';
import { listNotices } from './service.js';

const cursorQuery = field.shape({ after: optionalCount('cursor') });

export const noticeRoutes = async (app, context) => {
  app.get(
    '/me/decisions',
    { access: signedIn, schema: { querystring: cursorQuery } },
    ({ user, query }) => listNotices(context, user.id, query.after),
  );
};
