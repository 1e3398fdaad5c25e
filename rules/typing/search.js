const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Search ignores case, accents and spacing, the same way on both databases. */
export const nameSearchKey = (name) =>
  name.normalize('NFKD').replace(LATIN_ACCENTS, '').toLowerCase().replace(/\s+/g, ' ');
