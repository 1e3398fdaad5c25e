import { SECOND } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button, ListScreen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useNow } from '../../time/useNow';
import { RaceListCard } from '../components/RaceListCard';
import { clubRaces } from '../racesSlice';
import { inListOrder, statusAt } from '../raceStatus';

const REFRESH_MS = 30 * SECOND;

const RaceCard = memo((props) => <RaceListCard {...props} highlighted={props.status === 'live'} />);

export const RacesTab = ({ club }) => {
  const navigation = useNavigation();
  const races = useResource(clubRaces, club.id, { pollMs: REFRESH_MS });
  const now = useNow(REFRESH_MS);
  const isAdmin = club.membership?.role === 'admin';

  return (
    <ListScreen
      resource={races}
      items={races.data && inListOrder(races.data.items)}
      top={
        isAdmin && (
          <Button
            icon="plus"
            title="New race"
            onPress={() => navigation.navigate('RaceForm', { clubId: club.id })}
          />
        )
      }
      renderItem={(race) => <RaceCard race={race} status={statusAt(race, now)} />}
      empty={{
        icon: 'flag-checkered',
        title: 'No races yet',
        message: isAdmin
          ? 'Set up a race and publish it, and members can enrol their birds.'
          : 'Races show here once an admin publishes them.',
      }}
    />
  );
};
