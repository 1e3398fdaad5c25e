import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, Notice, Text } from '../../../components';
import { useSelectorInView } from '../../../store/useSelectorInView';
import { countOf } from '../../../utils/words';
import { sendNow } from '../clocking';
import { isParked, isPreview, isUnnamed, recordsToSend } from '../engine/capture';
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
  if (timesSent && sendProblem?.kind === 'unavailable')
    return `Photos are waiting. ${sendProblem.message}`;
  if (sendProblem) return WAITING_FOR[sendProblem.kind] ?? 'The server is busy. Trying again.';
  return captures.some((it) => !isPreview(it) && !isParked(it)) && 'On the way.';
};

// What no amount of sending will move: how to tell it, its name, and what it needs.
const HELD_BACK = [
  [isUnnamed, 'to name', 'tap Name the bird, then Submit'],
  [(it) => isPreview(it) && !isUnnamed(it), 'not submitted', 'tap Open preview, then Submit'],
  [isParked, 'parked', 'read why on its card, then tap Retry or Remove'],
];

const heldBack = (captures) =>
  HELD_BACK.flatMap(([test, state, need]) => {
    const { length } = captures.filter(test);
    return length > 0 ? [{ what: `${length} ${state}`, need }] : [];
  });

const describe = (outbox) =>
  [progressOf(outbox), ...heldBack(outbox.captures).map(({ what }) => `${what}.`)]
    .filter(Boolean)
    .join(' ');

const needsOf = (captures) =>
  heldBack(captures)
    .map(({ what, need }) => `${what}: ${need}.`)
    .join(' ');

/** What is still to send. On the Arrivals tab, `onTab` makes it send instead of leading there. */
export const OutboxSummary = ({ onTab }) => {
  const navigation = useNavigation();
  const outbox = useSelectorInView(selectOutbox);
  const { captures, readProblem } = outbox;
  const [asked, setAsked] = useState(false);
  const send = () => {
    setAsked(true);
    sendNow();
  };

  if (readProblem) {
    const message = 'The arrivals stored on this phone could not be read. None has been deleted.';
    return <Notice message={message} action={{ title: 'Retry', onPress: sendNow }} />;
  }
  return (
    captures.length > 0 && (
      <>
        <ListCard
          icon="cloud-upload-outline"
          title={`${countOf(captures.length, 'arrival')} to send`}
          subtitle={describe(outbox)}
          onPress={onTab ? send : () => navigation.navigate('Main', { screen: 'Arrivals' })}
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
        {asked && <Notice tone="warning" message={needsOf(captures)} />}
      </>
    )
  );
};
