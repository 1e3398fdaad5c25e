import { Mark, Stack, Text } from '../../../components';
import { useDesk } from '../desk';

const LARGEST_UP_TO = 7;

const hiddenBecause = ({ photoKey }) =>
  photoKey === null
    ? 'The seal shows only beside a photo'
    : 'Your own bird: its seal is for another admin to check';

/** The number that the photo must show. */
export const Seal = ({ card }) => {
  const { hasBasketing } = useDesk();
  if (!card.sealed) {
    return hasBasketing && <Mark icon="lock-off-outline" tone="muted" label="No seal recorded" />;
  }
  if (card.seal === null) return <Mark icon="lock" tone="info" label={hiddenBecause(card)} />;
  return (
    <Stack gap="none" accessible>
      <Text variant="small" tone="muted">
        Seal
      </Text>
      <Text variant={card.seal.length > LARGEST_UP_TO ? 'title' : 'display'} tone="accent">
        {card.seal}
      </Text>
    </Stack>
  );
};
