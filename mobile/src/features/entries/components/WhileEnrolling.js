import { useNavigation } from '@react-navigation/native';
import { EmptyState, Screen } from '../../../components';
import { formatDayAndTime } from '../../../utils/times';
import { WithRace } from '../../races/components/WithRace';

const WINDOW = 'Birds can be enrolled from when a race is published until it starts.';

const whyShut = ({ status, startAt, movedFrom }) => {
  if (status === 'draft') return { title: 'This race is not published yet', message: WINDOW };
  if (status === 'cancelled') {
    return { title: 'This race is cancelled', message: 'Its birds are free for other races.' };
  }
  if (status !== 'open') return { title: 'Enrolment has closed', message: WINDOW };
  const starts = movedFrom ? 'has moved to' : 'starts';
  return {
    title: 'Entries are closed',
    message: `The race ${starts} ${formatDayAndTime(startAt)}. Only an admin can reopen entries.`,
  };
};

/** Calls `children` with the race for as long as it takes entries. */
export const WhileEnrolling = ({ raceId, title, children }) => {
  const navigation = useNavigation();
  const shut = (race) => (
    <Screen title={title} subtitle={race.name}>
      <EmptyState
        icon="lock-outline"
        {...whyShut(race)}
        action={{ title: 'Back to the race', onPress: () => navigation.popTo('Race', { raceId }) }}
      />
    </Screen>
  );
  return (
    <WithRace raceId={raceId} title={title}>
      {(race) => (race.enrolmentOpen ? children(race) : shut(race))}
    </WithRace>
  );
};
