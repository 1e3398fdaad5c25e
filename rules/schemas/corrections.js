import { LIMITS } from '../limits.js';
import { id, optionalText, position, shape, text, time } from './fields.js';
import { reasonSchema } from './race.js';

export const liberationSchema = reasonSchema.shape({ liberation: position('liberation point') });

export const loftSchema = reasonSchema.shape({ loft: position("loft's position") });

export const manualArrivalSchema = reasonSchema.shape({
  id: id('id of the arrival'),
  ntpTime: time('time of arrival'),
  witness: text("witness's name"),
});

export const wrongBirdSchema = shape({ birdId: id('bird') });

export const creditSchema = reasonSchema.shape(wrongBirdSchema.fields);

export const sealSchema = shape({ seal: optionalText('seal', LIMITS.sealChars) });
