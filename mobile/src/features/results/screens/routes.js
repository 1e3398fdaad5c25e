import { ResultsScreen } from './ResultsScreen';

export const resultRoutes = [
  { name: 'Results', path: 'races/:raceId/results', component: ResultsScreen },
];
