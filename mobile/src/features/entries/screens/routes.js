export const entryRoutes = [
  {
    name: 'Enrol',
    path: 'races/:raceId/enrol',
    getComponent: () => require('./EnrolScreen').EnrolScreen,
  },
  {
    name: 'Entries',
    path: 'races/:raceId/entries',
    getComponent: () => require('./EntriesScreen').EntriesScreen,
  },
];
