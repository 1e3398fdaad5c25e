import { ClubAboutScreen } from './ClubAboutScreen';
import { ClubFormScreen } from './ClubFormScreen';
import { CLUB_TAB_PATHS, ClubScreen } from './ClubScreen';
import { FindClubScreen } from './FindClubScreen';

export const clubRoutes = [
  { name: 'FindClub', path: 'clubs', component: FindClubScreen },
  { name: 'ClubForm', path: 'club-form', component: ClubFormScreen },
  { name: 'Club', path: 'clubs/:clubId', component: ClubScreen, screens: CLUB_TAB_PATHS },
  { name: 'ClubAbout', path: 'clubs/:clubId/about', component: ClubAboutScreen },
];
