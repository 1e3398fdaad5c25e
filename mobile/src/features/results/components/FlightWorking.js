import { formatDuration, formatMetres, formatVelocity, SECOND } from '@pigeon-race/rules';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';

/** Places can turn on a fraction of a second, so the working must add up to the last one. */
const formatExactTime = (time) =>
  time % SECOND === 0 ? formatClockTime(time) : moment(time).format('HH:mm:ss.SSS');

const Term = ({ label, value }) => (
  <View accessible style={styles.term}>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="label">{value}</Text>
  </View>
);

/** How a velocity was worked out. `children` stand beside the answer. */
export const FlightWorking = ({
  flight: { distanceM, startAt, ntpTime, pausedMs, flightMs, velocityMpm },
  children,
}) => (
  <Stack gap="sm" style={styles.working}>
    <Row wrap gap="none" style={styles.terms}>
      <Term label="Distance" value={formatMetres(distanceM)} />
      <Term label="Start" value={formatExactTime(startAt)} />
      <Term label="Clocked" value={formatExactTime(ntpTime)} />
      <Term label="Pause credited" value={pausedMs > 0 ? formatDuration(pausedMs) : 'None'} />
      <Term label="Flight time" value={flightMs > 0 ? formatDuration(flightMs) : 'None'} />
    </Row>
    <Row wrap spread gap="xs" style={styles.answer}>
      {velocityMpm === null ? (
        <Text variant="heading" tone="muted">
          No velocity
        </Text>
      ) : (
        <Text variant="title">
          {formatVelocity(velocityMpm)}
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
  terms: { alignItems: 'flex-start', rowGap: space.xs },
  term: { minWidth: '33%', paddingRight: space.sm },
  answer: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
