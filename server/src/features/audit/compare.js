import { isDeepStrictEqual } from 'node:util';

/** A sentence for each field of `expected` that `stored` does not match. */
export const differences = (stored, expected, source) =>
  Object.entries(expected)
    .filter(([name, value]) => !isDeepStrictEqual(stored[name], value))
    .map(
      ([name, value]) =>
        `${name} is ${JSON.stringify(stored[name])}, but ${source} ${JSON.stringify(value)}`,
    );

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
