import { formatCount } from '@pigeon-race/rules';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Text } from './Text';

const MEDALS = { 1: colors.accent, 2: colors.silver, 3: colors.bronze };

export const PlaceBadge = ({ position }) => {
  const medal = MEDALS[position];
  return (
    <View
      accessible
      role="img"
      aria-label={`Position ${position}`}
      style={[styles.badge, { backgroundColor: medal ?? colors.border }]}
    >
      <Text variant="strong" tone={medal ? 'onAccent' : 'text'}>
        {formatCount(position)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
});
