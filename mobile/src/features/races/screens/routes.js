import { RaceFormScreen } from './RaceFormScreen';

export const raceRoutes = [{ name: 'RaceForm', path: 'race-form', component: RaceFormScreen }];
