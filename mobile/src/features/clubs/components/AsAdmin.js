import { isAdminOf } from '../membership';
import { useClub } from '../useClub';
import { ClubDetails } from './ClubDetails';

/** Draws `Body` with the club for its admins, and the club's details for anyone else. */
export const AsAdmin = ({ clubId, Body }) => {
  const resource = useClub(clubId);
  const club = resource.data;
  return club && isAdminOf(club) ? <Body club={club} /> : <ClubDetails resource={resource} />;
};
