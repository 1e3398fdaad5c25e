import { field } from '#rules';
import { adminOfRace } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { readLog } from './service.js';

const logQuery = pageQuery.shape({ arrivalId: field.optionalId('arrival') });

export const raceLogRoutes = async (app, context) => {
  app.get(
    '/races/:raceId/log',
    { access: adminOfRace, schema: { querystring: logQuery } },
    ({ params, query }) => readLog(context, params.raceId, query),
  );
};
