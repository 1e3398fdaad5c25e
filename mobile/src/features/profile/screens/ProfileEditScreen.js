import { FormScreen, LoadState, Notice } from '../../../components';
import { useResource } from '../../../store/useResource';
import { me } from '../../accounts/accountsSlice';
import { ProfileForm } from '../components/ProfileForm';

export const ProfileEditScreen = ({ navigation }) => {
  const user = useResource(me);
  return (
    <FormScreen title="Edit profile">
      <LoadState resource={user} />
      <Notice
        tone="info"
        message="Birds already enrolled keep the loft position that they were enrolled with."
      />
      {user.data && <ProfileForm user={user.data} onSaved={() => navigation.goBack()} />}
    </FormScreen>
  );
};
