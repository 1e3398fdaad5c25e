import { formatCount, LIMITS } from '#rules';
import { Refusal, unavailable } from '../http/errors.js';

const ofPhoto = (status, code, message) =>
  new Refusal(status, code, message, { fields: { photo: message } });

export const notAPhoto = () => ofPhoto(415, 'wrong-kind', 'The photo must be a JPEG or a PNG.');

export const damaged = () => ofPhoto(415, 'wrong-kind', 'The photo is damaged and cannot be read.');

export const tooManyBytes = () =>
  ofPhoto(413, 'too-large', `A photo can have ${LIMITS.photoBytes / 2 ** 20} MB at most.`);

export const tooManyPixels = (pixels) =>
  ofPhoto(
    413,
    'too-large',
    `The photo has ${formatCount(pixels)} pixels; the limit is ${LIMITS.photoPixels / 1e6} megapixels.`,
  );

export const tooLargeToDecode = ({ progressivePixels, pngWidth }) =>
  ofPhoto(
    413,
    'too-large',
    `Save the photo as a plain JPEG, or smaller. A progressive one can have ${progressivePixels / 1e6} megapixels, and a PNG can be ${formatCount(pngWidth)} pixels wide.`,
  );

export const diskAtReserve = () =>
  unavailable('The server has no room for photos just now. Arrival times are still taken.', 60);

/** Whether the same bytes would always be refused. */
export const isFaultOfPhoto = ({ status }) => status === 413 || status === 415;

/** A 408, which a phone retries: nothing says that the photo itself is at fault. */
export const brokenOff = () =>
  ofPhoto(408, 'broken-off', 'The upload broke off before the end of the photo.');
