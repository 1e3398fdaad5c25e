import { LIMITS } from '@pigeon-race/rules';
import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

// More than a club's race has, so that all of it can be read offline without being scrolled first.
const FIRST_ROWS = 200;

const rowsToFetch = (count) =>
  count <= FIRST_ROWS ? FIRST_ROWS : Math.ceil(count / LIMITS.pageSize) * LIMITS.pageSize;

export const resultsSlice = createResourceSlice('results', {
  categoryResults: ({ raceId, categoryId }, { count, held }) =>
    getPages(`/races/${raceId}/categories/${categoryId}/results`, {
      count: rowsToFetch(count),
      held,
    }),
});

export const { categoryResults } = resultsSlice.resources;
