import { enrolmentSchema } from '#rules';
import { memberOfRace, ownerOfEntry, signedIn } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { enrol, listEntries, listMyRaces, withdraw } from './service.js';

export const entryRoutes = async (app, context) => {
  app.get('/races/:raceId/entries', { access: memberOfRace, schema: paged }, ({ scope, query }) =>
    listEntries(context, scope, query),
  );
  app.post(
    '/races/:raceId/entries',
    { access: memberOfRace, schema: { body: enrolmentSchema } },
    ({ scope, body }) => enrol(context, scope, body),
  );
  app.delete(
    '/entries/:entryId',
    { access: ownerOfEntry },
    noContent(({ scope, params }) => withdraw(context, scope.raceId, params.entryId)),
  );
  app.get('/me/races', { access: signedIn, schema: paged }, ({ user, query }) =>
    listMyRaces(context, user.id, query),
  );
};
