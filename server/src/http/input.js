import { checkInput } from '#rules';
import { Refusal } from './errors.js';

/** Lets a route's `schema` be one of the yup schemas that the forms use. */
export const yupValidator =
  ({ schema }) =>
  (input) => {
    const { value, fields } = checkInput(schema, input);
    if (!fields) return { value };
    const [message] = Object.values(fields);
    return { error: new Refusal(400, 'invalid', message, '' in fields ? {} : { fields }) };
  };

/** Many clients name a content type even when they send nothing. */
export const allowEmptyBody = ({ headers }) => {
  if (!headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0') {
    headers['content-type'] = undefined;
  }
};
