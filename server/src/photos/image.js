import sharp from 'sharp';
import { formatCount, LIMITS } from '#rules';
import { Refusal } from '../http/errors.js';

const JPEG_QUALITY = 80;
const SIGNATURES = [
  ['image/jpeg', Buffer.from('ffd8ff', 'hex')],
  ['image/png', Buffer.from('89504e470d0a1a0a', 'hex')],
];
export const SIGNATURE_BYTES = 8;

// Each photo is looked at once or twice, so a cache would only hold memory and open files.
sharp.cache(false);

const notAPhoto = (message) =>
  new Refusal(415, 'wrong-kind', message, { fields: { photo: message } });

export const tooLarge = (message) =>
  new Refusal(413, 'too-large', message, { fields: { photo: message } });

const refuseAsDamaged = () => {
  throw notAPhoto('The photo is damaged and cannot be read.');
};

export const imageTypeOf = (firstBytes) =>
  SIGNATURES.find(([, start]) => start.equals(firstBytes.subarray(0, start.length)))?.[0];

/** Reads only the header, and lets no decoder see a file of another kind. */
export const checkImage = async (path, firstBytes) => {
  if (!imageTypeOf(firstBytes)) throw notAPhoto('The photo must be a JPEG or a PNG.');
  const header = sharp(path, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge(
      `The photo has ${formatCount(width * height)} pixels; the limit is ` +
        `${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
};

let lastDecode = Promise.resolve();

/** An upright JPEG with no EXIF data. One at a time, since a large photo takes much memory. */
export const shrink = (path, longestSide) => {
  const decode = lastDecode.then(() =>
    sharp(path, { failOn: 'none', limitInputPixels: LIMITS.photoPixels })
      .rotate()
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
  lastDecode = Promise.allSettled([decode]);
  return decode.catch(refuseAsDamaged);
};
