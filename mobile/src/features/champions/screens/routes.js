import { ChampionFormScreen } from './ChampionFormScreen';

export const championRoutes = [
  { name: 'ChampionForm', path: 'clubs/:clubId/champion-form', component: ChampionFormScreen },
];
