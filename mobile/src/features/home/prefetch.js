import { fetched } from '../../store/fetched';
import { isMemberOf } from '../clubs/membership';
import { myEntries } from '../entries/entriesSlice';
import { clubRaces, race } from '../races/racesSlice';
import { categoryResults } from '../results/resultsSlice';
import { thisYear, yearStandings } from '../standings/standingsSlice';

const prefetchRace = (raceId) => (dispatch) => {
  dispatch(fetched(myEntries, raceId));
  return dispatch(fetched(race, raceId));
};

const prefetchClub = (club, raceDay) => async (dispatch) => {
  if (club.nextRace) dispatch(prefetchRace(club.nextRace.id));
  const races = await dispatch(fetched(clubRaces, club.id));
  const raceId = races?.items.find(({ status }) => status === 'closed')?.id;
  if (raceDay) return;
  dispatch(fetched(yearStandings, { clubId: club.id, year: thisYear() }));
  if (!raceId) return;
  const lastRace = await dispatch(prefetchRace(raceId));
  lastRace?.categories.forEach(({ id }) =>
    dispatch(fetched(categoryResults, { raceId, categoryId: id })),
  );
};

/**
 * Loads each club's races, next race, last result and points for the year, so that they can be read
 * offline without having been opened.
 * A poor link is left to arrivals, so no result loads on a `raceDay`.
 */
export const prefetchClubs = (clubs, raceDay) => (dispatch) =>
  clubs.filter(isMemberOf).forEach((club) => dispatch(prefetchClub(club, raceDay)));
