import { useEffect, useState } from 'react';
import { darknessIn, nightsFor, savedNightsCutShort } from './nightHours';

const SPAN = ['liberation', 'startAt', 'endAt'];

const NONE = [];

/** Keeps a form's `nights` in step with its point, start and end. Gives the darkness they span. */
export const useNights = ({ watch, getValues, setValue }, saved = NONE) => {
  const [darkness, setDarkness] = useState(NONE);

  useEffect(() => {
    // Outlives a moment with no night in it, such as between moving the start and moving the end.
    let chosen = null;
    const follow = (name) => {
      if (name && name !== 'nights' && !SPAN.includes(name)) return;
      const values = getValues();
      const dark = darknessIn(values);
      if (!dark) return;
      setDarkness(dark);
      if (SPAN.includes(name)) {
        const nights = [...nightsFor(dark, chosen), ...savedNightsCutShort(values, dark, saved)];
        nights.sort((a, b) => a.from - b.from);
        chosen = dark.length > 0 ? { darkness: dark, nights } : chosen;
        setValue('nights', nights, { shouldDirty: true });
      } else if (dark.length > 0) {
        chosen = { darkness: dark, nights: values.nights };
      }
    };
    follow();
    return watch((_, { name }) => follow(name?.split('.')[0])).unsubscribe;
  }, [watch, getValues, setValue, saved]);

  return darkness;
};
