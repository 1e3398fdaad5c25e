import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useLastKnown } from '../../utils/useLastKnown';
import { decidedWith, reviewQueue } from './reviewSlice';
import { useCards } from './useCards';

/** One tab's cards, and the `counts` of all tabs, which stay while another tab loads. */
export const useReviewQueue = (raceId, state, search) => {
  const dispatch = useDispatch();
  const wanted = useMemo(() => ({ raceId, state, search }), [raceId, state, search]);
  const queue = useCards(reviewQueue, wanted);
  const counts = useLastKnown(queue.data?.counts);

  // A decision moves cards to another tab, and they must not linger if the signal is lost.
  const drop = useCallback(
    (decided) =>
      dispatch((_, getState) => {
        const held = reviewQueue.select(getState(), wanted);
        if (!held) return;
        const gone = decidedWith(decided);
        const items = held.items.filter(({ id }) => !gone.includes(id));
        dispatch(reviewQueue.put(wanted, { ...held, items }));
      }),
    [dispatch, wanted],
  );

  return { queue, counts, drop };
};
