import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

// More than a club's race has, so that all of it can be read offline without being scrolled first.
// The API's largest page takes long enough to read in that scrolling would stutter.
const ROWS_AT_ONCE = 200;

const rowsToFetch = (count) => Math.ceil(count / ROWS_AT_ONCE) * ROWS_AT_ONCE;

export const resultsSlice = createResourceSlice('results', {
  categoryResults: ({ raceId, categoryId }, { count, held }) =>
    getPages(`/races/${raceId}/categories/${categoryId}/results`, {
      count: rowsToFetch(count),
      held,
    }),
});

export const { categoryResults } = resultsSlice.resources;
