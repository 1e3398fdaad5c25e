import { CLUB_TAB_PATHS, ClubScreen } from './ClubScreen';

export const clubHomeRoutes = [
  { name: 'Club', path: 'clubs/:clubId', component: ClubScreen, screens: CLUB_TAB_PATHS },
];
