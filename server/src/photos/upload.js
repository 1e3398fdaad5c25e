import { LIMITS } from '#rules';
import { invalid } from '../http/errors.js';
import { brokenOff, isFaultOfPhoto, tooManyBytes } from './refusals.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_LIMITS = { fileSize: LIMITS.photoBytes + 1, files: 1, fields: 5, fieldSize: 1024 };

const unbroken = async function* (file) {
  try {
    yield* file;
  } catch {
    throw brokenOff();
  }
};

const withinLimits = async function* (file, allowance) {
  let size = 0;
  for await (const chunk of unbroken(file)) {
    size += chunk.length;
    if (size > LIMITS.photoBytes) throw tooManyBytes();
    allowance.spend(chunk.length);
    yield chunk;
  }
};

const photoPart = async (request) => {
  if (request.headers['content-length'] > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) {
    throw tooManyBytes();
  }
  const part = await request.file({ limits: FORM_LIMITS }).catch(() => undefined);
  if (part?.fieldname !== 'photo') {
    throw invalid('Send the photo as the part "photo" of a multipart form.', 'photo');
  }
  return part.file;
};

/** Calls `use` with the chunks of the request's photo, which throw a refusal once one is due. */
export const withPhotoPart = async (request, use) => {
  const allowance = request.server.openAllowance(request.user.id, 'photo');
  try {
    return await use(withinLimits(await photoPart(request), allowance));
  } catch (error) {
    // A poor link, or a full disk, must not use up an honest loft's day.
    if (!isFaultOfPhoto(error)) allowance.refund();
    throw error;
  } finally {
    // A phone reads the reply only after it has sent everything, so the rest must not block it.
    request.raw.unpipe().resume();
  }
};

export const sendPhoto = (reply, { type, size, body }) =>
  reply.type(type).header('content-length', size).send(body);
