import { useState } from 'react';
import { useResource } from '../../../store/useResource';
import { myBirds } from '../birdsSlice';
import { BirdForm } from '../components/BirdForm';
import { MissingBird } from '../components/MissingBird';

export const BirdFormScreen = ({ route }) => {
  const birdId = route.params?.birdId;
  const loft = useResource(myBirds, undefined, { enabled: Boolean(birdId) });
  const [previous, setPrevious] = useState(null);
  const bird = loft.data?.items.find(({ id }) => id === birdId);
  if (birdId && !bird) return <MissingBird loft={loft} />;
  return <BirdForm key={previous?.id} bird={bird} previous={previous} onAnother={setPrevious} />;
};
