import { SECOND } from '@pigeon-race/rules';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useResource } from '../../store/useResource';
import { reviewQueue } from './reviewSlice';

const POLL_MS = 3 * SECOND;

/** One tab's cards, and the `counts` of all tabs, which stay while another tab loads. */
export const useReviewQueue = (raceId, state) => {
  const dispatch = useDispatch();
  const queue = useResource(reviewQueue, { raceId, state }, { pollMs: POLL_MS });
  const [counts, setCounts] = useState(null);
  if (queue.data && queue.data.counts !== counts) setCounts(queue.data.counts);

  // A tab that is opened again must not offer cards that were decided long ago.
  useEffect(
    () => () => {
      dispatch(reviewQueue.put({ raceId, state }, undefined));
    },
    [dispatch, raceId, state],
  );

  return { queue, counts };
};
