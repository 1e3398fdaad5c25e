import { BasketingLoftScreen } from './BasketingLoftScreen';
import { BasketingScreen } from './BasketingScreen';

export const basketingRoutes = [
  { name: 'Basketing', path: 'races/:raceId/basketing', component: BasketingScreen },
  {
    name: 'BasketingLoft',
    path: 'races/:raceId/basketing/:userId',
    component: BasketingLoftScreen,
  },
];
