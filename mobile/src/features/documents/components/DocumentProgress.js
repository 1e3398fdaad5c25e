import { StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';

export const DocumentProgress = ({ step, done }) => {
  const percent = Math.round(done * 100);
  return (
    <EmptyState icon="file-document-outline" title={step}>
      <View
        accessible
        role="progressbar"
        aria-label={step}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text tone="muted" centered>{`${percent}%`}</Text>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.accent },
});
