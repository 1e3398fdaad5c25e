import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsSending } from '../arrivals/outboxSlice';
import { prefetchClubs } from './prefetch';

/** Prefetches whenever Home comes into view or its data is outdated, unless arrivals are being sent. */
export const usePrefetch = (clubs, raceDay) => {
  const dispatch = useDispatch();
  const generation = useSelector((state) =>
    selectIsSending(state) ? null : state.requests.generation,
  );
  useFocusEffect(
    useCallback(() => {
      if (clubs && generation !== null) dispatch(prefetchClubs(clubs, raceDay));
    }, [dispatch, clubs, raceDay, generation]),
  );
};
