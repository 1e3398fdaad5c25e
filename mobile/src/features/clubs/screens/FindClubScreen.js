import { ListScreen, SearchInput } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useServerSearch } from '../../../utils/useServerSearch';
import { clubSearch } from '../clubsSlice';
import { ClubCard } from '../components/ClubCard';
import { DistanceNote } from '../components/DistanceNote';
import { JoinButton } from '../components/JoinButton';

export const FindClubScreen = ({ navigation }) => {
  const { search, searchProps } = useServerSearch();
  const clubs = useResource(clubSearch, search);
  const create = () => navigation.navigate('ClubForm');

  return (
    <ListScreen
      title="Find a club"
      action={{ icon: 'plus-circle', label: 'Create a club', onPress: create }}
      resource={clubs}
      top={
        <>
          <SearchInput label="Search by club name" {...searchProps} />
          <DistanceNote />
        </>
      }
      renderItem={(club) => (
        <ClubCard club={club}>
          <JoinButton club={club} kind="secondary" />
        </ClubCard>
      )}
      empty={{
        icon: 'account-search-outline',
        title: search ? 'No club has that name' : 'No clubs yet',
        message: search ? 'Try fewer words, or start the club yourself.' : 'Start the first one.',
        action: { title: 'Create a club', onPress: create },
      }}
    />
  );
};
