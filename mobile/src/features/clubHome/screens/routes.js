export const clubHomeRoutes = [
  {
    name: 'Club',
    path: 'clubs/:clubId',
    getComponent: () => require('./ClubScreen').ClubScreen,
    screens: {
      Races: 'races',
      Leaderboard: 'leaderboard',
      Champions: 'champions',
      Chat: 'chat',
      Members: 'members',
    },
  },
];
