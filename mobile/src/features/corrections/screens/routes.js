import { RaceTimesScreen } from './RaceTimesScreen';

export const correctionRoutes = [
  { name: 'RaceTimes', path: 'races/:raceId/times', component: RaceTimesScreen },
];
