import { useState } from 'react';

/** The value, or the one before it while it is missing: counts stay put as another list loads. */
export const useLastKnown = (value) => {
  const [known, setKnown] = useState(value);
  if (value && value !== known) setKnown(value);
  return value ?? known;
};
