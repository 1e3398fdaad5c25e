import { LRUCache } from 'lru-cache';
import { checkInput } from '#rules';
import { Refusal } from './errors.js';

const QUERY_CHARS_HELD = 32 * 1024;

const check = (schema, input) => {
  const { value, fields } = checkInput(schema, input);
  if (!fields) return { value };
  const [message] = Object.values(fields);
  return { error: new Refusal(400, 'invalid', message, '' in fields ? {} : { fields }) };
};

/** Everyone who watches a race polls with the same few queries, so each is checked once. */
const checkingOnce = (schema) => {
  const passed = new LRUCache({
    maxSize: QUERY_CHARS_HELD,
    sizeCalculation: (_, key) => key.length,
  });
  return (query) => {
    const key = JSON.stringify(query);
    if (passed.has(key)) return passed.get(key);
    const result = check(schema, query);
    if (result.value) passed.set(key, { value: Object.freeze(result.value) });
    return result;
  };
};

/** Lets a route's `schema` be one of the yup schemas that the forms use. */
export const yupValidator = ({ schema, httpPart }) =>
  httpPart === 'querystring' ? checkingOnce(schema) : (input) => check(schema, input);

/** Many clients name a content type even when they send nothing. */
export const allowEmptyBody = ({ headers }) => {
  if (!headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0') {
    headers['content-type'] = undefined;
  }
};
