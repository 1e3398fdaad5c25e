import { startTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Touchable } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { selectIsExpired } from '../../accounts/accountsSlice';
import { isUnnamed } from '../engine/capture';
import { selectUnsentCount } from '../outboxSlice';
import { SHUTTER, ThumbBar, ThumbButton, ThumbNote } from './ThumbBar';

const Sending = ({ anyClocked }) => {
  const count = useSelector(selectUnsentCount);
  const expired = useSelector(selectIsExpired);
  if (count === 0)
    return anyClocked && <ThumbNote icon="cloud-check" tone="good" words="All sent" />;
  const words = `${count} to send${expired ? ' after you sign in' : ''}`;
  return <ThumbNote icon="cloud-upload-outline" tone="accent" words={words} />;
};

const Waiting = ({ shots, onOpen }) => {
  const unnamed = shots.filter(isUnnamed);
  const words = unnamed.length > 0 ? `${unnamed.length} to name` : `${shots.length} to submit`;
  // A second set of tiles is a lot to draw in one turn.
  const open = () => startTransition(() => onOpen((unnamed[0] ?? shots[0]).id));
  return <ThumbButton kind="attention" icon="tag-outline" words={words} onPress={open} />;
};

/** `shots` are those that wait for the fancier. */
export const ShutterBar = ({ birds, shots, disabled, onShutter, onSearch, onOpen }) => {
  const home = birds.filter(({ clockedAt }) => clockedAt !== null).length;
  const tally = `${home} of ${birds.length} home`;
  return (
    <ThumbBar
      left={
        onSearch ? (
          <ThumbButton
            icon="magnify"
            words={`Find a ring\n${tally}`}
            label={`Find a ring. ${tally}`}
            onPress={onSearch}
          />
        ) : (
          <ThumbNote icon="home-import-outline" words={tally} />
        )
      }
      middle={
        <Touchable label="Take photo" disabled={disabled} onPress={onShutter} style={styles.ring}>
          <View style={[styles.shutter, disabled && styles.idle]}>
            <Icon name="camera" size={40} tone={disabled ? 'text' : 'onAccent'} />
          </View>
        </Touchable>
      }
      right={
        shots.length > 0 ? (
          <Waiting shots={shots} onOpen={onOpen} />
        ) : (
          <Sending anyClocked={home > 0} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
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
