import { StyleSheet } from 'react-native';
import { EmptyState, Screen, Stack } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { space } from '../../../theme/theme';
import { RacePicker } from '../../races/components/RacePicker';
import { useChosenRace } from '../../races/useChosenRace';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';

export const ChatTab = ({ club }) => {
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
      <Stack style={styles.picker}>
        <RacePicker {...pickerProps} />
      </Stack>
      <MessageList key={raceId} raceId={raceId} />
      <Composer raceId={raceId} />
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
