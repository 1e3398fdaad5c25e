import { SuggestionsScreen } from './SuggestionsScreen';

export const suggestionRoutes = [
  { name: 'Suggestions', path: 'races/:raceId/suggestions', component: SuggestionsScreen },
];
