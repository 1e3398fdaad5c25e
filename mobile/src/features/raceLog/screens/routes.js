export const raceLogRoutes = [
  {
    name: 'RaceLog',
    path: 'races/:raceId/log',
    getComponent: () => require('./RaceLogScreen').RaceLogScreen,
  },
];
