import { ClubDetails } from '../components/ClubDetails';
import { useClub } from '../useClub';

export const ClubAboutScreen = ({ route }) => (
  <ClubDetails resource={useClub(route.params.clubId)} />
);
