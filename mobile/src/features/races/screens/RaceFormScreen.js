import { RaceForm } from '../components/RaceForm';
import { WithRace } from '../components/WithRace';

export const RaceFormScreen = ({ route }) => {
  const { clubId, raceId } = route.params ?? {};
  if (!raceId) return <RaceForm clubId={clubId} />;
  return (
    <WithRace raceId={raceId} title="Edit race" forAdmins>
      {(race) => <RaceForm race={race} />}
    </WithRace>
  );
};
