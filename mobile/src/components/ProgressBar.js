import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';

export const ProgressBar = ({ label, percent }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    style={styles.track}
  >
    <View style={[styles.bar, { width: `${percent}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  bar: { minWidth: space.sm, height: space.sm, backgroundColor: colors.accent },
});
