import { createHash } from 'node:crypto';
import { flagsOf, hasPhoto } from './judging.js';

/** What only a logged correction may change about an arrival. */
export const fixedFacts = (arrival) => ({
  signedSha256: createHash('sha256').update(arrival.record).update(arrival.signature).digest('hex'),
  categoryId: arrival.categoryId,
  distanceM: arrival.distanceM,
  receivedAt: arrival.receivedAt,
  firstContactAt: arrival.firstContactAt,
  rulesVersion: arrival.rulesVersion,
});

/** What the admin had before them at a decision. */
export const decisionFacts = (arrival) => ({
  ...fixedFacts(arrival),
  flags: flagsOf(arrival).map(({ code }) => ({ name: code })),
  photoHeld: hasPhoto(arrival),
});
