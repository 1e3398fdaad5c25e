import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ListCard, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { formatDayAndTime } from '../../../utils/times';
import { RaceStatusPill } from '../../races/components/RaceStatusPill';
import { statusAt } from '../../races/raceStatus';
import { useFromNow } from '../../time/useNow';

export const NextRace = ({ race }) => {
  const navigation = useNavigation();
  const status = useFromNow((now) => race && statusAt(race, now));
  return race ? (
    <ListCard
      icon="flag-checkered"
      title={race.name}
      subtitle={formatDayAndTime(race.startAt)}
      onPress={() => navigation.navigate('Race', { raceId: race.id })}
      style={styles.race}
    >
      <RaceStatusPill status={status} />
    </ListCard>
  ) : (
    <Text variant="small" tone="muted">
      No race coming up.
    </Text>
  );
};

const styles = StyleSheet.create({ race: { padding: space.md, backgroundColor: colors.raised } });
