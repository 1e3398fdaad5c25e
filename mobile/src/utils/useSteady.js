import { SECOND } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';

// Longer than a slow double tap, and than it takes to stop a thumb that is on its way down.
const STEADY_AFTER_MS = SECOND;

/** False until `layoutKey` has stayed the same for `ms`. */
export const useSteadyFor = (ms, layoutKey = 'mounted') => {
  const [steadyKey, setSteadyKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSteadyKey(layoutKey), ms);
    return () => {
      clearTimeout(timer);
      setSteadyKey(null);
    };
  }, [ms, layoutKey]);
  return steadyKey === layoutKey;
};

export const useSteady = (layoutKey) => useSteadyFor(STEADY_AFTER_MS, layoutKey);
