import { formatDuration, formatMetres, formatVelocity } from '@pigeon-race/rules';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { formatExactTime, formatTimeSince } from '../utils/times';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const termsOf = ({ distanceM, startAt, ntpTime, nightMs, pausedMs, flightMs }) =>
  [
    ['Distance', formatMetres(distanceM)],
    ['Start', formatTimeSince(ntpTime, startAt, formatExactTime)],
    ['Clocked', formatTimeSince(startAt, ntpTime, formatExactTime)],
    nightMs > 0 && ['Night deducted', formatDuration(nightMs)],
    ['Pause credited', pausedMs > 0 ? formatDuration(pausedMs) : 'None'],
    ['Flight time', flightMs > 0 ? formatDuration(flightMs) : 'None'],
  ].filter(Boolean);

/** How a velocity was worked out. `children` stand beside the answer. */
export const FlightWorking = ({ flight, columns = 3, children }) => (
  <Stack gap="sm" style={styles.working}>
    <Row wrap gap="none" style={styles.terms}>
      {termsOf(flight).map(([label, value]) => (
        <View
          key={label}
          accessible
          style={[styles.term, { minWidth: `${Math.floor(100 / columns)}%` }]}
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </Row>
    <Row wrap spread gap="xs" style={styles.answer}>
      {flight.velocityMpm === null ? (
        <Text variant="heading" tone="muted">
          No velocity
        </Text>
      ) : (
        <Text variant="title" style={styles.velocity}>
          {formatVelocity(flight.velocityMpm)}
          <Text variant="small" tone="muted">
            {' m/min'}
          </Text>
        </Text>
      )}
      {children}
    </Row>
  </Stack>
);

const styles = StyleSheet.create({
  working: { padding: space.md, borderRadius: radius.sm, backgroundColor: colors.raised },
  terms: { alignItems: 'flex-start', rowGap: space.sm },
  term: { maxWidth: '100%', paddingRight: space.xs },
  velocity: { fontSize: 21 },
  answer: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
