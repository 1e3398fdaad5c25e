import { useResource } from '../../../store/useResource';
import { myBirds } from '../birdsSlice';
import { BirdForm } from '../components/BirdForm';
import { MissingBird } from '../components/MissingBird';

export const BirdFormScreen = ({ route }) => {
  const birdId = route.params?.birdId;
  const loft = useResource(myBirds, undefined, { enabled: Boolean(birdId) });
  const bird = loft.data?.items.find(({ id }) => id === birdId);
  return birdId && !bird ? <MissingBird loft={loft} /> : <BirdForm bird={bird} />;
};
