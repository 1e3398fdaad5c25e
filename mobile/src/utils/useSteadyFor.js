import { useEffect, useState } from 'react';

/** False until `spot` has stayed the same for `ms`. */
export const useSteadyFor = (ms, spot = 'mounted') => {
  const [steadySpot, setSteadySpot] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSteadySpot(spot), ms);
    return () => {
      clearTimeout(timer);
      setSteadySpot(null);
    };
  }, [ms, spot]);
  return steadySpot === spot;
};
