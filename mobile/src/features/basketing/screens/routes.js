export const basketingRoutes = [
  {
    name: 'Basketing',
    path: 'races/:raceId/basketing',
    getComponent: () => require('./BasketingScreen').BasketingScreen,
  },
  {
    name: 'BasketingLoft',
    path: 'races/:raceId/basketing/:userId',
    getComponent: () => require('./BasketingLoftScreen').BasketingLoftScreen,
  },
];
