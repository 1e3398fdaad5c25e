import { useCallback, useState } from 'react';

/** The ids of the ticked birds. `toggle` never changes, so that only the pressed row is redrawn. */
export const useBirdChoice = (firstIds = []) => {
  const [chosen, setChosen] = useState(() => new Set(firstIds));
  const toggle = useCallback(
    (birdId) =>
      setChosen((before) => {
        const after = new Set(before);
        if (!after.delete(birdId)) after.add(birdId);
        return after;
      }),
    [],
  );
  return { chosen, toggle };
};
