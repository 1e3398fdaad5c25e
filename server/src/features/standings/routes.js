import { field } from '#rules';
import { memberOfClub } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { listStandings } from './service.js';

const LATEST = Number.MAX_SAFE_INTEGER;

const spanQuery = pageQuery.shape({
  from: field.wholeNumber('start of the span', 0, LATEST).default(0),
  to: field.wholeNumber('end of the span', 0, LATEST).default(LATEST),
});

export const standingRoutes = async (app, context) => {
  app.get(
    '/clubs/:clubId/standings',
    { access: memberOfClub, schema: { querystring: spanQuery } },
    ({ params, query }) => listStandings(context, params.clubId, query),
  );
};
