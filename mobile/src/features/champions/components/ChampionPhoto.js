import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Stack, Text } from '../../../components';
import { RemoteImage } from '../../../services/RemoteImage';
import { colors, radius } from '../../../theme/theme';
import { championPhotoSource } from '../championsSlice';

export const ChosenPhoto = ({ photo }) => (
  <Image
    accessible
    role="img"
    aria-label="The chosen photo"
    source={photo}
    resizeMode="contain"
    style={styles.photo}
  />
);

/** A photo that did not come is tried again whenever the screens load again. */
export const ChampionPhoto = ({ champion }) => {
  const generation = useSelector((state) => state.requests.generation);
  const [failedAt, setFailedAt] = useState(null);
  return failedAt === generation ? (
    <Stack gap="xs" style={[styles.photo, styles.missing]}>
      <Icon name="image-off-outline" size={36} />
      <Text variant="small" tone="muted">
        The photo did not load.
      </Text>
    </Stack>
  ) : (
    <RemoteImage
      {...championPhotoSource(champion)}
      accessible
      role="img"
      aria-label={`Photo of ${champion.fancierName}`}
      resizeMode="contain"
      onError={() => setFailedAt(generation)}
      style={styles.photo}
    />
  );
};

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  missing: { alignItems: 'center', justifyContent: 'center' },
});
