import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';

export const SHUTTER = 104;

/** Three places under the thumb. The middle one is the shutter's, on every view that has this. */
export const ThumbBar = ({ left, middle, right }) => (
  <Row gap="sm">
    <Stack grow>{left}</Stack>
    <Stack style={styles.middle}>{middle}</Stack>
    <Stack grow>{right}</Stack>
  </Row>
);

export const ThumbNote = ({ icon, tone, words, filled }) => (
  <Stack gap="xs" style={styles.note}>
    <Icon name={icon} size={filled ? 32 : 26} tone={filled ? 'onAccent' : tone} />
    <Text
      variant={filled ? 'heading' : 'label'}
      tone={filled ? 'onAccent' : 'text'}
      centered
      maxFontSizeMultiplier={1.3}
    >
      {words}
    </Text>
  </Stack>
);

/** `kind` is "primary" or "attention", or left out for a quiet one. */
export const ThumbButton = ({ icon, words, label = words, kind, ...props }) => (
  <Touchable label={label} style={[styles.button, styles[kind]]} {...props}>
    <ThumbNote icon={icon} tone="accent" words={words} filled={Boolean(kind)} />
  </Touchable>
);

/** Where the shutter was lies only the way back to it, so a stray press there costs nothing. */
export const NextBirdButton = ({ disabled, onCamera }) =>
  onCamera && (
    <ThumbButton
      icon="camera-outline"
      words="Next bird"
      disabled={disabled}
      onPress={() => onCamera(null)}
    />
  );

const styles = StyleSheet.create({
  middle: { width: SHUTTER, minHeight: SHUTTER, justifyContent: 'center' },
  note: { alignItems: 'center' },
  button: {
    minHeight: 88,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
  attention: { backgroundColor: colors.warning },
});
