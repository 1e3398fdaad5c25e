import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListCard, Text } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { useFromNow } from '../../time/useNow';
import { stageOf, statusAt } from '../raceStatus';
import { movedText } from '../raceText';
import { RaceStatusPill } from './RaceStatusPill';

export const RaceListCard = memo(function RaceListCard({ race: told, highlightLive, ...card }) {
  const navigation = useNavigation();
  const status = useFromNow((now) => statusAt(told, now));
  const race = { ...told, status };
  const moved = movedText(race);
  return (
    <ListCard
      title={race.name}
      subtitle={formatDayAndTime(race.startAt)}
      highlighted={highlightLive && status === 'live'}
      onPress={() => navigation.navigate('Race', { raceId: race.id })}
      {...card}
    >
      {moved !== null && <Text variant="small">{moved}</Text>}
      <RaceStatusPill status={stageOf(race)} />
    </ListCard>
  );
});
