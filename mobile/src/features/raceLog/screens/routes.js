import { RaceLogScreen } from './RaceLogScreen';

export const raceLogRoutes = [
  { name: 'RaceLog', path: 'races/:raceId/log', component: RaceLogScreen },
];
