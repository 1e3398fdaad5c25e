import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { selectSession } from '../../accounts/accountsSlice';
import { selectUnsentCount } from '../outboxSlice';

const SHUTTER = 104;

const Side = ({ icon, tone, words }) => (
  <Stack gap="xs" style={styles.side}>
    <Icon name={icon} size={26} tone={tone} />
    <Text variant="label" centered maxFontSizeMultiplier={1.3}>
      {words}
    </Text>
  </Stack>
);

const Sending = ({ anyClocked }) => {
  const count = useSelector(selectUnsentCount);
  const expired = useSelector(selectSession).status === 'expired';
  if (count === 0) return anyClocked && <Side icon="cloud-check" tone="good" words="All sent" />;
  const words = `${count} to send${expired ? ' after you sign in' : ''}`;
  return <Side icon="cloud-upload-outline" tone="accent" words={words} />;
};

/** `onSearch` is given when there are too many birds to see at once. */
export const ShutterBar = ({ birds, disabled, onShutter, onSearch }) => {
  const home = birds.filter(({ clockedAt }) => clockedAt !== null).length;
  const tally = `${home} of ${birds.length} home`;
  return (
    <Row gap="sm">
      <Stack grow>
        {onSearch ? (
          <Touchable label={`Find a ring. ${tally}`} onPress={onSearch}>
            <Side icon="magnify" tone="accent" words={`Find a ring\n${tally}`} />
          </Touchable>
        ) : (
          <Side icon="home-import-outline" words={tally} />
        )}
      </Stack>
      <Touchable label="Take photo" disabled={disabled} onPress={onShutter} style={styles.ring}>
        <View style={[styles.shutter, disabled && styles.idle]}>
          <Icon name="camera" size={40} tone={disabled ? 'text' : 'onAccent'} />
        </View>
      </Touchable>
      <Stack grow>
        <Sending anyClocked={home > 0} />
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { alignItems: 'center' },
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  idle: { backgroundColor: colors.border },
});
