import { ReviewScreen } from './ReviewScreen';

export const reviewRoutes = [
  { name: 'Review', path: 'races/:raceId/review', component: ReviewScreen },
];
