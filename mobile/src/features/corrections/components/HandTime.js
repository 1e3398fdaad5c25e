import { field, manualArrivalSchema, SECOND } from '@pigeon-race/rules';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { DateTimeField, FormScreen, Text, TextField } from '../../../components';
import { correctArrival } from '../correctionsSlice';
import { useCorrectionForm } from '../useCorrectionForm';
import { birdCard, BirdChooser } from './BirdChooser';
import { Chosen } from './Chosen';
import { CorrectionEnd } from './CorrectionEnd';

// A picker gives whole minutes, and places turn on seconds.
const schema = field.shape({
  ...manualArrivalSchema.omit(['id']).fields,
  seconds: field.wholeNumber('seconds', 0, 59),
});

const TimeForm = ({ title, race, bird, onChange }) => {
  // Made once, so that saving again after a lost reply gives the same arrivals.
  const [arrivals] = useState(() => bird.categories.map(({ entryId }) => [entryId, uuid()]));
  const form = useCorrectionForm({
    schema,
    defaultValues: { ntpTime: null, seconds: '', witness: '' },
    requestsOf: ({ ntpTime, seconds, ...told }) =>
      arrivals.map(([entryId, id]) => ({
        method: 'post',
        url: `/entries/${entryId}/manual-arrival`,
        data: { ...told, id, ntpTime: ntpTime + seconds * SECOND },
      })),
    command: correctArrival,
  });
  return (
    <FormScreen title={title} subtitle={race.name}>
      <Chosen {...birdCard(bird)} onChange={onChange} />
      <Text tone="muted">
        It waits for review in {bird.categories.map(({ name }) => name).join(' and ')}, and is
        marked “entered by hand” for good.
      </Text>
      <DateTimeField form={form} name="ntpTime" label="Home at" />
      <TextField
        form={form}
        name="seconds"
        label="Seconds"
        icon="timer-outline"
        hint="Past that minute, from 0 to 59."
        inputMode="numeric"
      />
      <TextField form={form} name="witness" label="Witness" icon="account-eye-outline" />
      <CorrectionEnd form={form} title="Save time" />
    </FormScreen>
  );
};

export const HandTime = ({ title, race }) => {
  const [bird, setBird] = useState(null);
  return bird ? (
    <TimeForm title={title} race={race} bird={bird} onChange={() => setBird(null)} />
  ) : (
    <BirdChooser title={title} race={race} question="Which bird came home?" onChoose={setBird} />
  );
};
