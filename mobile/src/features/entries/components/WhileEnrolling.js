import { useNavigation } from '@react-navigation/native';
import { EmptyState, Screen } from '../../../components';
import { WithRace } from '../../races/components/WithRace';
import { isPublished } from '../../races/raceStatus';

/** Calls `children` with the race for as long as it takes entries. */
export const WhileEnrolling = ({ raceId, title, children }) => {
  const navigation = useNavigation();
  const shut = (race) => (
    <Screen title={title} subtitle={race.name}>
      <EmptyState
        icon="lock-outline"
        title={isPublished(race) ? 'Enrolment has closed' : 'This race is not published yet'}
        message="Birds can be enrolled from when a race is published until it starts."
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
