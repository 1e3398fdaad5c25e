import { mixed } from 'yup';
import { raceSchema, timesSchema } from '#rules';
import { adminOfClub, adminOfRace, memberOfClub, memberOfRace } from '../../http/access.js';
import { paged } from '../../http/paging.js';
import { noContent } from '../../http/replies.js';
import { closeRace, correctTimes, pauseRace, publishRace, resumeRace } from './controlService.js';
import { getRace, listRaces } from './service.js';
import { createRace, deleteDraft, editRace } from './setupService.js';

const CONTROLS = { publish: publishRace, pause: pauseRace, resume: resumeRace, close: closeRace };

export const raceRoutes = async (app, context) => {
  app.get('/clubs/:clubId/races', { access: memberOfClub, schema: paged }, ({ scope, query }) =>
    listRaces(context, scope, query),
  );
  app.post(
    '/clubs/:clubId/races',
    { access: adminOfClub, schema: { body: raceSchema } },
    ({ scope, body }) => createRace(context, scope, body),
  );
  app.get('/races/:raceId', { access: memberOfRace }, ({ scope }) => getRace(context, scope));
  app.put(
    '/races/:raceId',
    { access: adminOfRace, schema: { body: raceSchema } },
    ({ scope, body }) => editRace(context, scope, body),
  );
  app.delete(
    '/races/:raceId',
    { access: adminOfRace },
    noContent(({ params }) => deleteDraft(context, params.raceId)),
  );
  for (const [path, control] of Object.entries(CONTROLS)) {
    app.post(`/races/:raceId/${path}`, { access: adminOfRace }, ({ scope }) =>
      control(context, scope),
    );
  }
  app.put(
    '/races/:raceId/times',
    { access: adminOfRace, schema: { body: timesSchema.shape({ seen: mixed().nullable() }) } },
    ({ scope, body }) => correctTimes(context, scope, body),
  );
};
