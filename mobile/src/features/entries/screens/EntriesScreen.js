import { ListScreen, SearchInput } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useRingSearch } from '../../birds/useRingSearch';
import { WithRace } from '../../races/components/WithRace';
import { EntryCard } from '../components/EntryCard';
import { RING_NOT_FOUND } from '../emptyStates';
import { myEntries } from '../entriesSlice';

const NO_ENTRIES = { icon: 'bird', title: 'You have no birds in this race' };

export const EntriesScreen = ({ route }) => {
  const { raceId } = route.params;
  const entries = useResource(myEntries, raceId);
  const { found, searching, searchProps } = useRingSearch(entries.data?.items);

  return (
    <WithRace raceId={raceId} title="My entries">
      {(race) => (
        <ListScreen
          title="My entries"
          subtitle={race.name}
          resource={entries}
          items={found}
          top={<SearchInput {...searchProps} />}
          renderItem={(entry) => <EntryCard entry={entry} race={race} />}
          empty={searching ? RING_NOT_FOUND : NO_ENTRIES}
        />
      )}
    </WithRace>
  );
};
