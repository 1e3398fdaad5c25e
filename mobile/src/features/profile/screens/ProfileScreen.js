import { formatPosition } from '@pigeon-race/rules';
import { Card, Fact, ListCard, PinMap, Screen, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { colors } from '../../../theme/theme';
import { me } from '../../accounts/accountsSlice';
import { SignOutButton } from '../components/SignOutButton';

export const ProfileScreen = ({ navigation }) => {
  const resource = useResource(me);
  const user = resource.data;
  return (
    <Screen title="Profile" back={false} resource={resource}>
      {user?.loft && (
        <Card>
          <Text variant="title">{user.displayName}</Text>
          <Fact label="Signs in as" value={user.phone ?? user.email} />
          <Fact label="Loft" value={user.loftName} />
          <Fact label="Position" value={formatPosition(user.loft)} />
          <PinMap
            height={96}
            pins={[{ id: 'loft', label: 'Your loft', color: colors.accent, ...user.loft }]}
          />
        </Card>
      )}
      <ListCard
        icon="account-edit-outline"
        title="Edit profile"
        onPress={() => navigation.navigate('ProfileEdit')}
      />
      <ListCard
        icon="lock-outline"
        title="Change password"
        onPress={() => navigation.navigate('Password')}
      />
      <ListCard
        icon="format-font"
        title="Font licences"
        onPress={() => navigation.navigate('FontLicences')}
      />
      <SignOutButton />
    </Screen>
  );
};
