import { RaceForm } from '../components/RaceForm';
import { WithRace } from '../components/WithRace';
import { copyOf, NEW_RACE } from '../raceSetup';

/** Edits the race `raceId`, or makes a new one: for `clubId`, or from the race `copyId`. */
export const RaceFormScreen = ({ route }) => {
  const { clubId, raceId, copyId } = route.params ?? {};
  if (!raceId && !copyId) return <RaceForm title="New race" clubId={clubId} blank={NEW_RACE} />;
  const title = raceId ? 'Edit race' : 'Copy race';
  return (
    <WithRace raceId={raceId ?? copyId} title={title} forAdmins>
      {(race) =>
        raceId ? (
          <RaceForm title={title} race={race} blank={NEW_RACE} />
        ) : (
          <RaceForm title={title} clubId={race.clubId} blank={copyOf(race)} />
        )
      }
    </WithRace>
  );
};
