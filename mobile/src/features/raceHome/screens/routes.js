import { RaceScreen } from './RaceScreen';

export const raceHomeRoutes = [{ name: 'Race', path: 'races/:raceId', component: RaceScreen }];
