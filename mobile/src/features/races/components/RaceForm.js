import { raceSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  DateTimeField,
  FormScreen,
  PositionField,
  TextField,
  useRecordForm,
} from '../../../components';
import { useResource } from '../../../store/useResource';
import { me } from '../../accounts/accountsSlice';
import { setupOf } from '../raceSetup';
import { saveRace } from '../racesSlice';
import { CategoryFields } from './CategoryFields';
import { NightFields } from './NightFields';
import { SaveRaceButton } from './SaveRaceButton';

const LOCKED =
  'Birds are entered at their distance from it. To change it, use "Move the liberation point" on the race.';

export const RaceForm = ({ title, clubId, race, blank }) => {
  const navigation = useNavigation();
  const { data: user } = useResource(me);
  const form = useRecordForm({
    schema: raceSchema,
    record: race,
    blank,
    valuesOf: setupOf,
    save: (setup, raceId) => saveRace({ clubId, raceId, setup }),
    onSaved: ({ id }) => navigation.popTo('Race', { raceId: id }),
  });
  const enteredIds = (race?.categories ?? [])
    .filter(({ entryCount }) => entryCount > 0)
    .map(({ id }) => id);
  const locked = enteredIds.length > 0;

  // A point that was moved just before the first entry came could never be saved, or typed back.
  const { setValue } = form;
  const lockedPoint = locked && race.liberation;
  useEffect(() => {
    if (lockedPoint) setValue('liberation', lockedPoint);
  }, [lockedPoint, setValue]);

  return (
    <FormScreen title={title}>
      <TextField form={form} name="name" label="Race name" icon="flag-checkered" />
      <PositionField
        form={form}
        name="liberation"
        label="Liberation point"
        pinLabel="Liberation"
        reference={{ position: user?.loft, name: 'your loft' }}
        editable={!locked}
        hint={locked ? LOCKED : undefined}
      />
      <DateTimeField
        form={form}
        name="startAt"
        label="Start"
        hint="When the birds are let go. Enrolment closes then."
      />
      <DateTimeField
        form={form}
        name="endAt"
        label="End"
        hint="Birds clocked after this are flagged."
      />
      <NightFields form={form} saved={race?.nights} />
      <TextField
        form={form}
        name="reportWithinMin"
        label="Report within (minutes)"
        icon="timer-sand"
        hint="A phone that had a signal, and sent its bird later than this, is flagged."
        inputMode="numeric"
      />
      <CategoryFields form={form} enteredIds={enteredIds} />
      <SaveRaceButton form={form} saved={race?.categories} />
    </FormScreen>
  );
};
