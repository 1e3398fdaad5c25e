import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Icon, Stack, Text } from '../../../components';
import { RemoteImage } from '../../../services/RemoteImage';
import { selectRequest } from '../../../store/requestsSlice';
import { colors, radius } from '../../../theme/theme';
import { championPhotoSource, clubChampions } from '../championsSlice';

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

/** A photo that did not come is tried again whenever its list is loaded again. */
export const ChampionPhoto = ({ champion }) => {
  const load = useSelector((state) => selectRequest(state, clubChampions.keyOf(champion.clubId)));
  const [failedAt, setFailedAt] = useState(null);
  return failedAt === load ? (
    <Stack gap="xs" style={[styles.photo, styles.missing]}>
      <Icon name="image-off-outline" size={36} />
      <Text variant="small" tone="muted">
        The photo did not load.
      </Text>
      <Button
        kind="plain"
        title="Retry"
        label={`Retry the photo of ${champion.fancierName}`}
        onPress={() => setFailedAt(null)}
      />
    </Stack>
  ) : (
    <RemoteImage
      {...championPhotoSource(champion)}
      accessible
      role="img"
      aria-label={`Photo of ${champion.fancierName}`}
      resizeMode="contain"
      onError={() => setFailedAt(load)}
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
