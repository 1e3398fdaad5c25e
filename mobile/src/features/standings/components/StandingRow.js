import { formatCount } from '@pigeon-race/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Mark, PlaceBadge, Stack, Text } from '../../../components';
import { space } from '../../../theme/theme';

export const StandingRow = memo(({ row: { position, displayName, loftName, points }, mine }) => (
  <Card highlighted={mine} style={styles.row}>
    <PlaceBadge position={position} />
    <Stack gap="none" grow>
      <Text variant="strong">{displayName}</Text>
      <Text variant="small" tone="muted">
        {loftName}
      </Text>
      {mine && <Mark icon="star" tone="accent" label="You" />}
    </Stack>
    <Stack gap="none" style={styles.points}>
      <Text variant="title">{formatCount(points)}</Text>
      <Text variant="caption" tone="muted">
        {points === 1 ? 'point' : 'points'}
      </Text>
    </Stack>
  </Card>
));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  points: { alignItems: 'flex-end' },
});
