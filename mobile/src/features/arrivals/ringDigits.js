const MOST_CHARACTERS = 7;

const isYear = (part) => /^(19|20)\d\d$/.test(part);

const digitsIn = (part) => part.replace(/\D/g, '').length - (isYear(part) ? 0.5 : 0);

/** The part of a ring that tells one bird from its loft mates: "0117" of TN-24-0117. */
export const ringDigits = (ring) =>
  ring
    .split('-')
    .reduce((best, part) => (digitsIn(part) >= digitsIn(best) ? part : best))
    .slice(-MOST_CHARACTERS);
