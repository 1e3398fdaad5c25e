import { RaceResults } from '../components/RaceResults';

export const ResultsScreen = ({ route }) => (
  <RaceResults title="Results" raceId={route.params.raceId} />
);
