import { CaptureScreen } from './CaptureScreen';

export const arrivalRoutes = [
  {
    name: 'Capture',
    path: 'races/:raceId/clock',
    component: CaptureScreen,
    // Clocking needs no token, so a 401 never closes the camera.
    stages: ['ready', 'expired'],
  },
];
