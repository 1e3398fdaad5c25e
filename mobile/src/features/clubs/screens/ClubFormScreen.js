import { clubSchema } from '@pigeon-race/rules';
import {
  FormScreen,
  LeaveGuard,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
} from '../../../components';
import { createClub } from '../clubsSlice';
import { enterClub } from '../enterClub';

export const ClubFormScreen = ({ navigation }) => {
  const form = useSchemaForm({
    schema: clubSchema,
    defaultValues: { name: '', region: '' },
    save: createClub,
    onSaved: (club) => enterClub(navigation, club),
  });

  return (
    <FormScreen title="Create a club">
      <Text tone="muted">You will be its admin. Anyone can find it and ask to join.</Text>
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
      <SubmitButton form={form} title="Create club" />
      <LeaveGuard form={form} />
    </FormScreen>
  );
};
