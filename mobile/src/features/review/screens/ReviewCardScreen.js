import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Notice, Screen } from '../../../components';
import { Desk, SettledNotice } from '../components/Desk';
import { ReviewCard } from '../components/ReviewCard';
import { reviewCard } from '../reviewSlice';
import { useCards } from '../useCards';
import { useReviewDesk } from '../useReviewDesk';

export const ReviewCardScreen = ({ route }) => {
  const { raceId, arrivalId } = route.params;
  const dispatch = useDispatch();
  const resource = useCards(reviewCard, arrivalId);
  const keep = useCallback((card) => dispatch(reviewCard.put(card.id, card)), [dispatch]);
  const desk = useReviewDesk(raceId, resource.data && [resource.data], keep);

  return (
    <Desk desk={desk}>
      <Screen
        wide
        title="Arrival"
        subtitle={desk.raceName}
        resource={resource}
        footer={desk.notice && <Notice {...desk.notice} />}
      >
        {(card) => (
          <>
            <SettledNotice desk={desk} />
            <ReviewCard card={card} layoutKey={`${card.version} ${desk.surroundings}`} />
          </>
        )}
      </Screen>
    </Desk>
  );
};
