import { EmptyState, Screen } from '../../../components';
import { OpenInAppButton } from '../components/OpenInAppButton';
import { useHoldInvite } from '../heldInvite';

/** An invite link, opened by someone who has yet to sign in or to save a profile. */
export const InviteWelcomeScreen = ({ navigation, route }) => {
  const { token } = route.params;
  useHoldInvite(token);
  const goToFirstRoute = () => navigation.popTo(navigation.getState().routeNames[0]);

  return (
    <Screen title="Invite">
      <EmptyState
        icon="email-open-outline"
        title="You are invited to a club"
        message="First sign in, or create an account and set up your loft. The invite will wait for you."
        action={{ title: 'Continue', onPress: goToFirstRoute }}
      >
        <OpenInAppButton token={token} />
      </EmptyState>
    </Screen>
  );
};
