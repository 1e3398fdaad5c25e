import { sealSchema } from '@pigeon-race/rules';
import { useEffect } from 'react';
import {
  Button,
  IconButton,
  LeaveGuard,
  Notice,
  TextField,
  useSchemaForm,
} from '../../../components';
import { basketBird } from '../basketingSlice';
import { MARKER_KEYBOARD } from '../keyboard';

/**
 * The typed seal lives only here, and goes with this form. Saving also baskets the bird, in case
 * its tick did not get through.
 */
export const SealForm = ({ raceId, bird, onTyping, onDone }) => {
  const { userId, birdId, ring, sealed } = bird;
  const form = useSchemaForm({
    schema: sealSchema,
    defaultValues: { seal: '' },
    save: ({ seal }) => basketBird({ raceId, userId, birdId, seal }),
    onSaved: onDone,
  });
  const { unsaved, saving } = form;
  useEffect(() => {
    onTyping(unsaved);
    return () => onTyping(false);
  }, [onTyping, unsaved]);
  const submit = () => saving || form.submit();

  return (
    <>
      <TextField
        {...MARKER_KEYBOARD}
        autoFocus
        form={form}
        name="seal"
        label={`Seal of ${ring}`}
        placeholder={sealed ? 'Empty keeps it' : 'If it has one'}
        icon="lock-outline"
        // The next ring's digits must not join a seal that may have to be sent again.
        {...(saving && { onChangeText: () => {} })}
        onSubmitEditing={submit}
        trailing={
          <>
            <Button
              kind="plain"
              title="Save"
              label="Save the seal"
              busy={saving}
              onPress={submit}
            />
            <IconButton icon="close" tone="muted" label="Cancel the seal" onPress={onDone} />
          </>
        }
      />
      <Notice message={form.problem && `The seal is not saved. ${form.problem}`} />
      <LeaveGuard form={form} />
    </>
  );
};
