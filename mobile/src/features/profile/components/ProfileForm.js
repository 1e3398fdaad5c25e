import { profileSchema } from '@pigeon-race/rules';
import {
  LeaveGuard,
  PositionField,
  SubmitButton,
  TextField,
  useRecordForm,
} from '../../../components';
import { saveProfile } from '../../accounts/accountsSlice';

export const ProfileForm = ({ user, onSaved }) => {
  const form = useRecordForm({
    schema: profileSchema,
    record: user,
    blank: { displayName: '', loftName: '', loft: '' },
    save: (body) => saveProfile(body),
    onSaved,
  });
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="loftName"
        label="Loft name"
        icon="home-roof"
        autoCapitalize="words"
      />
      <PositionField
        form={form}
        name="loft"
        label="Loft position"
        pinLabel="Your loft"
        reference={{ position: user.loft, name: 'your saved loft' }}
      />
      <SubmitButton form={form} title="Save profile" />
      {onSaved && <LeaveGuard form={form} />}
    </>
  );
};
