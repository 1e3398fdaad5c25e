import { Card, ConfirmButton, ListScreen, Stack, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { formatDayAndTime } from '../../../utils/times';
import { clubInvites } from '../clubsSlice';
import { AsAdmin } from '../components/AsAdmin';
import { cancelInvite } from '../inviteCommands';

const InviteCard = ({ clubId, invite: { id, phone, byName, expiresAt } }) => (
  <Card>
    <Stack gap="xs">
      <Text variant="heading">{phone}</Text>
      <Text variant="small" tone="muted">
        {`${byName ? `Made by ${byName}. ` : ''}Works until ${formatDayAndTime(expiresAt)}.`}
      </Text>
    </Stack>
    <ConfirmButton
      title="Cancel invite"
      label={`Cancel invite to ${phone}`}
      command={cancelInvite}
      argument={{ clubId, inviteId: id }}
      question={{
        title: `Cancel the invite to ${phone}?`,
        message: 'Its link will stop working. You can make a new one.',
        confirmTitle: 'Yes, cancel it',
        closeTitle: 'Keep it',
      }}
    />
  </Card>
);

const Invites = ({ club }) => (
  <ListScreen
    title="Unused invites"
    subtitle={club.name}
    resource={useResource(clubInvites, club.id)}
    renderItem={(invite) => <InviteCard clubId={club.id} invite={invite} />}
    empty={{
      icon: 'email-outline',
      title: 'No unused invites',
      message: 'An invite is listed here until it is used or cancelled, or its 7 days run out.',
    }}
  />
);

export const InvitesScreen = ({ route }) => <AsAdmin clubId={route.params.clubId} Body={Invites} />;
