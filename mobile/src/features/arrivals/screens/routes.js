export const getCaptureScreen = () => require('./CaptureScreen').CaptureScreen;

export const arrivalRoutes = [
  {
    name: 'Capture',
    path: 'races/:raceId/clock',
    getComponent: getCaptureScreen,
    // Clocking needs no token, so a 401 never closes the camera.
    stages: ['ready', 'expired'],
  },
  {
    name: 'ChangeBird',
    path: 'races/:raceId/arrivals/:arrivalId/bird',
    getComponent: () => require('./WrongBirdScreen').WrongBirdScreen,
  },
];
