import { LIMITS } from '#rules';
import { invalid } from '../http/errors.js';
import { tooLarge } from './image.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.photoBytes + 1, files: 1, fields: 5, fieldSize: 1024 };

const tooManyBytes = () => tooLarge(`A photo can have ${LIMITS.photoBytes / 2 ** 20} MB at most.`);

const noPhoto = () => invalid('Send the photo as the part "photo" of a multipart form.', 'photo');

const chunksOf = async function* (file) {
  let size = 0;
  try {
    for await (const chunk of file) {
      size += chunk.length;
      if (size > LIMITS.photoBytes) break;
      yield chunk;
    }
  } catch {
    throw invalid('The upload broke off before the end of the photo.', 'photo');
  }
  if (size > LIMITS.photoBytes) throw tooManyBytes();
};

/** The chunks of the request's photo. They throw a refusal as soon as they pass the limit. */
export const photoPart = async (request) => {
  if (request.headers['content-length'] > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) {
    throw tooManyBytes();
  }
  const part = await request.file({ limits: FORM_LIMITS }).catch(() => undefined);
  if (part?.fieldname !== 'photo') throw noPhoto();
  return chunksOf(part.file);
};

export const sendPhoto = (reply, { type, size, body }) =>
  reply
    .type(type)
    .headers({ 'content-length': size, 'cache-control': 'private, no-cache' })
    .send(body);
