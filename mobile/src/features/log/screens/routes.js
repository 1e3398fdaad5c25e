import { RaceLogScreen } from './RaceLogScreen';

export const logRoutes = [{ name: 'RaceLog', path: 'races/:raceId/log', component: RaceLogScreen }];
