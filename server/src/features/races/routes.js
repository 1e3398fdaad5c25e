import { raceSchema } from '#rules';
import { adminOfClub, adminOfRace, memberOfClub, memberOfRace } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { creating } from '../edits.js';
import { describeRace, listRaces } from './service.js';
import { createRace, deleteDraft } from './setupService.js';

export const raceRoutes = async (app, context) => {
  app.get('/clubs/:clubId/races', { access: memberOfClub, schema: paged }, ({ scope, query }) =>
    listRaces(context, scope, query),
  );
  app.post(
    '/clubs/:clubId/races',
    { access: adminOfClub, schema: { body: creating(raceSchema) } },
    ({ scope, body }) => createRace(context, scope, body),
  );
  app.get('/races/:raceId', { access: memberOfRace }, ({ scope }) => describeRace(context, scope));
  app.delete(
    '/races/:raceId',
    { access: adminOfRace },
    noContent(({ params }) => deleteDraft(context, params.raceId)),
  );
};
