import { LIMITS, MINUTE, timesOf, timesSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import {
  Button,
  DateTimeField,
  FormScreen,
  Notice,
  SectionTitle,
  Text,
  TextField,
  useSchemaForm,
} from '../../../components';
import { formatClockTime } from '../../../utils/times';
import { correctTimes } from '../../races/racesSlice';
import { LongFormEnd } from '../../races/components/LongFormEnd';
import { RemovableCard } from '../../races/components/RemovableCard';

const TIMES = ['startAt', 'endAt', 'pauses'];

const OVERTAKEN = 'The times changed while you were here. The new ones are shown: check them.';
const NEVER_RESUMED =
  "This race ended while paused. Set when flying resumed. If it never did, set the race's end.";

/** A picker shows whole minutes, but a pause is kept to the instant at which it was pressed. */
const TimeField = ({ emptyHint, ...field }) => {
  const time = useWatch({ control: field.form.control, name: field.name });
  const exactHint = time % MINUTE > 0 && `Recorded at ${formatClockTime(time)}.`;
  return <DateTimeField {...field} hint={time ? exactHint : emptyHint} />;
};

/** Saving replaces every time, so a pause made by another admin meanwhile must join the form. */
const useLatestTimes = ({ setValue }, race) => {
  const seen = useRef(race);
  const [overtaken, setOvertaken] = useState(false);
  useEffect(() => {
    const changed = TIMES.filter((name) => race[name] !== seen.current[name]);
    seen.current = race;
    changed.forEach((name) => setValue(name, race[name]));
    if (changed.length > 0) setOvertaken(true);
  }, [race, setValue]);
  return overtaken;
};

export const TimesForm = ({ race }) => {
  const navigation = useNavigation();
  const seen = timesOf(race);
  const form = useSchemaForm({
    schema: timesSchema,
    defaultValues: { ...seen, reason: '' },
    save: (times) => correctTimes({ raceId: race.id, times: { ...times, seen } }),
    onSaved: () => navigation.popTo('Race', { raceId: race.id }),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'pauses' });
  const overtaken = useLatestTimes(form, race);

  return (
    <FormScreen title="Correct times" subtitle={race.name}>
      <Text tone="muted">Results and flags follow the new times. Enrolment does not reopen.</Text>
      <Notice tone="warning" message={race.endedWhilePaused && NEVER_RESUMED} />
      <TimeField form={form} name="startAt" label="Start" />
      <TimeField form={form} name="endAt" label="End" />
      <SectionTitle title="Pauses" />
      {fields.map(({ id }, index) => (
        <RemovableCard key={id} title={`Pause ${index + 1}`} onRemove={() => remove(index)}>
          <TimeField form={form} name={`pauses.${index}.from`} label="Paused at" />
          <TimeField
            form={form}
            name={`pauses.${index}.to`}
            label="Resumed at"
            emptyHint="While this is empty, the race counts as still paused."
          />
        </RemovableCard>
      ))}
      {fields.length < LIMITS.pauses && (
        <Button
          kind="secondary"
          icon="plus"
          title="Add a pause"
          onPress={() => append({ from: null, to: null })}
        />
      )}
      <TextField
        form={form}
        name="reason"
        label="Reason"
        icon="comment-text-outline"
        hint="Every member sees this."
        multiline
      />
      <Notice tone="warning" message={overtaken && form.unsaved && !form.saving && OVERTAKEN} />
      <LongFormEnd form={form} title="Save times" />
    </FormScreen>
  );
};
