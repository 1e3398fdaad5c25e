import { MINUTE, SECOND } from '@pigeon-race/rules';
import { useSelector } from 'react-redux';
import { useResource } from '../../store/useResource';
import { isFlying } from '../races/raceStatus';
import { categoryResults } from './resultsSlice';

const CHANGING_POLL_MS = 5 * SECOND;

/** Even a final result is looked at now and then, since a phone may upload long after the close. */
export const useCategoryResults = (race, category, { inView }) => {
  const place = { raceId: race?.id, categoryId: category?.id };
  const provisional = useSelector((state) => categoryResults.select(state, place)?.provisional);
  const changing = (race && isFlying(race)) || provisional;
  return useResource(categoryResults, place, {
    enabled: Boolean(race),
    pollMs: inView && changing ? CHANGING_POLL_MS : MINUTE,
  });
};
