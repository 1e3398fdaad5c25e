import { LIMITS } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';
import { ListScreen, SearchInput } from '../../../components';
import { useResource } from '../../../store/useResource';
import { clubSearch } from '../clubsSlice';
import { ClubCard } from '../components/ClubCard';
import { JoinButton } from '../components/JoinButton';

const TYPING_PAUSE_MS = 250;

export const FindClubScreen = ({ navigation }) => {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const clubs = useResource(clubSearch, search);
  const create = () => navigation.navigate('ClubForm');

  return (
    <ListScreen
      title="Find a club"
      action={{ icon: 'plus-circle', label: 'Create a club', onPress: create }}
      resource={clubs}
      top={
        <SearchInput
          label="Search by club name"
          maxLength={LIMITS.nameChars}
          value={typed}
          onChangeText={setTyped}
        />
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
