import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { afterFrame } from '../../utils/later';
import { selectIsSending } from '../arrivals/outboxSlice';
import { prefetchClubs } from './prefetch';

const selectGenerationDue = (state) => (selectIsSending(state) ? null : state.requests.generation);

/**
 * Prefetches whenever Home comes into view or its data is outdated, unless arrivals are being sent.
 * A selector hook would draw Home again, under the camera, for each bird that is sent.
 */
export const usePrefetch = (clubs, raceDay) => {
  const store = useStore();
  useFocusEffect(
    useCallback(() => {
      let seen = null;
      const prefetchIfDue = () => {
        const before = seen;
        seen = selectGenerationDue(store.getState());
        if (clubs && seen !== null && seen !== before)
          store.dispatch(prefetchClubs(clubs, raceDay));
      };
      let stop = afterFrame(() => {
        stop = store.subscribe(prefetchIfDue);
        prefetchIfDue();
      });
      return () => stop();
    }, [store, clubs, raceDay]),
  );
};
