import { championSchema } from '#rules';
import { adminOfChampion, adminOfClub, memberOfChampion, memberOfClub } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { sendPhoto, withPhotoPart } from '../../photos/upload.js';
import { creating, editing } from '../edits.js';
import * as champions from './service.js';

export const championRoutes = async (app, context) => {
  app.get(
    '/clubs/:clubId/champions',
    { access: memberOfClub, schema: paged },
    ({ params, query }) => champions.listChampions(context, params.clubId, query),
  );
  app.post('/clubs/:clubId/champion-photos', { access: adminOfClub }, (request) =>
    withPhotoPart(request, (chunks) => champions.savePhoto(context, request.params.clubId, chunks)),
  );
  app.post(
    '/clubs/:clubId/champions',
    { access: adminOfClub, schema: { body: creating(championSchema) } },
    ({ params, body }) => champions.addChampion(context, params.clubId, body),
  );
  app.put(
    '/champions/:championId',
    { access: adminOfChampion, schema: { body: editing(championSchema) } },
    ({ scope, params, body }) =>
      champions.editChampion(context, scope.clubId, params.championId, body),
  );
  app.delete(
    '/champions/:championId',
    { access: adminOfChampion },
    noContent(({ params }) => champions.deleteChampion(context, params.championId)),
  );
  app.get('/champions/:championId/photo', { access: memberOfChampion }, async ({ params }, reply) =>
    sendPhoto(reply, await champions.readPhoto(context, params.championId)),
  );
};
