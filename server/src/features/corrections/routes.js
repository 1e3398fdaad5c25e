import { mixed } from 'yup';
import { raceSchema, timesSchema } from '#rules';
import { adminOfRace } from '../../http/access.js';
import { closeRace, correctTimes, pauseRace, publishRace, resumeRace } from './controlService.js';
import { editRace } from './editService.js';

const CONTROLS = { publish: publishRace, pause: pauseRace, resume: resumeRace, close: closeRace };

export const correctionRoutes = async (app, context) => {
  app.put(
    '/races/:raceId',
    { access: adminOfRace, schema: { body: raceSchema } },
    ({ scope, body }) => editRace(context, scope, body),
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
