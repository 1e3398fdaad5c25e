import { birdFormSchema, ringPrefix, SEXES, tidyRingAsTyped } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  ConfirmButton,
  FormScreen,
  LeaveGuard,
  Notice,
  SelectField,
  SubmitButton,
  TextField,
  useRecordForm,
} from '../../../components';
import { capitalise } from '../../../utils/words';
import { deleteBird, saveBird } from '../birdsSlice';

const NEW_BIRD = { ring: '', colour: '', sex: 'unknown', birthYear: '', sireRing: '', damRing: '' };
const SEX_OPTIONS = SEXES.map((value) => ({ value, label: capitalise(value) }));

const RingField = (props) => (
  <TextField tidy={tidyRingAsTyped} autoCapitalize="characters" autoCorrect={false} {...props} />
);

const nextAfter = ({ ring, birthYear }) => ({ ...NEW_BIRD, ring: ringPrefix(ring), birthYear });

/** Edits `bird`, or adds one. `previous` was added just before it, and `onAnother` starts the next. */
export const BirdForm = ({ bird, previous, onAnother }) => {
  const navigation = useNavigation();
  const [another, setAnother] = useState(false);
  const form = useRecordForm({
    schema: birdFormSchema,
    record: bird,
    blank: previous ? nextAfter(previous) : NEW_BIRD,
    save: (body, birdId) => saveBird({ birdId, bird: body }),
    onSaved: (saved) => (another ? onAnother(saved) : navigation.goBack()),
  });
  const buttonFor = (isAnother) => ({
    busy: form.saving && another === isAnother,
    disabled: form.saving,
    onPress: () => {
      setAnother(isAnother);
      form.submit();
    },
  });

  return (
    <FormScreen title={bird ? 'Edit bird' : 'Add a bird'}>
      <Notice tone="good" message={previous && `Saved ${previous.ring}. Add the next bird.`} />
      <RingField
        form={form}
        name="ring"
        autoFocus={Boolean(previous)}
        label="Ring number"
        icon="ring"
        hint="As on the ring, like TN-24-0117."
      />
      <TextField form={form} name="colour" label="Colour" icon="palette-outline" />
      <SelectField
        form={form}
        name="sex"
        label="Sex"
        icon="gender-male-female"
        options={SEX_OPTIONS}
      />
      <TextField
        form={form}
        name="birthYear"
        label="Year of birth"
        icon="calendar"
        inputMode="numeric"
      />
      <RingField form={form} name="sireRing" label="Sire's ring (optional)" icon="gender-male" />
      <RingField form={form} name="damRing" label="Dam's ring (optional)" icon="gender-female" />
      <SubmitButton form={form} title="Save bird" {...buttonFor(false)} />
      {!bird && (
        <Button kind="secondary" icon="plus" title="Save and add another" {...buttonFor(true)} />
      )}
      {bird && (
        <ConfirmButton
          title="Delete bird"
          icon="delete-outline"
          command={deleteBird}
          argument={bird.id}
          question={{
            title: `Delete ${bird.ring}?`,
            message: 'It leaves your loft. Its past results stay.',
            confirmTitle: 'Yes, delete',
          }}
          onDone={() => navigation.popTo('Main', { screen: 'Loft' })}
        />
      )}
      <LeaveGuard form={form} />
    </FormScreen>
  );
};
