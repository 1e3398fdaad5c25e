import { formatCount } from '@pigeon-race/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { Button, ListScreen, Notice, SearchInput, Select, Text } from '../../../components';
import { useCommand } from '../../../store/useCommand';
import { useResource } from '../../../store/useResource';
import { countOf } from '../../../utils/words';
import { myBirds } from '../../birds/birdsSlice';
import { describeBird } from '../../birds/birdText';
import { useRingSearch } from '../../birds/useRingSearch';
import { nothingToEnrol, RING_NOT_FOUND } from '../emptyStates';
import { enrolBirds } from '../entriesSlice';
import { useBirdChoice } from '../useBirdChoice';
import { useEnteredBirds } from '../useEnteredBirds';
import { BirdChoice } from './BirdChoice';

const describeRoom = ({ maxPerMember, maxTotal, entryCount }, mine) =>
  `You have entered ${formatCount(mine)} of your ${formatCount(maxPerMember)}. ` +
  `${countOf(maxTotal - entryCount, 'place')} left of ${formatCount(maxTotal)}.`;

const suggestedFirst = (birds, suggestedIds) => {
  const suggested = new Set(suggestedIds);
  return birds && [...birds].sort((a, b) => suggested.has(b.id) - suggested.has(a.id));
};

/** `suggestedIds` start ticked, at the top of the list. */
export const Enrolment = memo(function Enrolment({ race, suggestedIds }) {
  const navigation = useNavigation();
  const loft = useResource(myBirds);
  const birds = useMemo(
    () => suggestedFirst(loft.data?.items, suggestedIds),
    [loft.data, suggestedIds],
  );
  const { found, searching, searchProps } = useRingSearch(birds);
  const { chosen, toggle } = useBirdChoice(suggestedIds);
  const { birdIdsIn, categoryNamesOf } = useEnteredBirds(race);
  const [categoryId, setCategoryId] = useState(null);
  const [tried, setTried] = useState(null);
  const { run, busy, error } = useCommand(enrolBirds);

  const category = race.categories.find(({ id }) => id === categoryId) ?? race.categories[0];
  const entered = birdIdsIn(category);
  const birdIds = (birds ?? [])
    .filter(({ id }) => chosen.has(id) && !entered.has(id))
    .map(({ id }) => id);
  // A refusal is about one choice, and says nothing of the next.
  const sameChoice = tried?.chosen === chosen && tried.categoryId === category.id;

  const enrol = async () => {
    setTried({ chosen, categoryId: category.id });
    const outcome = await run({ raceId: race.id, categoryId: category.id, birdIds });
    if (!outcome.error && navigation.isFocused()) navigation.popTo('Race', { raceId: race.id });
  };

  return (
    <ListScreen
      title="Enrol birds"
      subtitle={race.name}
      resource={loft}
      items={found}
      top={
        <>
          <Select
            label="Category"
            icon="tag-outline"
            hint={describeRoom(category, entered.size)}
            options={race.categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={category.id}
            onChange={setCategoryId}
          />
          {birds?.length > 0 && <SearchInput {...searchProps} />}
        </>
      }
      renderItem={(bird) => (
        <BirdChoice
          bird={bird}
          detail={describeBird(bird)}
          enteredIn={categoryNamesOf(bird)}
          taken={entered.has(bird.id)}
          checked={chosen.has(bird.id)}
          onToggle={toggle}
        />
      )}
      empty={searching ? RING_NOT_FOUND : nothingToEnrol(navigation)}
      footer={
        birds?.length > 0 && (
          <>
            {error && sameChoice ? (
              <Notice message={error.message} />
            ) : (
              <Text variant="small" tone="muted" centered>
                Enrolling needs a connection.
              </Text>
            )}
            <Button
              title={
                birdIds.length > 0
                  ? `Enrol ${countOf(birdIds.length, 'bird')}`
                  : 'Choose birds to enrol'
              }
              disabled={birdIds.length === 0}
              busy={busy}
              onPress={enrol}
            />
          </>
        )
      }
    />
  );
});
