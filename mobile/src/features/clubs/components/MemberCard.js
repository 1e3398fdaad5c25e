import { memo, useState } from 'react';
import {
  Button,
  Card,
  ConfirmButton,
  Dialog,
  ListCard,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useSteady } from '../../../utils/useSteady';
import { approveMember, rejectMember, removeMember, setRole } from '../membersSlice';
import { MembershipPill } from './MembershipPill';

const ROLE_CHANGES = {
  member: { role: 'admin', title: 'Make admin', icon: 'shield-account' },
  admin: { role: 'member', title: 'Make ordinary member', icon: 'account' },
};

const nameOf = ({ displayName }) => displayName ?? 'No name yet';

const contactOf = ({ loftName, phone, email }) =>
  [loftName, phone, email].filter(Boolean).join(' · ');

// The next request moves up under the thumb, where a double tap would admit a stranger.
const JoinRequest = ({ member, who, layoutKey }) => {
  const steady = useSteady(layoutKey);
  const approval = useCommand(approveMember);
  const name = nameOf(member);
  return (
    <Card highlighted>
      <Stack gap="xs">
        <Text variant="heading">{name}</Text>
        <Text variant="small" tone="muted">
          {contactOf(member)}
        </Text>
        <MembershipPill membership={member} />
      </Stack>
      <Notice message={approval.error?.message} />
      <Row wrap>
        <ConfirmButton
          grow
          title="Reject"
          label={`Reject ${name}`}
          command={rejectMember}
          argument={who}
          question={{
            title: `Reject ${name}?`,
            message: 'They will be told, and can ask again.',
            confirmTitle: 'Yes, reject',
          }}
        />
        <Button
          grow
          title="Approve"
          label={`Approve ${name}`}
          busy={approval.busy}
          disabled={!steady}
          onPress={() => approval.run(who)}
        />
      </Row>
    </Card>
  );
};

// One dialog whose contents change, since iOS can hang when two are dismissed together.
const MemberDialog = ({ member, who, isMe, onClose }) => {
  const [removing, setRemoving] = useState(false);
  const change = useCommand(setRole);
  const removal = useCommand(removeMember);
  const { role, ...roleButton } = ROLE_CHANGES[member.role];
  const closeIfDone = ({ error }) => error || onClose();

  return removing ? (
    <Dialog
      title={`Remove ${nameOf(member)}?`}
      message="They will no longer see the club, and their birds are withdrawn from open races. Their past results stay."
      onClose={onClose}
    >
      <Notice message={removal.error?.message} />
      <Button
        kind="danger"
        title="Yes, remove"
        busy={removal.busy}
        onPress={() => removal.run(who).then(closeIfDone)}
      />
    </Dialog>
  ) : (
    <Dialog
      title={nameOf(member)}
      message="Admins set up races, review arrivals and manage members."
      onClose={onClose}
    >
      <Notice message={change.error?.message} />
      <Button
        {...roleButton}
        kind="secondary"
        busy={change.busy}
        onPress={() => change.run({ ...who, role }).then(closeIfDone)}
      />
      {!isMe && (
        <Button
          kind="danger"
          title="Remove from club"
          icon="account-remove"
          onPress={() => setRemoving(true)}
        />
      )}
    </Dialog>
  );
};

export const MemberCard = memo(function MemberCard({ clubId, member, isMe, layoutKey }) {
  const [managing, setManaging] = useState(false);
  const who = { clubId, userId: member.userId };
  if (member.status === 'pending')
    return <JoinRequest member={member} who={who} layoutKey={layoutKey} />;
  return (
    <>
      <ListCard
        title={isMe ? `${nameOf(member)} (you)` : nameOf(member)}
        subtitle={contactOf(member)}
        onPress={() => setManaging(true)}
      >
        <MembershipPill membership={member} />
      </ListCard>
      {managing && (
        <MemberDialog member={member} who={who} isMe={isMe} onClose={() => setManaging(false)} />
      )}
    </>
  );
});
