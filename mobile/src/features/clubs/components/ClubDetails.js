import { formatCount } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { Card, ConfirmButton, Fact, Screen, Text } from '../../../components';
import { leaveClub } from '../clubsSlice';
import { JoinButton } from './JoinButton';
import { MembershipPill } from './MembershipPill';

const STANDING = {
  none: 'Races, results, champions and chat are for members.',
  pending: 'An admin of the club will approve or reject your request. You will be told which.',
  rejected: 'The club did not accept your request. You can ask again.',
  removed: 'An admin removed you from this club. Your past results stay.',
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

const Details = ({ club }) => {
  const navigation = useNavigation();
  const status = club.membership?.status ?? 'none';
  return (
    <>
      <Card>
        <Text variant="title">{club.name}</Text>
        <MembershipPill membership={club.membership} />
        <Fact label="Region" value={club.region} />
        <Fact label="Members" value={formatCount(club.memberCount)} />
      </Card>
      {STANDING[status] && <Text tone="muted">{STANDING[status]}</Text>}
      <JoinButton club={club} />
      {WAYS_OUT[status] && (
        <ConfirmButton
          {...WAYS_OUT[status]}
          command={leaveClub}
          argument={club.id}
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
