import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { LIMITS, MINUTE } from '#rules';
import { damaged, notAPhoto, tooManyPixels } from './refusals.js';

const JPEG_QUALITY = 80;
const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };
const SIGNATURE_BYTES = 8;

/** Nearly every header ends within this much of its file. */
export const START_BYTES = 64 * 1024;

// A plain JPEG of any size gives a thumbnail from a fraction of it. A PNG is decoded in full rows, and a
// progressive JPEG or an interlaced PNG is held whole.
export const DECODING_LIMITS = { progressivePixels: 13_000_000, pngWidth: 16_000 };
const MOST_LIGHT_PIXELS = 2_000_000;

const DECODER = fileURLToPath(new URL('decodeApart.js', import.meta.url));
export const DAMAGED_EXIT_CODE = 65;

// Each photo is decoded once, so a cache would only hold memory and open files.
sharp.cache(false);

export const imageTypeOf = (start) => {
  const signature = start.toString('hex', 0, SIGNATURE_BYTES);
  return Object.keys(SIGNATURES).find((type) => signature.startsWith(SIGNATURES[type]));
};

/** A fault of the machine says nothing about the photo. */
const blamingPhoto = (refusal) => (error) => {
  throw /memory/i.test(error.message) ? error : refusal();
};

/** The signature keeps every other kind of file from sharp's parsers. */
const metadataOf = async (bytes) => {
  if (!imageTypeOf(bytes)) throw notAPhoto();
  const reading = sharp(bytes, { failOn: 'none', limitInputPixels: false }).metadata();
  return reading.catch(blamingPhoto(notAPhoto));
};

const judgeHeader = ({ format, width, height, isProgressive }) => {
  const pixels = width * height;
  if (pixels > LIMITS.photoPixels) throw tooManyPixels(pixels);
  const isPng = format === 'png';
  return {
    pixels,
    isPlainJpeg: !isPng && !isProgressive,
    isTooLargeToDecode:
      (isProgressive && pixels > DECODING_LIMITS.progressivePixels) ||
      (isPng && width > DECODING_LIMITS.pngWidth),
  };
};

/**
 * Sets to work on a file's first bytes, while the rest may still be on their way. Gives
 * `finish(path)`, which gives { pixels, isPlainJpeg, isTooLargeToDecode }, and reads the file only
 * if `start` was too short.
 */
export const beginHeader = (start) => {
  const early = metadataOf(start).catch(() => null);
  return async (path) => judgeHeader((await early) ?? (await metadataOf(await readFile(path))));
};

const toJpeg = (image, longestSide) =>
  sharp(image, { failOn: 'error', limitInputPixels: LIMITS.photoPixels })
    .rotate()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

/** An upright JPEG with no EXIF data. A decoder's mere warning passes, but a missing end does not. */
export const shrinkHere = (path, longestSide) =>
  // sharp does not tell a bad file from one that it could not read, but readFile does.
  toJpeg(path, longestSide).catch(async () =>
    toJpeg(await readFile(path), longestSide).catch(blamingPhoto(damaged)),
  );

const shrinkApart = async (path, longestSide) => {
  const options = { encoding: 'buffer', maxBuffer: LIMITS.photoBytes, timeout: MINUTE };
  try {
    const args = [DECODER, path, longestSide];
    return (await promisify(execFile)(process.execPath, args, options)).stdout;
  } catch (error) {
    throw error.code === DAMAGED_EXIT_CODE ? damaged() : error;
  }
};

const [light, heavy] = [shrinkHere, shrinkApart].map((decode) => ({
  decode,
  queue: new PQueue({ concurrency: 1 }),
}));

/** One light and one heavy photo at a time: those for review first, and of those the smallest. */
export const shrink = (path, { pixels, isPlainJpeg }, { longestSide, forReview }) => {
  const isLight = pixels <= MOST_LIGHT_PIXELS || (isPlainJpeg && forReview);
  const { queue, decode } = isLight ? light : heavy;
  const priority = (forReview ? LIMITS.photoPixels : 0) - pixels;
  return queue.add(() => decode(path, longestSide), { priority });
};
