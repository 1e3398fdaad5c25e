import { LIMITS } from '#rules';
import { damaged } from './refusals.js';

const JPEG_QUALITY = 80;

const decode = async (path, longestSide) => {
  // Loaded on first use, since it is the largest part of the server and of its start-up time.
  const { default: sharp } = await import('sharp');
  // Each photo is decoded once, so a cache would only hold memory and open files.
  sharp.cache(false);
  return sharp(path, { failOn: 'none', limitInputPixels: LIMITS.photoPixels })
    .rotate()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => Promise.reject(damaged()));
};

let lastTurn = Promise.resolve();

/** An upright JPEG with no EXIF data. One at a time, since a large photo takes much memory. */
export const shrink = (path, longestSide) => {
  const shrinking = lastTurn.then(() => decode(path, longestSide));
  lastTurn = Promise.allSettled([shrinking]);
  return shrinking;
};
