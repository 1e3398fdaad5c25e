import assert from 'node:assert/strict';
import { filesIn, read, requireFromApp } from './tools.js';

const phoneSource = (folder) =>
  filesIn(folder, /(?<!\.web)\.js$/)
    .map(read)
    .join('\n');

/** The first group of each match, once each. */
export const captures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, found]) => found)),
];

export const servicesSource = phoneSource('src/services');
export const fontFamiliesUsed = captures(phoneSource('src'), /'(Outfit-\w+)'/g);

export const assertWellFormed = (path) =>
  assert.equal(requireFromApp('fast-xml-parser').XMLValidator.validate(read(path)), true, path);
