import { Button, Notice } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useNotificationOffer } from '../../notices/useNotificationOffer';
import { askToJoin } from '../clubsSlice';
import { isMemberOf, isWaitingFor } from '../membership';

/** Draws nothing for a club that I am in, or have asked to join. */
export const JoinButton = ({ club, ...button }) => {
  const { run, busy, error } = useCommand(askToJoin);
  useNotificationOffer(isWaitingFor(club));
  if (isMemberOf(club) || isWaitingFor(club)) return null;
  return (
    <>
      <Notice message={error?.message} />
      <Button
        title="Request to join"
        icon="account-plus-outline"
        busy={busy}
        onPress={() => run(club.id)}
        {...button}
      />
    </>
  );
};
