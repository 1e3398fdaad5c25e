export const birdRoutes = [
  { name: 'Bird', path: 'birds/:birdId', getComponent: () => require('./BirdScreen').BirdScreen },
  {
    name: 'BirdForm',
    path: 'bird-form',
    getComponent: () => require('./BirdFormScreen').BirdFormScreen,
  },
];
