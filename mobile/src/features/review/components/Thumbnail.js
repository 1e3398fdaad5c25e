import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { RemoteImage } from '../../../services/RemoteImage';
import { colors, radius, space } from '../../../theme/theme';
import { thumbnailOf } from '../reviewSlice';
import { absenceOf } from '../reviewText';

export const Absent = ({ icon, message }) => (
  <>
    <Icon name={icon} size={28} tone="warning" />
    <Text variant="small" tone="warning" centered style={styles.message}>
      {message}
    </Text>
  </>
);

export const Thumbnail = ({ card, resizeMode, style, onPress }) => {
  const [failed, setFailed] = useState(false);
  const frame = [styles.frame, style];

  if (card.photoKey === null) {
    return (
      <View style={frame}>
        <Absent {...absenceOf(card)} />
      </View>
    );
  }
  if (failed) {
    return (
      <Touchable style={frame} onPress={() => setFailed(false)}>
        <Absent icon="refresh" message="The photo did not load. Tap to retry" />
      </Touchable>
    );
  }
  return (
    <Touchable label={`Enlarge the photo of ${card.ring}`} style={frame} onPress={onPress}>
      <Icon name="image-outline" size={28} />
      <RemoteImage
        {...thumbnailOf(card)}
        testID="thumbnail"
        resizeMode={resizeMode}
        aria-hidden
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.lens}>
        <Icon name="magnify-plus-outline" tone="text" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  message: { padding: space.xs },
  lens: {
    position: 'absolute',
    right: space.xs,
    top: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
