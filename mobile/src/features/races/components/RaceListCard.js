import { useNavigation } from '@react-navigation/native';
import { ListCard, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { stageOf } from '../raceStatus';
import { movedText } from '../raceText';
import { RaceStatusPill } from './RaceStatusPill';

/** `status` is the race's by the clock, which may be ahead of the server's last word. */
export const RaceListCard = ({ race: told, status, ...card }) => {
  const navigation = useNavigation();
  const race = { ...told, status };
  const moved = movedText(race);
  return (
    <ListCard
      title={race.name}
      subtitle={formatDayAndTime(race.startAt)}
      onPress={() => navigation.navigate('Race', { raceId: race.id })}
      {...card}
    >
      {moved !== null && <Text variant="small">{moved}</Text>}
      <RaceStatusPill status={stageOf(race)} />
    </ListCard>
  );
};
