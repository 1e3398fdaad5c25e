import { useSelector } from 'react-redux';
import { FormScreen, Text } from '../../../components';
import { me } from '../../accounts/accountsSlice';
import { ProfileForm } from '../components/ProfileForm';
import { SignOutButton } from '../components/SignOutButton';

export const ProfileSetupScreen = () => {
  const user = useSelector((state) => me.select(state));
  return (
    <FormScreen title="Set up your loft" back={false}>
      <Text tone="muted">
        Race distances are measured to your loft. Only you, and the admins of a race that you enter,
        see where it is.
      </Text>
      {user && <ProfileForm user={user} />}
      <SignOutButton />
    </FormScreen>
  );
};
