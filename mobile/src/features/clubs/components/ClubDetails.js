import { formatCount } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, ConfirmButton, Fact, Screen, Text } from '../../../components';
import { deleteClub, leaveClub } from '../clubsSlice';
import { isAdminOf, whyOutOf } from '../membership';
import { DistanceNote } from './DistanceNote';
import { JoinButton } from './JoinButton';
import { MembershipPill } from './MembershipPill';

const STANDING = {
  none: 'Races, results, champions and chat are for members.',
  pending: 'An admin of the club will approve or reject your request. You will be told which.',
};

const WAYS_OUT = {
  active: {
    title: 'Leave club',
    icon: 'exit-run',
    question: {
      title: 'Leave this club?',
      message:
        'Your birds are withdrawn from open races, and you cannot clock in one that is flying. Your past results stay.',
      confirmTitle: 'Yes, leave',
    },
  },
  pending: {
    title: 'Withdraw request',
    kind: 'secondary',
    question: { title: 'Withdraw your request?', confirmTitle: 'Yes, withdraw' },
  },
};

// The last admin cannot leave, so for an only member this is the way out.
const DELETION = {
  title: 'Delete club',
  icon: 'delete-outline',
  command: deleteClub,
  question: {
    title: 'Delete this club?',
    message:
      'Its races, chat and champions go with it, for good. A club that has raced cannot be deleted.',
    confirmTitle: 'Yes, delete',
  },
};

const Details = ({ club }) => {
  const navigation = useNavigation();
  const status = club.membership?.status ?? 'none';
  const standing = STANDING[status] ?? whyOutOf(club);
  const wayOut = isAdminOf(club) && club.memberCount === 1 ? DELETION : WAYS_OUT[status];
  return (
    <>
      <Card>
        <Text variant="title">{club.name}</Text>
        <MembershipPill membership={club.membership} />
        <Fact label="Region" value={club.region} />
        <Fact label="Members" value={formatCount(club.memberCount)} />
      </Card>
      {standing && <Text tone="muted">{standing}</Text>}
      <DistanceNote />
      <JoinButton club={club} />
      {isAdminOf(club) && (
        <Button
          kind="secondary"
          icon="pencil-outline"
          title="Rename club"
          onPress={() => navigation.navigate('ClubForm', { clubId: club.id })}
        />
      )}
      {wayOut && (
        <ConfirmButton
          key={status}
          command={leaveClub}
          {...wayOut}
          argument={club}
          onDone={() => navigation.popTo('Main')}
        />
      )}
    </>
  );
};

/** A club's public details, where I stand with it, and the way in or out. */
export const ClubDetails = ({ resource }) => (
  <Screen title="Club" resource={resource}>
    {(club) => <Details club={club} />}
  </Screen>
);
