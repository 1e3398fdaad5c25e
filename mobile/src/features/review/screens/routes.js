import { ReviewCardScreen } from './ReviewCardScreen';
import { ReviewScreen } from './ReviewScreen';

export const reviewRoutes = [
  { name: 'Review', path: 'races/:raceId/review', component: ReviewScreen },
  { name: 'ReviewCard', path: 'races/:raceId/review/:arrivalId', component: ReviewCardScreen },
];
