import { WithRace } from '../../races/components/WithRace';
import { Lofts } from '../components/Lofts';

export const BasketingScreen = ({ route }) => (
  <WithRace raceId={route.params.raceId} title="Basketing" forAdmins>
    {(race) => <Lofts race={race} />}
  </WithRace>
);
