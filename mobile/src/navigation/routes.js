import { profileRoutes } from '../features/profile/screens/routes';
import { arrivalRoutes } from '../features/arrivals/screens/routes';
import { birdRoutes } from '../features/birds/screens/routes';
import { championRoutes } from '../features/champions/screens/routes';
import { clubRoutes } from '../features/clubs/screens/routes';
import { clubHomeRoutes } from '../features/clubHome/screens/routes';
import { correctionRoutes } from '../features/corrections/screens/routes';
import { documentRoutes } from '../features/documents/screens/routes';
import { entryRoutes } from '../features/entries/screens/routes';
import { raceLogRoutes } from '../features/raceLog/screens/routes';
import { raceHomeRoutes } from '../features/raceHome/screens/routes';
import { raceRoutes } from '../features/races/screens/routes';
import { resultRoutes } from '../features/results/screens/routes';
import { reviewRoutes } from '../features/review/screens/routes';
import { suggestionRoutes } from '../features/suggestions/screens/routes';
import { basketingRoutes } from '../features/basketing/screens/routes';
import { MAIN_TAB_PATHS, MainTabs } from './MainTabs';

/**
 * Each is { name, path, getComponent }, with `screens` for the paths of its tabs, and `stages` if
 * it is not only for a signed-in user with a profile. A stage opens on its first route.
 * `getComponent` requires the screen, so that a start runs no screen's code but the one it shows.
 */
export const ROUTES = [
  { name: 'Main', path: '', getComponent: () => MainTabs, screens: MAIN_TAB_PATHS },
  ...profileRoutes,
  ...arrivalRoutes,
  ...birdRoutes,
  ...clubRoutes,
  ...clubHomeRoutes,
  ...raceRoutes,
  ...raceHomeRoutes,
  ...correctionRoutes,
  ...entryRoutes,
  ...suggestionRoutes,
  ...reviewRoutes,
  ...raceLogRoutes,
  ...resultRoutes,
  ...documentRoutes,
  ...championRoutes,
  ...basketingRoutes,
];
