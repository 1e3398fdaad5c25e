import { ClubAboutScreen } from './ClubAboutScreen';
import { ClubFormScreen } from './ClubFormScreen';
import { FindClubScreen } from './FindClubScreen';
import { InviteFancierScreen } from './InviteFancierScreen';
import { InviteScreen } from './InviteScreen';
import { InvitesScreen } from './InvitesScreen';
import { InviteWelcomeScreen } from './InviteWelcomeScreen';

export const clubRoutes = [
  { name: 'FindClub', path: 'clubs', component: FindClubScreen },
  { name: 'ClubForm', path: 'club-form', component: ClubFormScreen },
  { name: 'ClubAbout', path: 'clubs/:clubId/about', component: ClubAboutScreen },
  { name: 'InviteFancier', path: 'clubs/:clubId/invite', component: InviteFancierScreen },
  { name: 'Invites', path: 'clubs/:clubId/invites', component: InvitesScreen },
  { name: 'Invite', path: 'invite/:token', component: InviteScreen },
  {
    name: 'Invite',
    path: 'invite/:token',
    component: InviteWelcomeScreen,
    stages: ['signedOut', 'expired', 'setup'],
  },
];
