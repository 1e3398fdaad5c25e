export const raceHomeRoutes = [
  { name: 'Race', path: 'races/:raceId', getComponent: () => require('./RaceScreen').RaceScreen },
];
