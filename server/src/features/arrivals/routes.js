import { field } from '#rules';
import { ownerOfArrival, ownerOrAdminOfArrival, signedIn } from '../../http/access.js';
import { pageQuery } from '../../http/paging.js';
import { sendPhoto, withPhotoPart } from '../../photos/upload.js';
import { receiveArrival } from './intakeService.js';
import { keepJudging } from './judgingService.js';
import { readPhoto, receivePhoto } from './photoService.js';
import { listMyArrivals } from './service.js';

// A signature that is merely wrong is flagged, so only its kind and size are checked here.
const signedRecordSchema = field.shape({
  record: field.verbatim('record').required('Give the record.'),
  signature: field
    .verbatim('signature')
    .matches(/^[ -~]{1,256}$/, 'The signature must be r and s in hex.')
    .required('Give the signature.'),
});

const photoQuery = field.shape({ size: field.choice('size', ['small', 'full']).default('full') });

export const arrivalRoutes = async (app, context) => {
  const stopJudging = keepJudging(context);
  app.addHook('onClose', async () => stopJudging());

  app.post(
    '/arrivals',
    { access: signedIn, schema: { body: signedRecordSchema } },
    ({ user, sessionId, body }) => receiveArrival(context, { userId: user.id, sessionId }, body),
  );

  app.put('/arrivals/:arrivalId/photo', { access: ownerOfArrival }, (request) =>
    withPhotoPart(request, (chunks) => receivePhoto(context, request.params.arrivalId, chunks)),
  );

  app.get(
    '/arrivals/:arrivalId/photo',
    { access: ownerOrAdminOfArrival, schema: { querystring: photoQuery } },
    async ({ params, query }, reply) =>
      sendPhoto(reply, await readPhoto(context, params.arrivalId, query.size)),
  );

  app.get(
    '/me/arrivals',
    {
      access: signedIn,
      schema: { querystring: pageQuery.shape({ raceId: field.optionalId('race') }) },
    },
    ({ user, query }) => listMyArrivals(context, user.id, query),
  );
};
