import { CaptureScreen } from './CaptureScreen';
import { WrongBirdScreen } from './WrongBirdScreen';

export const arrivalRoutes = [
  {
    name: 'Capture',
    path: 'races/:raceId/clock',
    component: CaptureScreen,
    // Clocking needs no token, so a 401 never closes the camera.
    stages: ['ready', 'expired'],
  },
  {
    name: 'ChangeBird',
    path: 'races/:raceId/arrivals/:arrivalId/bird',
    component: WrongBirdScreen,
  },
];
