import { clubSchema } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import {
  FormScreen,
  LeaveGuard,
  SubmitButton,
  Text,
  TextField,
  useRecordForm,
} from '../../../components';
import { saveClub } from '../clubsSlice';
import { AsAdmin } from '../components/AsAdmin';
import { enterClub } from '../enterClub';

const NEW_CLUB = { name: '', region: '' };

const ClubForm = ({ club }) => {
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: clubSchema,
    record: club,
    blank: NEW_CLUB,
    save: (body, clubId) => saveClub({ clubId, club: body }),
    onSaved: (saved) => (club ? navigation.goBack() : enterClub(navigation, saved)),
  });

  return (
    <FormScreen title={club ? 'Rename club' : 'Create a club'}>
      {!club && (
        <Text tone="muted">You will be its admin. Anyone can find it and ask to join.</Text>
      )}
      <TextField
        form={form}
        name="name"
        label="Club name"
        icon="account-group-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="region"
        label="Region"
        icon="map-marker-outline"
        hint="The town or district where it flies."
        autoCapitalize="words"
      />
      <SubmitButton form={form} title={club ? 'Save club' : 'Create club'} />
      <LeaveGuard form={form} />
    </FormScreen>
  );
};

export const ClubFormScreen = ({ route }) =>
  route.params?.clubId ? <AsAdmin clubId={route.params.clubId} Body={ClubForm} /> : <ClubForm />;
