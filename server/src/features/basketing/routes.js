import { field, sealSchema } from '#rules';
import { adminOfRace } from '../../http/access.js';
import { searched } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { changeFacts } from '../arrivals/changeService.js';
import { describeRace } from '../races/service.js';
import { listBirds, listLofts, readBird } from './listService.js';
import { basketBird, basketLoft, confirmLoft, unbasketBird } from './service.js';

const BIRD = '/races/:raceId/basketing/:birdId';
const LOFT = '/races/:raceId/lofts/:userId';

const birdsQuery = searched.querystring.shape({ userId: field.optionalId('loft') });

export const basketingRoutes = async (app, context) => {
  const access = adminOfRace;
  const save = (changeOf, { scope, params }, input) =>
    changeFacts(context, scope, changeOf(scope, { ...input, ...params }));

  app.get('/races/:raceId/lofts', { access, schema: searched }, ({ scope, query }) =>
    listLofts(context, scope, query),
  );
  app.get(
    '/races/:raceId/basketing',
    { access, schema: { querystring: birdsQuery } },
    ({ scope, query }) => listBirds(context, scope, query),
  );
  app.put(BIRD, { access, schema: { body: sealSchema.nullable() } }, async (request) => {
    await save(basketBird, request, { seal: request.body?.seal ?? null });
    return readBird(context, request.params.raceId, request.params.birdId);
  });
  app.delete(
    BIRD,
    { access },
    noContent((request) => save(unbasketBird, request)),
  );
  app.put(
    `${LOFT}/basketing`,
    { access },
    noContent((request) => save(basketLoft, request)),
  );
  app.post(`${LOFT}/confirmation`, { access }, async (request) => {
    await save(confirmLoft, request);
    return describeRace(context, request.scope);
  });
};
