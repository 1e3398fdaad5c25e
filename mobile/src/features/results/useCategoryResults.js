import { MINUTE, SECOND } from '@pigeon-race/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetched } from '../../store/fetched';
import { useResource } from '../../store/useResource';
import { isFlying } from '../races/raceStatus';
import { categoryResults } from './resultsSlice';

const CHANGING_POLL_MS = 5 * SECOND;

/** Even a final result is looked at now and then, since a phone may upload long after the close. */
export const useCategoryResults = (race, category) => {
  const place = { raceId: race?.id, categoryId: category?.id };
  const provisional = useSelector((state) => categoryResults.select(state, place)?.provisional);
  const changing = (race && isFlying(race)) || provisional;
  return useResource(categoryResults, place, {
    enabled: Boolean(race),
    pollMs: changing ? CHANGING_POLL_MS : MINUTE,
  });
};

/** Keeps the categories that are out of view in the cache, so that they too can be read offline. */
export const usePrefetchedCategories = (race, shown) => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      const prefetch = () =>
        race?.categories
          .filter(({ id }) => id !== shown.id)
          .forEach(({ id }) =>
            dispatch(fetched(categoryResults, { raceId: race.id, categoryId: id })),
          );
      prefetch();
      const timer = setInterval(prefetch, MINUTE);
      return () => clearInterval(timer);
    }, [dispatch, race, shown]),
  );
};
