import { plainDigits } from './digits.js';

const SEPARATORS = /[\s./\\\-\u2010-\u2015\u2212]+/g;

/** Keeps a hyphen at the end, since the next part is still to be typed. */
export const tidyRingAsTyped = (text) =>
  plainDigits(text).toUpperCase().replace(SEPARATORS, '-').replace(/^-/, '');

export const tidyRing = (text) => tidyRingAsTyped(text).replace(/-$/, '');

/** A ring is one bird, in a search or anywhere else, whatever its case and separators. */
export const ringSearchKey = (text) => plainDigits(text).toUpperCase().replace(SEPARATORS, '');

/** What a run of rings has in common: all but the number at the end. */
export const ringPrefix = (ring) => (/\d$/.test(ring) ? ring.replace(/\d+$/, '') : '');
