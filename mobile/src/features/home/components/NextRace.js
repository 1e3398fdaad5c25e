import { StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { RaceListCard } from '../../races/components/RaceListCard';
import { statusAt } from '../../races/raceStatus';
import { useFromNow } from '../../time/useNow';

export const NextRace = ({ race }) => {
  const status = useFromNow((now) => race && statusAt(race, now));
  return race ? (
    <RaceListCard icon="flag-checkered" race={race} status={status} style={styles.race} />
  ) : (
    <Text variant="small" tone="muted">
      No race coming up.
    </Text>
  );
};

const styles = StyleSheet.create({ race: { padding: space.md, backgroundColor: colors.raised } });
