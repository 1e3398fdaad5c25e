import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Screen, Stack } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { space } from '../../../theme/theme';
import { RacePicker } from '../../races/components/RacePicker';
import { useChosenRace } from '../../races/useChosenRace';
import { chatRaceChosen, selectChatRace } from '../chatRaceSlice';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { OtherChats } from '../components/OtherChats';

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
  const dispatch = useDispatch();
  const rememberedId = useSelector((state) => selectChatRace(state, club.id));
  const { races, raceId, pickerProps } = useChosenRace(club.id, rememberedId);
  const choose = (id) => dispatch(chatRaceChosen({ clubId: club.id, raceId: id }));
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
        <Stack gap="sm" style={styles.picker}>
          <RacePicker {...pickerProps} onChange={choose} />
          <OtherChats clubId={club.id} races={races.data.items} raceId={raceId} onOpen={choose} />
        </Stack>
      )}
      <MessageList key={raceId} raceId={raceId} cramped={cramped} />
      <Composer raceId={raceId} onSent={() => choose(raceId)} />
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
