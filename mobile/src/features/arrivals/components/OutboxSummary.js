import { useNavigation } from '@react-navigation/native';
import { ListCard, Notice, Text } from '../../../components';
import { useSelectorInView } from '../../../store/useSelectorInView';
import { countOf } from '../../../utils/words';
import { sendNow } from '../clocking';
import { isParked, isPreview, recordsToSend } from '../engine/capture';
import { selectOutbox } from '../outboxSlice';
import { PhotoProgress } from './PhotoProgress';

const WAITING_FOR = {
  offline: 'No signal. Sending starts by itself when there is one.',
  timeout: 'The signal is weak. Sending carries on by itself.',
  signedOut: 'Sign in again to send.',
};

const progressOf = ({ captures, upload, sendProblem }) => {
  const timesSent = captures.every((capture) => recordsToSend(capture).length === 0);
  if (upload && timesSent) return 'The server has the times. Sending photos.';
  if (sendProblem) return WAITING_FOR[sendProblem.kind] ?? 'The server is busy. Trying again.';
  return captures.some((it) => !isPreview(it) && !isParked(it)) && 'On the way.';
};

const describe = (outbox) => {
  const some = (test, words) => {
    const { length } = outbox.captures.filter(test);
    return length > 0 && `${length} ${words}.`;
  };
  return [progressOf(outbox), some(isPreview, 'not submitted'), some(isParked, 'parked')]
    .filter(Boolean)
    .join(' ');
};

/** What is still to send. On the Arrivals tab, `onTab` makes it send instead of leading there. */
export const OutboxSummary = ({ onTab }) => {
  const navigation = useNavigation();
  const outbox = useSelectorInView(selectOutbox);
  const { captures, readProblem } = outbox;

  if (readProblem) {
    const message = 'The arrivals stored on this phone could not be read. None has been deleted.';
    return <Notice message={message} action={{ title: 'Retry', onPress: sendNow }} />;
  }
  return (
    captures.length > 0 && (
      <ListCard
        icon="cloud-upload-outline"
        title={`${countOf(captures.length, 'arrival')} to send`}
        subtitle={describe(outbox)}
        onPress={onTab ? sendNow : () => navigation.navigate('Main', { screen: 'Arrivals' })}
        trailing={
          onTab && (
            <Text variant="strong" tone="accent">
              Send now
            </Text>
          )
        }
      >
        {!onTab && <PhotoProgress />}
      </ListCard>
    )
  );
};
