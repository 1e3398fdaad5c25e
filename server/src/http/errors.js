import { formatCount, LIMITS } from '#rules';

/** A request that is turned down, with a message that is fit to show. */
export class Refusal extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { name: 'Refusal', status, code, extra });
  }
}

// By name, since one that comes from the intake thread has lost its class.
const isRefusal = ({ name }) => name === 'Refusal';

const atField = (status, code) => (message, field) =>
  new Refusal(status, code, message, field ? { fields: { [field]: message } } : {});

export const invalid = atField(400, 'invalid');
export const conflict = atField(409, 'conflict');
export const signedOut = () => new Refusal(401, 'signed-out', 'Sign in to continue.');
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const notFound = (thing) => new Refusal(404, 'not-found', `That ${thing} was not found.`);

export const found = (value, thing) => {
  if (!value) throw notFound(thing);
  return value;
};

const retryAfter = (retryAfterS, refusal) => Object.assign(refusal, { retryAfterS });

export const tooMany = (message, waitS) => retryAfter(waitS, new Refusal(429, 'too-many', message));

export const unavailable = (
  message = 'The server cannot do this just now. Try again shortly.',
  waitS = 5,
) => retryAfter(waitS, new Refusal(503, 'unavailable', message));

// A full or failing disk, a busy SQLite file, or PostgreSQL being out of reach, full or restarting.
const PASSING_CODE =
  /^(ENOSPC|EDQUOT|EIO|EMFILE|EPIPE|ETIMEDOUT|ECONN\w+|SQLITE_(FULL|BUSY|IOERR)\w*|25P03|(08|40|53|55|57|58)\w{3})$/;
// pg gives these no code.
const PASSING_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

const tooLarge = `The request is too large. JSON can be ${formatCount(LIMITS.jsonBytes / 1024)} KB at most.`;
const UNREADABLE = {
  413: ['too-large', tooLarge],
  415: ['wrong-kind', 'Send JSON, or multipart for a photo.'],
};

const refusalFor = (error) => {
  if (isRefusal(error)) return error;
  const { statusCode: status, code, message, syscall } = error;
  if (status >= 400 && status < 500) {
    return new Refusal(status, ...(UNREADABLE[status] ?? ['invalid', message]));
  }
  const isUnreachable = syscall === 'connect' || syscall === 'getaddrinfo';
  if (isUnreachable || PASSING_CODE.test(code) || PASSING_MESSAGE.test(message))
    return unavailable();
  return new Refusal(500, 'failed', 'Something went wrong on the server. Try again.');
};

export const sendError = (error, request, reply) => {
  const { status, code, message, extra, retryAfterS } = refusalFor(error);
  if (status >= 500 && !isRefusal(error))
    request.log.error({ req: request, err: error }, 'Request failed');
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, ...extra } });
};
