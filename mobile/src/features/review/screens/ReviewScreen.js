import { formatCount } from '@pigeon-race/rules';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListScreen, Notice, SegmentTabs } from '../../../components';
import { useResource } from '../../../store/useResource';
import { capitalise } from '../../../utils/words';
import { race } from '../../races/racesSlice';
import { RejectDialog, ReverseDialog, WithoutPhotoDialog } from '../components/DecisionDialogs';
import { PhotoViewer } from '../components/PhotoViewer';
import { PlaceDialog } from '../components/Place';
import { ReviewCard } from '../components/ReviewCard';
import { QUEUE_STATES } from '../reviewSlice';
import { outcomeNotice } from '../reviewText';
import { withLayoutKeys } from '../layoutKeys';
import { useReviewQueue } from '../useReviewQueue';

const WIDE_FROM = 900;

// These belong to the screen and hold the card as it was seen, so one stays open when another
// admin decides its card, and then tells of that decision.
const DIALOGS = {
  photo: PhotoViewer,
  place: PlaceDialog,
  reject: RejectDialog,
  reverse: ReverseDialog,
  withoutPhoto: WithoutPhotoDialog,
};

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

const tabsOf = (counts) =>
  QUEUE_STATES.map((value) => ({
    value,
    label: counts ? `${capitalise(value)} ${formatCount(counts[value])}` : capitalise(value),
  }));

export const ReviewScreen = ({ navigation, route }) => {
  const { raceId } = route.params;
  const [state, setState] = useState('waiting');
  const [dialog, setDialog] = useState(null);
  const [notice, setNotice] = useState(null);
  const { queue, counts } = useReviewQueue(raceId, state);
  const raceName = useResource(race, raceId).data?.name;
  const wide = useWindowDimensions().width >= WIDE_FROM;

  const onOpen = useCallback((kind, card) => setDialog({ Shown: DIALOGS[kind], card }), []);
  const onOutcome = useCallback((outcome) => {
    const card = outcome.value ?? outcome.error.current;
    if (!card) return;
    setDialog((open) => (open?.card.id === card.id ? null : open));
    setNotice(outcomeNotice(outcome));
  }, []);

  // Whatever comes or goes around the cards can also leave a button under a thumb.
  const surroundings = [dialog, notice, queue.error].map(Boolean).join();
  const seeResults = () => navigation.navigate('Results', { raceId });

  return (
    <>
      <ListScreen
        wide
        title="Review"
        subtitle={raceName}
        action={{
          icon: 'history',
          label: 'Race log',
          onPress: () => navigation.navigate('RaceLog', { raceId }),
        }}
        toolbar={<SegmentTabs tabs={tabsOf(counts)} value={state} onChange={setState} />}
        resource={queue}
        items={queue.data && withLayoutKeys(queue.data.items)}
        renderItem={({ card, layoutKey }) => (
          <ReviewCard
            card={card}
            wide={wide}
            layoutKey={`${layoutKey} ${surroundings}`}
            onOpen={onOpen}
            onOutcome={onOutcome}
          />
        )}
        listProps={{ initialNumToRender: 3, maxToRenderPerBatch: 2 }}
        empty={{ ...EMPTY[state], action: { title: 'See the results', onPress: seeResults } }}
        footer={
          notice && <Notice {...notice} action={{ title: 'OK', onPress: () => setNotice(null) }} />
        }
      />
      {dialog && (
        <dialog.Shown card={dialog.card} onOutcome={onOutcome} onClose={() => setDialog(null)} />
      )}
    </>
  );
};
