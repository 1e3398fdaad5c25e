export const raceRoutes = [
  {
    name: 'RaceForm',
    path: 'race-form',
    getComponent: () => require('./RaceFormScreen').RaceFormScreen,
  },
];
