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
      <Text variant="small" tone="muted">
        {`This ${member.phone ? 'number' : 'e-mail'} is unverified: anyone could have typed it. Check with the fancier before you approve.`}
      </Text>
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

const STEPPING_DOWN = {
  title: 'Step down as admin?',
  message:
    'You can then no longer run races or manage members, and your unused invites stop working. Only another admin can undo this.',
  confirmTitle: 'Yes, step down',
};

const removalOf = (member) => ({
  title: `Remove ${nameOf(member)}?`,
  message:
    'They will be told, and their birds are withdrawn from open races. No invite made until now lets them back in. Their past results stay.',
  confirmTitle: 'Yes, remove',
});

// One dialog whose contents change, since iOS can hang when two are dismissed together.
const MemberDialog = ({ member, who, isMe, onClose }) => {
  const [asking, setAsking] = useState(false);
  const change = useCommand(setRole);
  const removal = useCommand(removeMember);
  const { role, ...roleButton } = ROLE_CHANGES[member.role];
  const closeIfDone = ({ error }) => error || onClose();
  const [command, { confirmTitle, ...question }] = isMe
    ? [change, STEPPING_DOWN]
    : [removal, removalOf(member)];

  return asking ? (
    <Dialog {...question} onClose={onClose}>
      <Notice message={command.error?.message} />
      <Button
        kind="danger"
        title={confirmTitle}
        busy={command.busy}
        onPress={() => command.run({ ...who, role }).then(closeIfDone)}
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
        onPress={() => (isMe ? setAsking(true) : change.run({ ...who, role }).then(closeIfDone))}
      />
      {!isMe && (
        <Button
          kind="danger"
          title="Remove from club"
          icon="account-remove"
          onPress={() => setAsking(true)}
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
