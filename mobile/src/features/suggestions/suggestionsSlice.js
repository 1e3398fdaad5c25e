import { getPages } from '../../api/pages';
import { createResourceSlice } from '../../store/createResourceSlice';

export const suggestionsSlice = createResourceSlice('suggestions', {
  suggestions: (raceId, paging) => getPages(`/races/${raceId}/suggestions`, paging),
});

export const { suggestions } = suggestionsSlice.resources;
