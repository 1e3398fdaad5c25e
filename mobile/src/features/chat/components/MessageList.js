import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { bodyPadding, EmptyState, LoadState, Stack } from '../../../components';
import { space } from '../../../theme/theme';
import { useRaceChat } from '../useRaceChat';
import { MessageBubble } from './MessageBubble';

export const MessageList = ({ raceId, cramped }) => {
  const { resource, messages, myId } = useRaceChat(raceId);

  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={bodyPadding}>
        <LoadState resource={resource} />
        {resource.status === 'ready' && (
          <EmptyState
            icon="chat-outline"
            title="No messages yet"
            message="Every member of the club can read what you write here."
          />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {resource.error && !cramped && (
        <Stack style={styles.notice}>
          <LoadState resource={{ ...resource, status: 'ready' }} />
        </Stack>
      )}
      <FlatList
        inverted
        tabIndex={0}
        aria-label="Messages"
        data={messages}
        renderItem={({ item }) => <MessageBubble message={item} mine={item.userId === myId} />}
        onEndReached={resource.loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        windowSize={7}
        maxToRenderPerBatch={5}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  messages: { paddingHorizontal: space.lg },
});
