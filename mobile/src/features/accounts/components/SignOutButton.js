import { ConfirmButton } from '../../../components';
import { signOut } from '../accountsSlice';

export const SignOutButton = () => (
  <ConfirmButton
    title="Sign out"
    icon="logout"
    command={signOut}
    question={{
      title: 'Sign out?',
      message: 'You will need a connection to sign in again.',
      confirmTitle: 'Yes, sign out',
    }}
  />
);
