import { inviteSchema } from '@pigeon-race/rules';
import { Notice, SubmitButton, TextField, useSchemaForm } from '../../../components';
import { createInvite } from '../inviteCommands';

export const NumberForm = ({ clubId, contactsDenied, onInvited }) => {
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { phone: '' },
    save: ({ phone }) => createInvite({ clubId, phone }),
    onSaved: (invite) => {
      form.reset();
      onInvited(invite);
    },
  });
  return (
    <>
      {contactsDenied && (
        <Notice tone="info" message="The app cannot read your contacts, so type the number." />
      )}
      <TextField
        form={form}
        name="phone"
        label="Phone number"
        icon="phone-outline"
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title="Make invite" />
    </>
  );
};
