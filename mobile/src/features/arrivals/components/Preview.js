import { formatPosition, stampTime } from '@pigeon-race/rules';
import { memo } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton, Notice, Row, ScreenFrame, Stack, Text } from '../../../components';
import { buzz } from '../../../services/device';
import { useCommand } from '../../../store/useCommand';
import { colors, radius, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { useSteadyFor } from '../../../utils/useSteady';
import { capturePlaceCheck, clockCheck, saveFailure, signatureCheck } from '../checks';
import { discardCapture, submitCapture } from '../clocking';
import { usePhotoUri } from '../usePhoneState';
import { CheckRow } from './CheckRow';

// The second half of a double tap on the shutter must not submit a photo that nobody has seen.
const DOUBLE_TAP_MS = 300;

const Photo = ({ capture }) => {
  const uri = usePhotoUri(capture);
  return (
    <View style={styles.photo}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={`Photo of ${capture.ring}`}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

/** Submit lies where the shutter was, and Retake, which gives up the time, well away from it. */
export const Preview = memo(function Preview({ capture, onSubmitted, onRetaken, onClose }) {
  const signProblem = useSelector((state) => state.outbox.signProblem);
  const submit = useCommand(submitCapture);
  const retake = useCommand(discardCapture);
  const stamp = stampTime(capture.sync, capture.reading);
  const busy = !useSteadyFor(DOUBLE_TAP_MS) || submit.busy || retake.busy;

  const onSubmit = async () => {
    const { error } = await submit.run(capture.id);
    if (error) return;
    buzz();
    onSubmitted(capture);
  };
  const onRetake = async () => {
    const { error } = await retake.run(capture.id);
    if (!error) onRetaken(capture.birdId);
  };

  const heading = (
    <Row gap="xs" style={styles.heading}>
      <IconButton icon="close" label="Close camera" onPress={onClose} />
      <Stack gap="none" grow>
        <Text variant="title" role="heading">
          {capture.ring}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {capture.records.map(({ categoryName }) => categoryName).join(', ')}
        </Text>
      </Stack>
    </Row>
  );
  const actions = (
    <>
      <Notice message={saveFailure(submit.error ?? retake.error)} />
      <Row>
        <Button
          kind="secondary"
          title="Retake"
          disabled={busy}
          onPress={onRetake}
          style={styles.action}
        />
        <Button
          grow
          large
          icon="check-bold"
          title="Submit"
          disabled={busy}
          onPress={onSubmit}
          style={styles.action}
        />
      </Row>
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScreenFrame title={null} toolbar={heading} footer={actions}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
          <Photo capture={capture} />
          <Row spread wrap gap="xs">
            <Text tone="muted">Clocked at</Text>
            <Text variant="display" tone="accent">
              {formatClockTime(stamp.ntpTime)}
            </Text>
          </Row>
          <CheckRow check={capturePlaceCheck(capture)}>
            {capture.fix && (
              <Text variant="small" tone="muted">
                {formatPosition(capture.fix)}
              </Text>
            )}
          </CheckRow>
          <CheckRow check={clockCheck(stamp)} />
          <CheckRow check={signatureCheck(capture, signProblem)} />
        </ScrollView>
      </ScreenFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm, paddingLeft: space.xs, paddingRight: space.lg },
  body: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  photo: {
    flexGrow: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  action: { minHeight: 80 },
});
