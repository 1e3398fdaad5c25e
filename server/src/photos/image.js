import { readFile } from 'node:fs/promises';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { LIMITS } from '#rules';
import { damaged, notAPhoto, tooManyPixels } from './refusals.js';

const JPEG_QUALITY = 80;
const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };
export const SIGNATURE_BYTES = 8;

/** A progressive JPEG or an interlaced PNG is held whole while it is decoded, at up to 8 bytes a pixel. */
export const MOST_PROGRESSIVE_PIXELS = 13_000_000;

// Each photo is decoded once, so a cache would only hold memory and open files.
sharp.cache(false);

export const imageTypeOf = (start) =>
  Object.keys(SIGNATURES).find((type) => start.toString('hex').startsWith(SIGNATURES[type]));

/** A fault of the machine says nothing about the photo. */
const blamingPhoto = (refusal) => (error) => {
  throw /memory/i.test(error.message) ? error : refusal();
};

const metadataOf = (image) => sharp(image, { failOn: 'none', limitInputPixels: false }).metadata();

/** Gives { pixels, isTooLargeToDecode }. `start` keeps every other kind of file from sharp's parsers. */
export const readHeader = async (path, start) => {
  if (!imageTypeOf(start)) throw notAPhoto();
  // sharp does not tell a bad file from one that it could not open, but readFile does.
  const { width, height, isProgressive } = await metadataOf(path).catch(async () =>
    metadataOf(await readFile(path)).catch(blamingPhoto(notAPhoto)),
  );
  const pixels = width * height;
  if (pixels > LIMITS.photoPixels) throw tooManyPixels(pixels, LIMITS.photoPixels, 'The photo');
  return { pixels, isTooLargeToDecode: isProgressive && pixels > MOST_PROGRESSIVE_PIXELS };
};

/** An upright JPEG with no EXIF data. A decoder's mere warning passes, but a missing end does not. */
export const shrink = async (path, longestSide) =>
  sharp(await readFile(path), { failOn: 'error', limitInputPixels: LIMITS.photoPixels })
    .rotate()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(blamingPhoto(damaged));

const decoding = new PQueue({ concurrency: 1 });

/** One photo is decoded at a time: those for review first, and of those the smallest. */
export const inDecodingTurn = ({ pixels, forReview }, work) =>
  decoding.add(work, { priority: (forReview ? LIMITS.photoPixels : 0) - pixels });
