import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { EmptyState, Screen, Stack } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { space } from '../../../theme/theme';
import { RacePicker } from '../../races/components/RacePicker';
import { useChosenRace } from '../../races/useChosenRace';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';

const useKeyboardShown = () => {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
};

export const ChatTab = ({ club }) => {
  // Above a small phone's keyboard there is room for the messages and the input, and no more.
  const cramped = useKeyboardShown();
  const { races, raceId, pickerProps } = useChosenRace(club.id);
  if (!raceId) {
    return (
      <Screen resource={races}>
        {() => (
          <EmptyState
            icon="chat-outline"
            title="No race to talk about yet"
            message="Each race has its own chat, from the moment it is published."
          />
        )}
      </Screen>
    );
  }
  return (
    <AboveKeyboard>
      {!cramped && (
        <Stack style={styles.picker}>
          <RacePicker {...pickerProps} />
        </Stack>
      )}
      <MessageList key={raceId} raceId={raceId} cramped={cramped} />
      <Composer raceId={raceId} />
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
