import { tidyRing } from '../typing/ring.js';
import { choice, ifText, shape, text, verbatim, wholeNumber } from './fields.js';

export const SEXES = ['cock', 'hen', 'unknown'];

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
        (value, { parent: bird }) => !value || value !== bird.ring,
      );
  return shape({
    ring: ring.required('Enter the ring.'),
    colour: text('colour'),
    sex: choice('sex', SEXES),
    birthYear: wholeNumber('year of birth', 1950, 2100, String),
    sireRing: parentRing('sire'),
    damRing: parentRing('dam'),
  });
};

export const birdSchema = birdSchemaWith((ring) => ring.trim().toUpperCase());

export const birdFormSchema = birdSchemaWith(tidyRing);
