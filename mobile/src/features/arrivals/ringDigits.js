const MOST_CHARACTERS = 7;

const isYear = (part) => /^(19|20)\d\d$/.test(part);

/** The part of a ring that tells one bird from its loft mates: "0117" of TN-24-0117. */
export const ringDigits = (ring) => {
  const parts = ring.split('-');
  // Loft mates share a year, so a full one counts for no more than "24". At the end of a ring it
  // is more likely the bird's number, and gives way only to a part that is as long.
  const digitsIn = (part) => {
    if (isYear(part)) return part === parts.at(-1) ? 3.5 : 2;
    return part.replace(/\D/g, '').length;
  };
  return parts
    .reduce((best, part) => (digitsIn(part) >= digitsIn(best) ? part : best))
    .slice(-MOST_CHARACTERS);
};
