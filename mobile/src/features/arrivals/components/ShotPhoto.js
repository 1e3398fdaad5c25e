import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { photoSource } from '../../../api';
import { Zoomable } from '../../../components/Zoomable';
import { RemoteImage } from '../../../services/RemoteImage';
import { colors, radius } from '../../../theme/theme';
import { usePhotoUri } from '../usePhoneState';

const FILL = { resizeMode: 'contain', style: StyleSheet.absoluteFill };

/** It takes whatever room is left. `zoomable` is for reading the ring. */
const Frame = ({ zoomable, subject, children }) => (
  <View style={[styles.photo, zoomable && styles.zoomable]}>
    {zoomable ? <Zoomable subject={subject}>{children}</Zoomable> : children}
  </View>
);

export const ShotPhoto = memo(function ShotPhoto({ capture, zoomable }) {
  const uri = usePhotoUri(capture);
  const label = `Photo of ${capture.ring ?? 'a bird to name'}`;
  return (
    <Frame zoomable={zoomable} subject={capture.id}>
      {uri && <Image source={{ uri }} aria-label={label} {...FILL} />}
    </Frame>
  );
});

export const SentPhoto = ({ arrival: { id, ring } }) => (
  <Frame zoomable>
    <RemoteImage
      {...photoSource(`/arrivals/${id}/photo`)}
      aria-label={`Photo of ${ring}`}
      {...FILL}
    />
  </Frame>
);

const styles = StyleSheet.create({
  photo: {
    flexGrow: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  zoomable: { minHeight: 64 },
});
