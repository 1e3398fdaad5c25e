import { TimesForm } from '../components/TimesForm';
import { WithRace } from '../../races/components/WithRace';

export const RaceTimesScreen = ({ route }) => (
  <WithRace raceId={route.params.raceId} title="Correct times" forAdmins>
    {(race) => <TimesForm race={race} />}
  </WithRace>
);
