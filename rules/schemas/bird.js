import { plainDigits } from '../typing/digits.js';
import { ringSearchKey, tidyRing } from '../typing/ring.js';
import { choice, ifText, shape, text, verbatim, wholeNumber } from './fields.js';

export const SEXES = ['cock', 'hen', 'unknown'];

const differsFrom =
  (field) =>
  (ring, { parent: bird }) =>
    typeof ring !== 'string' ||
    typeof bird[field] !== 'string' ||
    ringSearchKey(ring) !== ringSearchKey(bird[field]);

const birdSchemaWith = (tidy) => {
  const ring = verbatim('ring')
    .transform(ifText((value) => tidy(value) || null))
    .matches(/^[A-Z0-9-]{3,20}$/, 'A ring has 3 to 20 letters, digits and hyphens.');
  const parentRing = (parent) =>
    ring
      .nullable()
      .default(null)
      .test(
        'not-itself',
        `The ${parent}'s ring must differ from the bird's own.`,
        differsFrom('ring'),
      );
  return shape({
    ring: ring.required('Enter the ring.'),
    colour: text('colour'),
    sex: choice('sex', SEXES),
    birthYear: wholeNumber('year of birth', 1950, 2100, String),
    sireRing: parentRing('sire'),
    damRing: parentRing('dam').test(
      'not-sire',
      "The dam's ring must differ from the sire's.",
      differsFrom('sireRing'),
    ),
  });
};

export const birdSchema = birdSchemaWith((ring) => plainDigits(ring).trim().toUpperCase());

export const birdFormSchema = birdSchemaWith(tidyRing);
