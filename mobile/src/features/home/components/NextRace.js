import { StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { RaceListCard } from '../../races/components/RaceListCard';

export const NextRace = ({ race }) =>
  race ? (
    <RaceListCard icon="flag-checkered" race={race} style={styles.race} />
  ) : (
    <Text variant="small" tone="muted">
      No race coming up.
    </Text>
  );

const styles = StyleSheet.create({ race: { padding: space.md, backgroundColor: colors.raised } });
