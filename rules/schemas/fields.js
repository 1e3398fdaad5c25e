import { array, mixed, number, object, string } from 'yup';
import { formatCount } from '../format.js';
import { LIMITS } from '../limits.js';
import { isId } from '../record.js';
import { readCoordinates } from '../typing/coordinates.js';
import { plainDigits } from '../typing/digits.js';

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

// yup's own coercion would turn `true` into a name and `[5]` into a number.
const uncoerced = (schema) => Object.assign(schema, { transforms: [] });

export const ifText = (change) => (value) => (typeof value === 'string' ? change(value) : value);

// yup's own stripUnknown trips over a key such as "constructor".
const knownFields = (value, _, schema) =>
  value !== null && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.keys(schema.fields).map((name) => [name, value[name]]))
    : value;

export const shape = (fields) =>
  object(fields)
    .transform(knownFields)
    .typeError('Send a JSON object.')
    .required('Send a JSON object.');

export const verbatim = (label) => uncoerced(string()).typeError(`The ${label} must be text.`);

export const optionalText = (label, max = LIMITS.nameChars) =>
  verbatim(label)
    .transform(ifText((value) => value.replace(CONTROL_CHARACTERS, '').trim() || null))
    .nullable()
    .default(null)
    .test(
      'length',
      `The ${label} can have ${max} characters at most.`,
      (value) => !value || [...value].length <= max,
    );

export const text = (label, max) => optionalText(label, max).required(`Enter the ${label}.`);

export const choice = (label, choices) =>
  mixed()
    .oneOf(choices, `The ${label} must be one of: ${choices.join(', ')}.`)
    .required(`Choose the ${label}.`);

export const optionalId = (label) =>
  mixed(isId)
    .transform((value) => (value === '' ? null : value))
    .typeError(`Choose the ${label}.`)
    .nullable()
    .default(null);

export const id = (label) => optionalId(label).required(`Choose the ${label}.`);

// Digits may be grouped as the app shows them (100,000) or as is usual in India (1,00,000).
const WHOLE = /^\s*-?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})\s*$/;

const readWhole = (typed) => {
  const value = plainDigits(typed);
  return WHOLE.test(value) ? Number(value.replace(/,/g, '')) : value.trim() || null;
};

export const wholeNumber = (label, min, max, write = formatCount) => {
  const range = `The ${label} must be a whole number from ${write(min)} to ${write(max)}.`;
  return uncoerced(number())
    .transform(ifText(readWhole))
    .typeError(range)
    .integer(range)
    .min(min, range)
    .max(max, range)
    .required(`Enter the ${label}.`);
};

export const time = (label) => {
  const wrong = `The ${label} must be a time from the year 2000 to 2199, in epoch milliseconds.`;
  return uncoerced(number())
    .typeError(wrong)
    .integer(wrong)
    .min(Date.UTC(2000, 0), wrong)
    .max(Date.UTC(2200, 0) - 1, wrong)
    .required(`Choose the ${label}.`);
};

/** Cut to one past the limit before anything looks at the items, so that a huge list fails fast. */
export const list = (label, item, max) =>
  array(item)
    .transform((value) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .typeError(`The ${label} must be a list.`)
    .max(max, `There can be ${formatCount(max)} ${label} at most.`)
    .required(`Give the ${label}.`);

/** A value that is sent as data or typed as text. `read` gives { value } or { problem }. */
export const typedOrSent = (read, problemWith, missing) =>
  mixed()
    .transform(ifText((typed) => read(typed).value ?? (typed.trim() || undefined)))
    .required(missing)
    .test('readable', (value, { createError }) => {
      if (value === undefined || value === null) return true;
      const problem = typeof value === 'string' ? read(value).problem : problemWith(value);
      // A function, so that yup does not expand "${...}" in what the user typed.
      return !problem || createError({ message: () => problem });
    });

const positionProblem = ({ lat, lng }) => {
  if (!Number.isFinite(lat) || Math.abs(lat) > 90) return 'The latitude must be from -90 to 90.';
  if (!Number.isFinite(lng) || Math.abs(lng) > 180)
    return 'The longitude must be from -180 to 180.';
  if (lat === 0 && lng === 0) return '0, 0 is in the open sea. Give the real position.';
  return null;
};

export const position = (label) =>
  typedOrSent(readCoordinates, positionProblem, `Set the ${label}.`);
