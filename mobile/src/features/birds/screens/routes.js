import { BirdFormScreen } from './BirdFormScreen';
import { BirdScreen } from './BirdScreen';

export const birdRoutes = [
  { name: 'Bird', path: 'birds/:birdId', component: BirdScreen },
  { name: 'BirdForm', path: 'bird-form', component: BirdFormScreen },
];
