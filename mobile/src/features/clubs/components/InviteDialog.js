import { Button, Card, Dialog, Notice, Text } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { formatDayAndTime } from '../../../utils/times';
import { textInvite } from '../inviteCommands';

export const InviteDialog = ({ clubName, invite, onClose }) => {
  const { run, error } = useCommand(textInvite);
  return (
    <Dialog
      title={`Invite ${invite.name ?? invite.phone}`}
      message={`Whoever opens this link becomes a member. It works once, until ${formatDayAndTime(invite.expiresAt)}.`}
      closeTitle="Done"
      onClose={onClose}
    >
      <Card>
        <Text variant="small" selectable>
          {invite.link}
        </Text>
      </Card>
      <Notice message={error?.message} />
      <Button
        icon="message-text-outline"
        title="Send by SMS"
        onPress={() => run({ clubName, invite })}
      />
    </Dialog>
  );
};
