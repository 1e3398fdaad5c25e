import { ValidationError } from 'yup';

/**
 * Gives { value }, cleaned and without unknown fields, or { fields } with one message for each
 * field that is wrong. Paths are dotted ("categories.0.name"); the whole input's path is "".
 */
export const checkInput = (schema, input) => {
  try {
    return { value: schema.validateSync(input, { abortEarly: false }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map(({ path = '', message }) => [
      path.replace(/\[(\d+)\]/g, '.$1'),
      message,
    ]);
    return { fields: Object.fromEntries(problems) };
  }
};
