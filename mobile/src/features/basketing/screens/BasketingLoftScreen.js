import { WithRace } from '../../races/components/WithRace';
import { LoftBirds } from '../components/LoftBirds';

export const BasketingLoftScreen = ({ route: { params } }) => (
  <WithRace raceId={params.raceId} title="Basketing" forAdmins>
    {(race) => <LoftBirds key={params.userId} race={race} userId={params.userId} />}
  </WithRace>
);
