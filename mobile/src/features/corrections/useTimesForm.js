import { timesOf, timesSchema } from '@pigeon-race/rules';
import { useEffect, useRef, useState } from 'react';
import { correctRace } from './correctionsSlice';
import { useCorrectionForm } from './useCorrectionForm';

const FOLLOWED = ['liberation', 'startAt', 'endAt', 'pauses', 'nights'];

const OVERTAKEN = 'The times changed while you were here. The new ones are shown: check them.';

/** Saving replaces every time, so a pause made by another admin meanwhile must join the form. */
const useLatestTimes = ({ setValue }, race) => {
  const seen = useRef(race);
  const [overtaken, setOvertaken] = useState(false);
  useEffect(() => {
    const changed = FOLLOWED.filter((name) => race[name] !== seen.current[name]);
    seen.current = race;
    changed.forEach((name) => setValue(name, race[name]));
    if (changed.length > 0) setOvertaken(true);
  }, [race, setValue]);
  return overtaken;
};

/** The liberation point is in the form for the sun's sake, and is not sent. */
export const useTimesForm = (race) => {
  const seen = timesOf(race);
  const form = useCorrectionForm({
    schema: timesSchema,
    defaultValues: { ...seen, liberation: race.liberation },
    requestsOf: (times) => [
      { method: 'put', url: `/races/${race.id}/times`, data: { ...times, seen } },
    ],
    command: correctRace,
  });
  const overtaken = useLatestTimes(form, race);
  return { ...form, news: overtaken && form.unsaved && !form.saving && OVERTAKEN };
};
