import { WhileEnrolling } from '../../entries/components/WhileEnrolling';
import { SuggestionList } from '../components/SuggestionList';

export const SuggestionsScreen = ({ route }) => (
  <WhileEnrolling raceId={route.params.raceId} title="Suggested birds">
    {(race) => <SuggestionList race={race} />}
  </WhileEnrolling>
);
