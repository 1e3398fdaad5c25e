import { useMemo } from 'react';
import { useResource } from '../../store/useResource';
import { myEntries } from './entriesSlice';

/** Where my birds already stand in this race. */
export const useEnteredBirds = ({ id: raceId, categories }) => {
  const entries = useResource(myEntries, raceId).data?.items;
  return useMemo(() => {
    const birdIds = new Map(categories.map(({ id }) => [id, new Set()]));
    entries?.forEach(({ categoryId, birdId }) => birdIds.get(categoryId)?.add(birdId));
    return {
      birdIdsIn: (category) => birdIds.get(category.id),
      categoryNamesOf: (bird) =>
        categories
          .filter(({ id }) => birdIds.get(id).has(bird.id))
          .map(({ name }) => name)
          .join(', '),
    };
  }, [entries, categories]);
};
