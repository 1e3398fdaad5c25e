export const reviewRoutes = [
  {
    name: 'Review',
    path: 'races/:raceId/review',
    getComponent: () => require('./ReviewScreen').ReviewScreen,
  },
  {
    name: 'ReviewCard',
    path: 'races/:raceId/review/:arrivalId',
    getComponent: () => require('./ReviewCardScreen').ReviewCardScreen,
  },
];
