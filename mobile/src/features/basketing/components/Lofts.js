import { useNavigation } from '@react-navigation/native';
import { ListScreen, ProgressBar, SearchInput, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { useLastKnown } from '../../../utils/useLastKnown';
import { useServerSearch } from '../../../utils/useServerSearch';
import { settledAs } from '../../races/settled';
import { RACE_POLL_MS } from '../../races/useRace';
import { raceLofts } from '../basketingSlice';
import { NOBODY_ENTERED, tallyText } from '../basketingText';
import { EntriesClosure } from './EntriesClosure';
import { LoftCard } from './LoftCard';
import { StageNotice } from './StageNotice';

const NO_MATCH = { icon: 'magnify', title: 'No loft matches', message: 'Try fewer letters.' };

const Progress = ({ counts }) => (
  <>
    <Text variant="heading">{tallyText(counts)}</Text>
    {counts.basketed > 0 ? (
      <ProgressBar label="Basketed" percent={Math.floor((100 * counts.basketed) / counts.birds)} />
    ) : (
      <Text variant="small" tone="muted">
        Basketing is optional. Once one bird is ticked, any that is not is flagged when it arrives.
      </Text>
    )}
  </>
);

export const Lofts = ({ race }) => {
  const navigation = useNavigation();
  const raceId = race.id;
  const { search, searchProps } = useServerSearch();
  const lofts = useResource(raceLofts, { raceId, search }, { pollMs: RACE_POLL_MS });
  const counts = useLastKnown(lofts.data?.counts);
  const locked = Boolean(settledAs(race));

  return (
    <ListScreen
      title="Basketing"
      subtitle={race.name}
      action={{
        icon: 'printer-outline',
        label: 'Print the basketing sheet',
        onPress: () => navigation.navigate('BasketingSheet', { raceId }),
      }}
      resource={lofts}
      top={
        <>
          {counts && <Progress counts={counts} />}
          <StageNotice race={race} />
          {race.status === 'open' && <EntriesClosure race={race} />}
          <SearchInput label="Search by fancier or loft" {...searchProps} />
        </>
      }
      keyOf={({ userId }) => userId}
      renderItem={(loft) => <LoftCard raceId={raceId} loft={loft} locked={locked} />}
      empty={search ? NO_MATCH : NOBODY_ENTERED}
    />
  );
};
