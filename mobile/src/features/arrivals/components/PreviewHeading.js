import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ConfirmDialog,
  Icon,
  IconButton,
  Row,
  SegmentTabs,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { discardCapture } from '../clocking';
import { timeOf } from '../engine/capture';

const shownTime = (capture) => formatClockTime(timeOf(capture));

const Action = ({ icon, words, ...props }) => (
  <Touchable style={styles.action} {...props}>
    <Icon name={icon} tone="accent" />
    <Text variant="caption" maxFontSizeMultiplier={1.3}>
      {words}
    </Text>
  </Touchable>
);

const Discard = ({ capture }) => {
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useCommand(discardCapture);
  return (
    <>
      <Action
        icon="delete-outline"
        words="Discard"
        label="Discard shot"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`Discard the time ${shownTime(capture)}?`}
          message="The photo and its time are deleted for good. A new shot would have a later time."
          confirmTitle="Yes, discard it"
          busy={busy}
          error={error}
          onConfirm={() => run(capture.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

/** Which shot this is, and the way to each of the other `shots`. */
export const PreviewHeading = ({ capture, shots, picking, onChangeBird, onOpen, onClose }) => (
  <>
    <Row gap="none" style={styles.heading}>
      <IconButton icon="close" label="Close camera" onPress={onClose} />
      <Stack gap="none" grow style={styles.words}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {picking ? 'Which bird?' : capture.ring}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {picking
            ? `Clocked at ${shownTime(capture)}`
            : capture.records.map(({ categoryName }) => categoryName).join(', ')}
        </Text>
      </Stack>
      {!picking && (
        <Action icon="pencil-outline" words="Change" label="Change bird" onPress={onChangeBird} />
      )}
      <Discard key={capture.id} capture={capture} />
    </Row>
    {shots.length > 1 && (
      <SegmentTabs
        tabs={shots.map((shot) => ({ value: shot.id, label: shownTime(shot) }))}
        value={capture.id}
        onChange={onOpen}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
  words: { paddingHorizontal: space.xs },
});
