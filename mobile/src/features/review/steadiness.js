import { SECOND } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';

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

/** False until `spot` has stayed the same for a moment. */
export const useSteady = (spot) => {
  const [steadySpot, setSteadySpot] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSteadySpot(spot), STEADY_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSteadySpot(null);
    };
  }, [spot]);
  return steadySpot === spot;
};
