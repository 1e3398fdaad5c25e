import { formatCount, formatVelocity } from '@pigeon-race/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, Mark, PlaceBadge, Row, Stack, Text, Touchable } from '../../../components';
import { radius, space } from '../../../theme/theme';
import { podiumSteps } from '../podium';

const STEP_HEIGHTS = { 1: 112, 2: 92, 3: 76 };
const MOST_ON_A_STEP = 3;

const Winner = ({ row, onOpen }) => (
  <Touchable onPress={() => onOpen(row.id)} style={styles.winner}>
    <Text variant="label" centered style={styles.line}>
      {row.ring}
    </Text>
    <Text variant="small" tone="muted" centered numberOfLines={2} style={styles.line}>
      {row.ownerName}
    </Text>
    {row.flags.length > 0 && <Mark icon="flag" tone="warning" label="Flagged" />}
  </Touchable>
);

const Step = ({ position, rows, colour, onOpen }) => (
  <Stack gap="xs" grow style={styles.step}>
    {position === 1 && <Icon name="crown" size={28} tone="accent" />}
    {rows.slice(0, MOST_ON_A_STEP).map((row) => (
      <Winner key={row.id} row={row} onOpen={onOpen} />
    ))}
    {rows.length > MOST_ON_A_STEP && (
      <Text variant="small" tone="muted">
        and {formatCount(rows.length - MOST_ON_A_STEP)} more
      </Text>
    )}
    <Stack gap="xs" style={[styles.block, { minHeight: STEP_HEIGHTS[position] }]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colour }]} />
      <View style={[styles.tread, { backgroundColor: colour }]} />
      <PlaceBadge position={position} />
      <Text variant="strong">{formatVelocity(rows[0].velocityMpm)}</Text>
      {rows.length > 1 && <Text variant="label">Dead heat</Text>}
    </Stack>
  </Stack>
);

// Each further page of the result gives a new list of the same leaders.
const isSame = ({ rows, ...before }, { rows: next, ...after }) =>
  shallowEqual(rows, next) && shallowEqual(before, after);

export const Podium = memo(
  ({ rows, colour, onOpen }) => (
    <Row gap="xs" role="group" aria-label="Podium" style={styles.podium}>
      {podiumSteps(rows).map((step) => (
        <Step key={step.position} {...step} colour={colour} onOpen={onOpen} />
      ))}
    </Row>
  ),
  isSame,
);

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', justifyContent: 'center' },
  step: { alignItems: 'center', maxWidth: 200 },
  winner: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { alignSelf: 'stretch' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
  },
  tint: { opacity: 0.2 },
  tread: { position: 'absolute', top: 0, left: 0, right: 0, height: space.xs },
});
