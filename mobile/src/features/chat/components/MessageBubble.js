import { MINUTE } from '@pigeon-race/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Notice, Row, StatusPill, Text } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { colors, space } from '../../../theme/theme';
import { formatDayAndTime } from '../../../utils/times';
import { discardMessage, isWaiting, resendMessage } from '../chatSlice';

const timesOf = ({ writtenAt, sentAt }) => {
  const written = writtenAt ? [`Written ${formatDayAndTime(writtenAt)}`] : [];
  if (!sentAt) return written;
  const sent = formatDayAndTime(sentAt);
  return writtenAt && sentAt - writtenAt > MINUTE ? [...written, `Sent ${sent}`] : [sent];
};

const Refusal = ({ message }) => {
  const resend = useCommand(resendMessage);
  const discard = useCommand(discardMessage);
  return (
    <>
      <Text variant="small" tone="bad" role="alert">{`Not sent. ${message.refusal}`}</Text>
      <Notice message={(resend.error ?? discard.error)?.message} />
      <Row wrap>
        <Button kind="plain" title="Send again" onPress={() => resend.run(message)} />
        <Button kind="plain" title="Discard" onPress={() => discard.run(message)} />
      </Row>
    </>
  );
};

export const MessageBubble = memo(function MessageBubble({ message, mine }) {
  return (
    <Card style={[styles.bubble, mine && styles.mine]}>
      <Text variant="label" tone={mine ? 'accent' : 'info'} numberOfLines={1}>
        {mine ? 'You' : message.displayName}
      </Text>
      <Text selectable>{message.text}</Text>
      {timesOf(message).map((line) => (
        <Text key={line} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
      {isWaiting(message) && <StatusPill label="Waiting to send" icon="clock-outline" />}
      {Boolean(message.refusal) && <Refusal message={message} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // Not a gap in the list: a browser's wheel stops short of the oldest by the sum of the gaps.
  bubble: {
    marginTop: space.sm,
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: space.xs,
    padding: space.md,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.accentWash },
});
