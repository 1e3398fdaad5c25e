import { useSelector } from 'react-redux';
import { useResource } from '../../../store/useResource';
import { selectIsSending } from '../../arrivals/outboxSlice';
import { isMemberOf } from '../../clubs/membership';
import { myEntries } from '../../entries/entriesSlice';
import { clubRaces, race } from '../../races/racesSlice';
import { categoryResults } from '../../results/resultsSlice';

const Kept = ({ resource, argument }) => {
  useResource(resource, argument);
  return null;
};

const KeptRace = ({ raceId, withResults }) => {
  const { data } = useResource(race, raceId);
  useResource(myEntries, raceId);
  return (
    withResults &&
    data?.categories.map(({ id }) => (
      <Kept key={id} resource={categoryResults} argument={{ raceId, categoryId: id }} />
    ))
  );
};

const KeptClub = ({ club: { id, nextRace }, raceDay }) => {
  const { data } = useResource(clubRaces, id);
  const lastRace = data?.items.find(({ status }) => status === 'closed');
  return (
    <>
      {nextRace && <KeptRace raceId={nextRace.id} />}
      {lastRace && !raceDay && <KeptRace raceId={lastRace.id} withResults />}
    </>
  );
};

/**
 * Draws nothing. It loads each club's races, next race and last result, so that they can be read
 * offline without having been opened. A poor link is left to arrivals: nothing loads while they
 * are being sent, and no result on a `raceDay`.
 */
export const KeptClubs = ({ clubs, raceDay }) =>
  !useSelector(selectIsSending) &&
  clubs.filter(isMemberOf).map((club) => <KeptClub key={club.id} club={club} raceDay={raceDay} />);
