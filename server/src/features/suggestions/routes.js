import { memberOfRace } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { listSuggestions } from './service.js';

export const suggestionRoutes = async (app, context) => {
  app.get(
    '/races/:raceId/suggestions',
    { access: memberOfRace, schema: paged },
    ({ scope, query }) => listSuggestions(context, scope, query),
  );
};
