import { field, reasonSchema } from '#rules';
import { adminOfArrival, adminOfRace } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { readCard, readQueue, REVIEW_STATES } from './cardService.js';
import { approve, reject, reverse } from './service.js';

const queueQuery = pageQuery.shape({
  state: field.choice('state', REVIEW_STATES).default('waiting'),
  search: field.optionalText('search'),
});

const answer = (label) => field.choice(label, [true, false]).default(false);

const seen = {
  version: field.wholeNumber("card's version", 0, 2 ** 31 - 1),
  wholePhoto: answer('answer on the other categories'),
};

const approvalSchema = field.shape({ ...seen, withoutPhoto: answer('answer on the photo') });

const DECISIONS = [
  ['approval', approvalSchema, approve],
  ['rejection', reasonSchema.shape(seen), reject],
  ['reversal', reasonSchema.shape(seen), reverse],
];

export const reviewRoutes = async (app, context) => {
  app.get(
    '/races/:raceId/review',
    { access: adminOfRace, schema: { querystring: queueQuery } },
    ({ scope, query }) => readQueue(context, scope, query),
  );

  app.get('/arrivals/:arrivalId/review', { access: adminOfArrival }, ({ scope }) =>
    readCard(context, scope, scope.id),
  );

  for (const [path, schema, decide] of DECISIONS) {
    app.post(
      `/arrivals/:arrivalId/${path}`,
      { access: adminOfArrival, schema: { body: schema } },
      ({ scope, params, body }) => decide(context, { ...scope, ...params }, body),
    );
  }
};
