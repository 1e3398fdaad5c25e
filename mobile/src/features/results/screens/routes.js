export const resultRoutes = [
  {
    name: 'Results',
    path: 'races/:raceId/results',
    getComponent: () => require('./ResultsScreen').ResultsScreen,
  },
];
