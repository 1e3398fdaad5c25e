import { SECOND } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Button, ListScreen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { RaceListCard } from '../components/RaceListCard';
import { clubRaces } from '../racesSlice';
import { inListOrder } from '../raceStatus';

const REFRESH_MS = 30 * SECOND;

export const RacesTab = ({ club }) => {
  const navigation = useNavigation();
  const races = useResource(clubRaces, club.id, { pollMs: REFRESH_MS });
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
      renderItem={(race) => <RaceListCard race={race} highlightLive />}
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
