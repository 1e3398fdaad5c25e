import { useNavigation } from '@react-navigation/native';
import { Button, ListScreen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { isAdminOf } from '../../clubs/membership';
import { clubChampions } from '../championsSlice';
import { ChampionCard } from '../components/ChampionCard';

export const ChampionsTab = ({ club }) => {
  const navigation = useNavigation();
  const champions = useResource(clubChampions, club.id);
  const editable = isAdminOf(club);
  const add = () => navigation.navigate('ChampionForm', { clubId: club.id });
  return (
    <ListScreen
      resource={champions}
      top={editable && <Button icon="plus" title="Add a champion" onPress={add} />}
      renderItem={(champion) => <ChampionCard champion={champion} editable={editable} />}
      listProps={{ initialNumToRender: 3 }}
      empty={{
        icon: 'trophy-outline',
        title: 'No champions yet',
        message: editable
          ? 'Honour a fancier with a photo, and every member will see it here.'
          : "The club's admins honour its best fanciers here.",
      }}
    />
  );
};
