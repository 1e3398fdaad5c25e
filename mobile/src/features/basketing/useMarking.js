import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { basketBird } from './basketingSlice';

/**
 * The bird in the marker's hand. A tick is sent at once, and the seal is asked for without waiting,
 * so a tick that fails is remembered in `failures` however far the marker has gone on.
 */
export const useMarking = (raceId) => {
  const dispatch = useDispatch();
  const [inHand, setInHand] = useState(null);
  const [failures, setFailures] = useState({});

  const tick = useCallback(
    async (bird) => {
      const { userId, birdId } = bird;
      const report = (error) => setFailures((all) => ({ ...all, [birdId]: error?.message }));
      setInHand(bird);
      report(null);
      report((await dispatch(basketBird({ raceId, userId, birdId }))).error);
    },
    [dispatch, raceId],
  );

  return { inHand, failures, tick, take: setInHand };
};
