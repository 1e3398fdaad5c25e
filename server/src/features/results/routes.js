import { memberOfRace } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { resultsPage } from './service.js';

export const resultRoutes = async (app, context) => {
  app.get(
    '/races/:raceId/categories/:categoryId/results',
    { access: memberOfRace, schema: { querystring: pageQuery } },
    async ({ params, scope, query, headers }, reply) => {
      const { body, etag } = await resultsPage(context, params, scope.revision, query);
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      // A proxy that compresses may have marked the tag as weak.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );
};
