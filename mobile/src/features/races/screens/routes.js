import { RaceFormScreen } from './RaceFormScreen';
import { RaceScreen } from './RaceScreen';
import { RaceTimesScreen } from './RaceTimesScreen';

export const raceRoutes = [
  { name: 'Race', path: 'races/:raceId', component: RaceScreen },
  { name: 'RaceForm', path: 'race-form', component: RaceFormScreen },
  { name: 'RaceTimes', path: 'races/:raceId/times', component: RaceTimesScreen },
];
