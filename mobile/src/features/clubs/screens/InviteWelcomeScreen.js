import { useEffect } from 'react';
import { EmptyState, Screen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { inviteCheck } from '../clubsSlice';
import { OpenInAppButton } from '../components/OpenInAppButton';
import { SpentInvite } from '../components/SpentInvite';
import { dropHeldInvite, useHoldInvite } from '../heldInvite';

/** An invite link, opened by someone who has yet to sign in or to save a profile. */
export const InviteWelcomeScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const check = useResource(inviteCheck, token);
  const spent = check.error?.kind === 'refused';
  useHoldInvite(token);
  useEffect(() => {
    if (spent) dropHeldInvite();
  }, [spent, token]);
  const onPress = () => navigation.popTo(navigation.getState().routeNames[0]);

  if (spent) {
    return <SpentInvite error={check.error} action={{ title: 'Go on without it', onPress }} />;
  }
  if (check.status === 'loading') return <Screen title="Invite" resource={check} />;
  // A link that could not be checked gets the benefit of the doubt.
  return (
    <Screen title="Invite">
      <EmptyState
        icon="email-open-outline"
        title="You are invited to a club"
        message="First sign in, or create an account and set up your loft. The invite will wait for you."
        action={{ title: 'Continue', onPress }}
      >
        <OpenInAppButton token={token} />
      </EmptyState>
    </Screen>
  );
};
