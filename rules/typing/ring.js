const SEPARATORS = /[\s./\\\-\u2010-\u2015\u2212]+/g;

/** Keeps a hyphen at the end, since the next part is still to be typed. */
export const tidyRingAsTyped = (text) =>
  text.toUpperCase().replace(SEPARATORS, '-').replace(/^-/, '');

export const tidyRing = (text) => tidyRingAsTyped(text).replace(/-$/, '');

/** Search ignores case and separators. */
export const ringSearchKey = (text) => text.toUpperCase().replace(SEPARATORS, '');
