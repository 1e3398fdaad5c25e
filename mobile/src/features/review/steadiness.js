import { SECOND } from '@pigeon-race/rules';
import { useSteadyFor } from '../../utils/useSteadyFor';

// Longer than a slow double tap, and than it takes to stop a thumb that is on its way down.
const STEADY_AFTER_MS = SECOND;

/**
 * Gives each card a `spot`, which changes when the card does, or when any card above it comes, goes
 * or changes. Versions only rise, so their sum is enough.
 */
export const withSpots = (cards) => {
  let versions = 0;
  return cards.map((card, index) => {
    versions += card.version;
    return { id: card.id, card, spot: `${index} ${versions}` };
  });
};

export const useSteady = (spot) => useSteadyFor(STEADY_AFTER_MS, spot);
