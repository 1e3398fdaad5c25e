export const clubRoutes = [
  {
    name: 'FindClub',
    path: 'clubs',
    getComponent: () => require('./FindClubScreen').FindClubScreen,
  },
  {
    name: 'ClubForm',
    path: 'club-form',
    getComponent: () => require('./ClubFormScreen').ClubFormScreen,
  },
  {
    name: 'ClubAbout',
    path: 'clubs/:clubId/about',
    getComponent: () => require('./ClubAboutScreen').ClubAboutScreen,
  },
  {
    name: 'InviteFancier',
    path: 'clubs/:clubId/invite',
    getComponent: () => require('./InviteFancierScreen').InviteFancierScreen,
  },
  {
    name: 'Invites',
    path: 'clubs/:clubId/invites',
    getComponent: () => require('./InvitesScreen').InvitesScreen,
  },
  {
    name: 'Invite',
    path: 'invite/:token',
    getComponent: () => require('./InviteScreen').InviteScreen,
  },
  {
    name: 'Invite',
    path: 'invite/:token',
    getComponent: () => require('./InviteWelcomeScreen').InviteWelcomeScreen,
    stages: ['signedOut', 'expired', 'setup'],
  },
];
