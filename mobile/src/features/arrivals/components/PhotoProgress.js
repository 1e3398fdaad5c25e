import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, radius, space } from '../../../theme/theme';

const percentSent = (captureId) => (state) => {
  const { upload } = state.outbox;
  const isWanted = upload && (!captureId || upload.captureId === captureId);
  return isWanted ? Math.floor(upload.share * 100) : null;
};

/** How much of the photo in flight has gone, if it is that capture's. Without one, any photo's. */
export const PhotoProgress = ({ captureId }) => {
  const percent = useSelector(percentSent(captureId));
  return (
    percent !== null && (
      <View
        accessible
        role="progressbar"
        aria-label="Photo sent"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  bar: { minWidth: space.sm, height: space.sm, backgroundColor: colors.accent },
});
