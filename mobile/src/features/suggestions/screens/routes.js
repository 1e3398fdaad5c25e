export const suggestionRoutes = [
  {
    name: 'Suggestions',
    path: 'races/:raceId/suggestions',
    getComponent: () => require('./SuggestionsScreen').SuggestionsScreen,
  },
];
