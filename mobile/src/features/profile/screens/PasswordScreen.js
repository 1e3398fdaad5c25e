import { passwordChangeSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import {
  EmptyState,
  FormScreen,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../../components';
import { changePassword } from '../../accounts/accountsSlice';

export const PasswordScreen = ({ navigation }) => {
  const [changed, setChanged] = useState(false);
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: changePassword,
    onSaved: () => setChanged(true),
  });
  return (
    <FormScreen title="Change password">
      {changed ? (
        <EmptyState
          icon="lock-check-outline"
          title="Password changed"
          message="Your other phones and browsers are signed out."
          action={{ title: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <TextField
            form={form}
            name="currentPassword"
            label="Current password"
            icon="lock-outline"
            secret
            autoComplete="current-password"
          />
          <TextField
            form={form}
            name="newPassword"
            label="New password"
            icon="lock-plus-outline"
            hint="At least 8 characters."
            secret
            autoComplete="new-password"
          />
          <SubmitButton form={form} title="Save password" />
        </>
      )}
    </FormScreen>
  );
};
