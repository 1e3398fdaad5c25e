import { PasswordScreen } from './PasswordScreen';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInScreen } from './SignInScreen';

export const profileRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages: ['signedOut', 'expired'] },
  { name: 'ProfileSetup', path: 'welcome', component: ProfileSetupScreen, stages: ['setup'] },
  { name: 'ProfileEdit', path: 'profile/edit', component: ProfileEditScreen },
  { name: 'Password', path: 'profile/password', component: PasswordScreen },
];
