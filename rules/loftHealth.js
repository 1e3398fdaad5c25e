import { DAY } from './time.js';

export const RECENT_RACING_MS = 90 * DAY;
export const RECENT_DECISIONS = 10;

const term = (weight, count, of) => ({
  weight,
  count,
  of,
  points: of === 0 ? 0 : (weight * count) / of,
});

export const loftHealth = ({ birds, withPedigree, raced, decided, approved }) => {
  const terms = {
    pedigree: term(40, withPedigree, birds),
    approval: term(30, approved, decided),
    racing: term(30, raced, birds),
  };
  const total = Object.values(terms).reduce((sum, { points }) => sum + points, 0);
  // Thirds and sevenths can add up to a hair under a half that should round up.
  return { score: Math.round(total + 1e-9), terms };
};
