import { ListScreen, SectionTitle } from '../../../components';
import { useResource } from '../../../store/useResource';
import { birdHistory, myBirds } from '../birdsSlice';
import { BirdProfile } from '../components/BirdProfile';
import { HistoryCard } from '../components/HistoryCard';
import { MissingBird } from '../components/MissingBird';

export const BirdScreen = ({ navigation, route }) => {
  const { birdId } = route.params;
  const loft = useResource(myBirds);
  const history = useResource(birdHistory, birdId);
  const bird = loft.data?.items.find(({ id }) => id === birdId);
  if (!bird) return <MissingBird loft={loft} />;

  return (
    <ListScreen
      title={bird.ring}
      action={{
        icon: 'pencil',
        label: 'Edit bird',
        onPress: () => navigation.navigate('BirdForm', { birdId }),
      }}
      resource={history}
      top={
        <>
          <BirdProfile bird={bird} birds={loft.data.items} />
          <SectionTitle title="Race history" />
        </>
      }
      keyOf={({ entryId }) => entryId}
      renderItem={(flight) => <HistoryCard flight={flight} />}
      empty={{
        icon: 'flag-checkered',
        title: 'No races yet',
        message: "Enrol it from a club's race.",
      }}
    />
  );
};
