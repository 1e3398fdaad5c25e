import { championSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  Button,
  ConfirmButton,
  FieldFrame,
  FormScreen,
  LeaveGuard,
  SubmitButton,
  TextField,
  useField,
  useRecordForm,
} from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { RacePicker } from '../../races/components/RacePicker';
import { choosePhoto, deleteChampion, saveChampion } from '../championsSlice';
import { ChampionPhoto, ChosenPhoto } from './ChampionPhoto';

const NEW_CHAMPION = { fancierName: '', achievement: '', raceId: null, photoKey: '' };

export const ChampionForm = ({ clubId, champion }) => {
  const navigation = useNavigation();
  const [photo, setPhoto] = useState(null);
  const picker = useCommand(choosePhoto);
  const form = useRecordForm({
    schema: championSchema,
    record: champion,
    blank: NEW_CHAMPION,
    save: (body, championId) => saveChampion({ clubId, championId, champion: body, photo }),
    onSaved: () => navigation.goBack(),
  });
  const photoKey = useField(form, 'photoKey');
  const race = useField(form, 'raceId');

  // After the render that lifts the question about leaving, since the edits no longer matter.
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  const choose = async () => {
    const { value } = await picker.run();
    if (!value) return;
    setPhoto(value);
    // A chosen photo gets its real key when it is uploaded, on saving.
    photoKey.onChange(uuid());
  };

  return (
    <FormScreen title={champion ? 'Edit champion' : 'Add a champion'}>
      {photo ? <ChosenPhoto photo={photo} /> : champion && <ChampionPhoto champion={champion} />}
      <FieldFrame error={picker.error?.message ?? photoKey.error}>
        <Button
          kind="secondary"
          icon="image-outline"
          title={photoKey.value ? 'Change photo' : 'Choose photo'}
          busy={picker.busy}
          onPress={choose}
        />
      </FieldFrame>
      <TextField
        form={form}
        name="fancierName"
        label="Fancier's name"
        icon="account-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="achievement"
        label="Achievement"
        icon="trophy-outline"
        multiline
      />
      <RacePicker
        optional
        clubId={clubId}
        label="Race (optional)"
        value={race.value}
        onChange={race.onChange}
        error={race.error}
      />
      <SubmitButton form={form} title="Save champion" />
      {champion && (
        <ConfirmButton
          title="Delete champion"
          icon="delete-outline"
          command={deleteChampion}
          argument={champion.id}
          question={{
            title: `Delete ${champion.fancierName}?`,
            message: 'This entry leaves the Champions page.',
            confirmTitle: 'Yes, delete',
          }}
          onDone={() => setDeleted(true)}
        />
      )}
      <LeaveGuard form={{ unsaved: form.unsaved && !deleted }} />
    </FormScreen>
  );
};
