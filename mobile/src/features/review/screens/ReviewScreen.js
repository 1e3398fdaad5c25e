import { formatCount } from '@pigeon-race/rules';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen, Notice, SearchInput, SegmentTabs, Stack } from '../../../components';
import { space } from '../../../theme/theme';
import { useServerSearch } from '../../../utils/useServerSearch';
import { capitalise } from '../../../utils/words';
import { Desk, SettledNotice } from '../components/Desk';
import { ReviewCard } from '../components/ReviewCard';
import { withLayoutKeys } from '../layoutKeys';
import { QUEUE_STATES } from '../reviewSlice';
import { useReviewDesk } from '../useReviewDesk';
import { useReviewQueue } from '../useReviewQueue';

const EMPTY = {
  waiting: {
    icon: 'check-all',
    title: 'Nothing waiting for review',
    message: 'New arrivals appear here by themselves.',
  },
  flagged: {
    icon: 'flag-outline',
    title: 'No flagged arrival is waiting',
    message: "An arrival that fails one of the server's checks appears here.",
  },
  decided: {
    icon: 'gavel',
    title: 'Nothing decided yet',
    message: 'What is approved or rejected appears here, and can be reversed.',
  },
};

const NO_MATCH = {
  icon: 'magnify',
  title: 'No arrival here matches',
  message: 'Try another tab, or fewer letters.',
};

const tabsOf = (counts) =>
  QUEUE_STATES.map((value) => ({
    value,
    label: counts ? `${capitalise(value)} ${formatCount(counts[value])}` : capitalise(value),
  }));

export const ReviewScreen = ({ navigation, route }) => {
  const { raceId } = route.params;
  const [state, setState] = useState('waiting');
  const { search, searchProps } = useServerSearch();
  const { queue, counts, drop } = useReviewQueue(raceId, state, search);
  const cards = queue.data?.items;
  const desk = useReviewDesk(raceId, cards, drop);
  const rows = useMemo(() => cards && withLayoutKeys(cards), [cards]);

  const surroundings = `${desk.surroundings} ${Boolean(queue.error)}`;
  const results = {
    title: 'See the results',
    onPress: () => navigation.navigate('Results', { raceId }),
  };

  return (
    <Desk desk={desk} onRunningOut={queue.loadMore}>
      <ListScreen
        wide
        title="Review"
        subtitle={desk.raceName}
        action={{
          icon: 'history',
          label: 'Race log',
          onPress: () => navigation.navigate('RaceLog', { raceId }),
        }}
        toolbar={<SegmentTabs tabs={tabsOf(counts)} value={state} onChange={setState} />}
        resource={queue}
        items={rows}
        top={
          <Stack style={styles.top}>
            <SearchInput label="Search by ring or owner" {...searchProps} />
            <SettledNotice desk={desk} />
          </Stack>
        }
        renderItem={({ card, layoutKey }) => (
          <ReviewCard card={card} layoutKey={`${layoutKey} ${surroundings}`} />
        )}
        listProps={{ initialNumToRender: 2, maxToRenderPerBatch: 1, windowSize: 3 }}
        empty={search ? NO_MATCH : { ...EMPTY[state], action: results }}
        footer={desk.notice && <Notice {...desk.notice} />}
      />
    </Desk>
  );
};

const styles = StyleSheet.create({ top: { paddingTop: space.md } });
