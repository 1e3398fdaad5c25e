import { isDeepStrictEqual } from 'node:util';

/** A sentence for each field of `expected` that `stored` does not match. */
export const differences = (stored, expected, source) =>
  Object.entries(expected)
    .filter(([name, value]) => !isDeepStrictEqual(stored[name], value))
    .map(
      ([name, value]) =>
        `${name} is ${JSON.stringify(stored[name])}, but ${source} ${JSON.stringify(value)}`,
    );
