// A part lies between hyphens. One that is too long for a tile splits where digits meet letters.
const PARTS = /(?<![^-])[^-]{1,7}(?![^-])|\d+|[^\d-]+/g;

const digitsIn = (part) => part.replace(/\D/g, '').length;

const mayBeYear = (part) => /^(19|20)?\d\d$/.test(part);

/** The bird's own number is the last that a ring has, unless the ring ends with its year. */
const numberAmong = (parts) => {
  const last = parts.findLastIndex(digitsIn);
  if (last < 0) return parts.length - 1;
  const longer = parts.slice(0, last).findLastIndex((part) => digitsIn(part) > 2);
  const endsWithYear = parts.findIndex(mayBeYear) === last && longer >= 0;
  return endsWithYear ? longer : last;
};

/** Every stretch of the ring that holds its number, the shortest first. */
const labelsFor = (ring) => {
  const parts = [...ring.matchAll(PARTS)];
  const number = numberAmong(parts.map(([text]) => text));
  const labels = [];
  for (let count = 1; count < parts.length; count += 1) {
    for (let first = Math.max(0, number - count + 1); first <= number; first += 1) {
      const last = parts[first + count - 1];
      if (last) labels.push(ring.slice(parts[first].index, last.index + last[0].length));
    }
  }
  return [...labels, ring];
};

/** For each ring, its number, with as much more as it takes to tell it from the others. */
export const shortRings = (rings) => {
  const choices = new Map(rings.map((ring) => [ring, labelsFor(ring)]));
  for (;;) {
    const uses = new Map();
    choices.forEach(([label]) => uses.set(label, (uses.get(label) ?? 0) + 1));
    const clashing = [...choices.values()].filter((it) => it.length > 1 && uses.get(it[0]) > 1);
    if (clashing.length === 0) return rings.map((ring) => choices.get(ring)[0]);
    clashing.forEach((labels) => labels.shift());
  }
};
