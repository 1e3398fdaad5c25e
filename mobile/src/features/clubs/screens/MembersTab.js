import { SECOND } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, ListScreen } from '../../../components';
import { useResource } from '../../../store/useResource';
import { selectSession } from '../../accounts/accountsSlice';
import { MemberCard } from '../components/MemberCard';
import { clubMembers } from '../membersSlice';

export const MembersTab = ({ club }) => {
  const navigation = useNavigation();
  const myId = useSelector(selectSession).userId;
  const members = useResource(clubMembers, club.id, { pollMs: 15 * SECOND });
  const layoutKeyOf = (member) =>
    member.status === 'pending' ? members.data.items.indexOf(member) : null;
  return (
    <ListScreen
      resource={members}
      top={
        <>
          <Button
            kind="secondary"
            icon="account-plus-outline"
            title="Invite a fancier"
            onPress={() => navigation.navigate('InviteFancier', { clubId: club.id })}
          />
          <Button
            kind="plain"
            title="Unused invites"
            onPress={() => navigation.navigate('Invites', { clubId: club.id })}
          />
        </>
      }
      keyOf={({ userId }) => userId}
      renderItem={(member) => (
        <MemberCard
          clubId={club.id}
          member={member}
          isMe={member.userId === myId}
          layoutKey={layoutKeyOf(member)}
        />
      )}
    />
  );
};
