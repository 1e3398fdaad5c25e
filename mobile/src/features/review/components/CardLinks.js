import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components';
import { useDesk } from '../desk';

/** It offers the bird that the fancier says it was, if they have said. */
export const CreditLink = ({ card: { raceId, id: arrivalId, claimedBird, byHand } }) => {
  const navigation = useNavigation();
  const { locked } = useDesk();
  if (locked || byHand) return null;
  return (
    <Button
      kind="plain"
      title={`Credit to ${claimedBird?.ring ?? 'another bird'}`}
      onPress={() =>
        navigation.navigate('Credit', {
          raceId,
          arrivalId,
          ...(claimedBird && { birdId: claimedBird.birdId }),
        })
      }
    />
  );
};

export const CardLinks = ({ card }) => {
  const navigation = useNavigation();
  const { raceId, id: arrivalId, ring } = card;
  return (
    <Row gap="none" wrap spread>
      <Button
        kind="plain"
        title="Log"
        label={`Log of ${ring}`}
        onPress={() => navigation.navigate('RaceLog', { raceId, arrivalId, ring })}
      />
      <CreditLink card={card} />
    </Row>
  );
};
