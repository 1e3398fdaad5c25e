import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { basketBird } from './basketingSlice';

/**
 * The bird in the marker's hand. A tick is sent at once, and the seal is asked for without waiting,
 * so a tick that fails stays in `problem` however far the marker has gone on.
 */
export const useMarking = (raceId, birds) => {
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

  const missed = birds.filter(({ birdId, basketed }) => !basketed && failures[birdId]);
  const problem =
    missed.length > 0 &&
    `Not basketed: ${missed.map(({ ring }) => ring).join(', ')}. ${failures[missed[0].birdId]}`;

  return { inHand, problem, tick, take: setInHand };
};
