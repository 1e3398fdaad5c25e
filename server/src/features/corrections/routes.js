import { mixed } from 'yup';
import {
  creditSchema,
  field,
  liberationSchema,
  loftSchema,
  manualArrivalSchema,
  raceSchema,
  reasonSchema,
  timesSchema,
  wrongBirdSchema,
} from '#rules';
import { adminOfArrival, adminOfEntry, adminOfRace, ownerOfArrival } from '../../http/access.js';
import { invalid } from '../../http/errors.js';
import { changeFacts } from '../arrivals/changeService.js';
import { viewArrival } from '../arrivals/service.js';
import { editing } from '../edits.js';
import { describeRace } from '../races/service.js';
import { readCard } from '../review/cardService.js';
import * as controls from './controlService.js';
import { credit } from './creditService.js';
import { editRace } from './editService.js';
import { enterByHand } from './handEntryService.js';
import { correctLoft, moveLiberation } from './placeService.js';
import { preview } from './previewService.js';
import { reportWrongBird } from './wrongBirdService.js';

const previewQuery = field.shape({
  preview: field.choice('preview', ['true', 'false']).default('false'),
});
const reopeningSchema = reasonSchema.shape({ undo: field.optionalText('thing to undo') });
const seenCreditSchema = creditSchema.shape({ seenBirdId: field.optionalId('bird') });
const seenTimesSchema = timesSchema.shape({ seen: mixed().nullable() });

const theArrival = ({ db }, scope, { arrivalId, id }) => viewArrival(db, arrivalId ?? id);
const theCard = (context, scope) => readCard(context, scope, scope.id);

// Each is [route, change, its body's schema]. Unless it says otherwise, it is for an admin of the
// race and gives the race.
const CONTROLS = [
  ['PUT /races/:raceId', editRace, editing(raceSchema)],
  ['POST /races/:raceId/publish', controls.publishRace],
  ['POST /races/:raceId/pause', controls.pauseRace],
  ['POST /races/:raceId/resume', controls.resumeRace],
  ['POST /races/:raceId/close', controls.closeRace],
  ['POST /races/:raceId/entries-closure', controls.closeEntries],
  ['DELETE /races/:raceId/entries-closure', controls.reopenEntries],
  ['POST /races/:raceId/cancellation', controls.cancelRace, reasonSchema],
  ['POST /races/:raceId/final', controls.makeFinal],
  ['POST /races/:raceId/reopening', controls.reopenRace, reopeningSchema],
  [
    'POST /arrivals/:arrivalId/wrong-bird',
    reportWrongBird,
    wrongBirdSchema,
    ownerOfArrival,
    theArrival,
  ],
];

// These also take ?preview=true.
const CORRECTIONS = [
  ['PUT /races/:raceId/times', controls.correctTimes, seenTimesSchema],
  ['PUT /races/:raceId/liberation', moveLiberation, liberationSchema],
  ['PUT /races/:raceId/lofts/:userId', correctLoft, loftSchema],
  [
    'POST /entries/:entryId/manual-arrival',
    enterByHand,
    manualArrivalSchema,
    adminOfEntry,
    theArrival,
  ],
  ['POST /arrivals/:arrivalId/credit', credit, seenCreditSchema, adminOfArrival, theCard],
];

export const correctionRoutes = async (app, context) => {
  const add =
    (querystring) =>
    ([route, changeOf, body, access = adminOfRace, answer = describeRace]) => {
      const [method, url] = route.split(' ');
      const handler = async (request) => {
        const { scope, params, query } = request;
        const input = { ...(body && request.body), ...params };
        const change = changeOf(scope, input, context.clock);
        if (query.preview === 'true') {
          if (querystring) return preview(context, scope, change);
          throw invalid('This cannot be previewed.');
        }
        await changeFacts(context, scope, change);
        return answer(context, scope, input);
      };
      app.route({
        method,
        url,
        access,
        handler,
        schema: { ...(body && { body }), ...(querystring && { querystring }) },
      });
    };
  CONTROLS.forEach(add());
  CORRECTIONS.forEach(add(previewQuery));
};
