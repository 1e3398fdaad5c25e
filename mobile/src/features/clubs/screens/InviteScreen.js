import { useEffect } from 'react';
import { Button, EmptyState, Notice, Screen } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useResource } from '../../../store/useResource';
import { invitingClub } from '../clubsSlice';
import { DistanceNote } from '../components/DistanceNote';
import { OpenInAppButton } from '../components/OpenInAppButton';
import { SpentInvite } from '../components/SpentInvite';
import { enterClub } from '../enterClub';
import { dropHeldInvite, useHoldInvite } from '../heldInvite';
import { acceptInvite } from '../inviteCommands';
import { describeClub, isMemberOf } from '../membership';

export const InviteScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const invite = useResource(invitingClub, token);
  const acceptance = useCommand(acceptInvite);
  const spent = invite.error?.kind === 'refused';
  const goHome = () => navigation.popTo('Main');

  // Leaving answers the invite, unless it never loaded: then it comes back at the next start.
  useHoldInvite(token);
  const seen = spent || invite.status === 'ready';
  useEffect(
    () => (seen ? navigation.addListener('beforeRemove', dropHeldInvite) : undefined),
    [navigation, seen],
  );

  const accept = async () => {
    const { value } = await acceptance.run(token);
    if (value) enterClub(navigation, value);
  };

  if (spent) {
    return <SpentInvite error={invite.error} action={{ title: 'Go to Home', onPress: goHome }} />;
  }
  return (
    <Screen title="Invite" resource={invite}>
      {(club) => (
        <EmptyState
          icon="email-open-outline"
          title={`You are ${isMemberOf(club) ? 'already in' : 'invited to'} ${club.name}`}
          message={describeClub(club)}
        >
          {!isMemberOf(club) && <DistanceNote centered />}
          <Notice message={acceptance.error?.message} />
          <Button
            title={isMemberOf(club) ? 'Open club' : 'Join club'}
            busy={acceptance.busy}
            onPress={accept}
          />
          <OpenInAppButton token={token} />
          <Button kind="plain" title="Not now" onPress={goHome} />
        </EmptyState>
      )}
    </Screen>
  );
};
