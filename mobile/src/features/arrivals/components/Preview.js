import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../../components';
import { AboveKeyboard } from '../../../services/KeyboardScroll';
import { colors, size } from '../../../theme/theme';
import { useSteadyFor } from '../../../utils/useSteady';
import { isUnnamed } from '../engine/capture';
import { Pane } from './Pane';
import { PreviewHeading } from './PreviewHeading';
import { ShotNaming } from './ShotNaming';
import { ShotSubmission } from './ShotSubmission';

// The second half of a double tap must not act on a photo that nobody has seen.
const DOUBLE_TAP_MS = 600;

/**
 * A shot that waits to be named or submitted. It stays as one shot follows another.
 * `onCamera(birdId)` is left out if there is no camera.
 */
export const Preview = ({
  capture,
  shots,
  clocking,
  location,
  onCamera,
  onSubmitted,
  ...heading
}) => {
  const insets = useSafeAreaInsets();
  const [changingId, setChangingId] = useState(null);
  if (changingId && changingId !== capture.id) setChangingId(null);
  const steady = useSteadyFor(DOUBLE_TAP_MS, capture.id);

  const picking = changingId === capture.id || isUnnamed(capture);
  const sameBird = shots.filter(({ birdId }) => birdId === capture.birdId);
  const rivals = sameBird.filter(({ id }) => id !== capture.id);
  const shot = { capture, clocking, steady, onCamera };

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground, { paddingTop: insets.top }]}>
      <AboveKeyboard>
        <Stack gap="none" grow style={styles.column}>
          <PreviewHeading
            {...{ capture, picking, ...heading }}
            shots={picking || rivals.length === 0 ? shots : sameBird}
            onChangeBird={() => setChangingId(capture.id)}
          />
          <Stack gap="none" grow>
            <Pane hidden={!picking}>
              <ShotNaming {...shot} onNamed={() => setChangingId(null)} />
            </Pane>
            {!picking && (
              <ShotSubmission key={capture.id} {...shot} {...{ rivals, location, onSubmitted }} />
            )}
          </Stack>
        </Stack>
      </AboveKeyboard>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.ground },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.column },
});
