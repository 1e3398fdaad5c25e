import { raceSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  DateTimeField,
  FormScreen,
  PositionField,
  TextField,
  useSchemaForm,
} from '../../../components';
import { NEW_RACE, setupOf } from '../raceSetup';
import { saveRace } from '../racesSlice';
import { CategoryFields } from './CategoryFields';
import { LongFormEnd } from './LongFormEnd';

export const RaceForm = ({ clubId, race }) => {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: raceSchema,
    defaultValues: race ? setupOf(race) : NEW_RACE,
    save: (setup) => saveRace({ clubId, raceId: race?.id, setup }),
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
    <FormScreen title={race ? 'Edit race' : 'New race'}>
      <TextField form={form} name="name" label="Race name" icon="flag-checkered" />
      <PositionField
        form={form}
        name="liberation"
        label="Liberation point"
        pinLabel="Liberation"
        editable={!locked}
        hint={locked ? 'Locked, because birds are entered at their distance from it.' : undefined}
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
      <CategoryFields form={form} enteredIds={enteredIds} />
      <LongFormEnd form={form} title="Save race" />
    </FormScreen>
  );
};
