export const championRoutes = [
  {
    name: 'ChampionForm',
    path: 'clubs/:clubId/champion-form',
    getComponent: () => require('./ChampionFormScreen').ChampionFormScreen,
  },
];
