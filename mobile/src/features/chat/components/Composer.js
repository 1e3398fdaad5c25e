import { checkInput, LIMITS, messageSchema } from '@pigeon-race/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Input, Stack } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { space } from '../../../theme/theme';
import { queueMessage } from '../chatSlice';

const COUNTED_FROM = LIMITS.messageChars - 100;
const draftSchema = messageSchema.pick(['text']);

/** Each race has its own draft, so that what was typed for one is never sent to another. */
export const Composer = ({ raceId, onSent }) => {
  const [drafts, setDrafts] = useState({});
  const draft = drafts[raceId] ?? '';
  const changeDraft = (change) => setDrafts((all) => ({ ...all, [raceId]: change(all[raceId]) }));
  const { run, busy, error } = useCommand(queueMessage);
  const { value, fields } = checkInput(draftSchema, { text: draft });
  const length = [...draft.trim()].length;
  const counter = length >= COUNTED_FROM && `${length} / ${LIMITS.messageChars}`;

  const send = async () => {
    const outcome = await run({ raceId, text: value.text });
    if (outcome.error) return;
    // What was typed during the write is the start of the next message.
    changeDraft((typed) => typed.replace(draft, ''));
    onSent();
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
        onChangeText={(typed) => changeDraft(() => typed)}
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
