import { field, reasonSchema } from '#rules';
import { adminOfArrival, adminOfRace } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { readQueue, REVIEW_STATES } from './cardService.js';
import { approve, reject, reverse } from './service.js';

const queueQuery = pageQuery.shape({
  state: field.choice('state', REVIEW_STATES).default('waiting'),
});

const version = field.wholeNumber("card's version", 0, 2 ** 31 - 1);

const approvalSchema = field.shape({
  version,
  withoutPhoto: field.choice('answer on the photo', [true, false]).default(false),
});

const DECISIONS = [
  ['approval', approvalSchema, approve],
  ['rejection', reasonSchema.shape({ version }), reject],
  ['reversal', reasonSchema.shape({ version }), reverse],
];

export const reviewRoutes = async (app, context) => {
  app.get(
    '/races/:raceId/review',
    { access: adminOfRace, schema: { querystring: queueQuery } },
    ({ params, query }) => readQueue(context, params.raceId, query),
  );

  for (const [path, schema, decide] of DECISIONS) {
    app.post(
      `/arrivals/:arrivalId/${path}`,
      { access: adminOfArrival, schema: { body: schema } },
      ({ user, scope, params: { arrivalId }, body }) =>
        decide(context, { raceId: scope.raceId, arrivalId, userId: user.id }, body),
    );
  }
};
