import { memo } from 'react';
import { ListCard, ListScreen, SearchInput } from '../../../components';
import { useResource } from '../../../store/useResource';
import { countOf } from '../../../utils/words';
import { myBirds } from '../birdsSlice';
import { describeBird } from '../birdText';
import { useRingSearch } from '../useRingSearch';

const NO_MATCH = { icon: 'magnify', title: 'No ring matches', message: 'Try fewer characters.' };

const BirdRow = memo(({ bird, navigation }) => (
  <ListCard
    icon="bird"
    title={bird.ring}
    subtitle={describeBird(bird)}
    onPress={() => navigation.navigate('Bird', { birdId: bird.id })}
  />
));

export const LoftScreen = ({ navigation }) => {
  const loft = useResource(myBirds);
  const { found, searching, searchProps } = useRingSearch(loft.data?.items);
  const addBird = () => navigation.navigate('BirdForm');
  const noBirds = {
    icon: 'bird',
    title: 'No birds yet',
    message: 'Add each bird by its ring, and you can enrol it in races.',
    action: { title: 'Add your first bird', onPress: addBird },
  };

  return (
    <ListScreen
      title="My Loft"
      subtitle={loft.data && countOf(loft.data.total, 'bird')}
      back={false}
      action={{ icon: 'plus-circle', label: 'Add a bird', onPress: addBird }}
      resource={loft}
      items={found}
      top={loft.data?.total > 0 && <SearchInput {...searchProps} />}
      renderItem={(bird) => <BirdRow bird={bird} navigation={navigation} />}
      empty={searching ? NO_MATCH : noBirds}
    />
  );
};
