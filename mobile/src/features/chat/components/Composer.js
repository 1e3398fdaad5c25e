import { checkInput, LIMITS, messageSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Input, Stack } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { space } from '../../../theme/theme';
import { queueMessage } from '../chatSlice';

const COUNTED_FROM = LIMITS.messageChars - 100;
const draftSchema = messageSchema.pick(['text']);

export const Composer = ({ raceId }) => {
  const [draft, setDraft] = useState('');
  const { run, busy, error } = useCommand(queueMessage);
  const { value, fields } = checkInput(draftSchema, { text: draft });
  const length = [...draft.trim()].length;
  const counter = length >= COUNTED_FROM && `${length} / ${LIMITS.messageChars}`;

  const send = async () => {
    const outcome = await run({ raceId, text: value.text });
    // What was typed during the write is the start of the next message.
    if (!outcome.error) setDraft((typed) => typed.replace(draft, ''));
  };

  return (
    <Stack style={styles.composer}>
      <Input
        label="Message"
        hideLabel
        placeholder="Message"
        multiline
        inputStyle={styles.input}
        value={draft}
        onChangeText={setDraft}
        hint={counter}
        error={counter && fields ? `${counter}. ${fields.text}` : error?.message}
        trailing={
          <IconButton
            icon="send"
            label="Send"
            tone="accent"
            disabled={busy || !value}
            onPress={send}
          />
        }
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  input: { maxHeight: 120 },
});
