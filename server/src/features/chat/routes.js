import { messageSchema } from '#rules';
import { memberOfClub, memberOfRace } from '../../http/access.js';
import { optionalCount, paged, pageQuery } from '../../http/paging.js';
import { listChats, listMessages, sendMessage } from './service.js';

const windowQuery = pageQuery.pick(['limit']).shape({
  after: optionalCount('message number'),
  before: optionalCount('message number'),
});

export const chatRoutes = async (app, context) => {
  app.get('/clubs/:clubId/chats', { access: memberOfClub, schema: paged }, ({ params, query }) =>
    listChats(context, params.clubId, query),
  );
  app.get(
    '/races/:raceId/messages',
    { access: memberOfRace, schema: { querystring: windowQuery } },
    ({ scope, query }) => listMessages(context, scope, query),
  );
  app.post(
    '/races/:raceId/messages',
    { access: memberOfRace, schema: { body: messageSchema } },
    ({ scope, body }) => sendMessage(context, scope, body),
  );
};
