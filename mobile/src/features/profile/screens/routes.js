export const profileRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('./SignInScreen').SignInScreen,
    stages: ['signedOut', 'expired'],
  },
  {
    name: 'ProfileSetup',
    path: 'welcome',
    getComponent: () => require('./ProfileSetupScreen').ProfileSetupScreen,
    stages: ['setup'],
  },
  {
    name: 'ProfileEdit',
    path: 'profile/edit',
    getComponent: () => require('./ProfileEditScreen').ProfileEditScreen,
  },
  {
    name: 'Password',
    path: 'profile/password',
    getComponent: () => require('./PasswordScreen').PasswordScreen,
  },
];
