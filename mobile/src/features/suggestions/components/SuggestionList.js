import { formatVelocity } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button, ListScreen, Text } from '../../../components';
import { useResource } from '../../../store/useResource';
import { countOf } from '../../../utils/words';
import { BirdChoice } from '../../entries/components/BirdChoice';
import { nothingToEnrol } from '../../entries/emptyStates';
import { useBirdChoice } from '../../entries/useBirdChoice';
import { useEnteredBirds } from '../../entries/useEnteredBirds';
import { suggestions } from '../suggestionsSlice';

const DISTANCES = { similar: 'at a similar distance', other: 'at other distances' };

const reasonFor = ({ basis, resultCount, meanVelocityMpm }) =>
  basis === 'none'
    ? 'No results yet'
    : `Mean ${formatVelocity(meanVelocityMpm)} m/min from ${countOf(resultCount, 'result')} ${DISTANCES[basis]}`;

export const SuggestionList = memo(function SuggestionList({ race }) {
  const navigation = useNavigation();
  const ranked = useResource(suggestions, race.id);
  const { chosen, toggle } = useBirdChoice();
  const { birdIdsIn, categoryNamesOf } = useEnteredBirds(race);
  const accept = () =>
    navigation.navigate('Enrol', { raceId: race.id, suggested: [...chosen].join(',') });

  return (
    <ListScreen
      title="Suggested birds"
      subtitle={race.name}
      resource={ranked}
      top={
        <Text variant="small" tone="muted">
          This is a formula, not a forecast. Birds with results within 25% of this distance come
          first, by mean velocity; then birds with other results; then the rest.
        </Text>
      }
      renderItem={(bird) => (
        <BirdChoice
          bird={bird}
          detail={reasonFor(bird)}
          enteredIn={categoryNamesOf(bird)}
          taken={race.categories.every((category) => birdIdsIn(category).has(bird.id))}
          checked={chosen.has(bird.id)}
          onToggle={toggle}
        />
      )}
      empty={nothingToEnrol(navigation)}
      footer={
        ranked.data?.total > 0 && (
          <Button
            title={
              chosen.size > 0 ? `Accept ${countOf(chosen.size, 'bird')}` : 'Choose birds to accept'
            }
            disabled={chosen.size === 0}
            onPress={accept}
          />
        )
      }
    />
  );
});
