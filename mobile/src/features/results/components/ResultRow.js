import { formatMetres, formatVelocity } from '@pigeon-race/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Mark, PlaceBadge, Row, Stack, Text } from '../../../components';
import { space } from '../../../theme/theme';
import { countOf } from '../../../utils/words';

export const SELF_APPROVED = {
  icon: 'account-check-outline',
  tone: 'info',
  label: 'Approved by its owner',
};

const MINE = { icon: 'star', tone: 'accent', label: 'Your bird' };

const marksOf = ({ flags, selfApproved }, mine) =>
  [
    mine && MINE,
    ...flags.map(({ name }) => ({ icon: 'flag', tone: 'warning', label: name })),
    selfApproved && SELF_APPROVED,
  ].filter(Boolean);

export const ResultRow = memo(({ row, mine, onOpen }) => {
  const marks = marksOf(row, mine);
  return (
    <Card
      highlighted={mine}
      accessibilityHint="Shows the working"
      onPress={() => onOpen(row.id)}
      style={styles.row}
    >
      <Row>
        <PlaceBadge position={row.position} />
        <Stack gap="none" grow>
          <Text variant="strong">{row.ring}</Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {row.ownerName}
          </Text>
          <Text variant="small" tone="muted">
            {formatMetres(row.distanceM)}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.score}>
          <Text variant="heading">{formatVelocity(row.velocityMpm)}</Text>
          <Text variant="caption" tone="muted">
            m/min
          </Text>
          <Text variant="label" tone={row.points > 0 ? 'accent' : 'muted'}>
            {countOf(row.points, 'point')}
          </Text>
        </Stack>
      </Row>
      {marks.length > 0 && (
        <Row wrap style={styles.marks}>
          {marks.map((mark) => (
            <Mark key={mark.label} {...mark} />
          ))}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.md },
  score: { alignItems: 'flex-end' },
  marks: { rowGap: space.xs },
});
