import { Image, StyleSheet, View } from 'react-native';
import { Zoomable } from '../../../components/Zoomable';
import { colors, radius } from '../../../theme/theme';
import { usePhotoUri } from '../usePhoneState';

/** A capture's photo, in whatever room is left. `zoomable` is for reading its ring. */
export const ShotPhoto = ({ capture, zoomable }) => {
  const uri = usePhotoUri(capture);
  const image = uri && (
    <Image
      source={{ uri }}
      aria-label={`Photo of ${capture.ring ?? 'a bird to name'}`}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View style={[styles.photo, zoomable && styles.zoomable]}>
      {zoomable ? <Zoomable>{image}</Zoomable> : image}
    </View>
  );
};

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
