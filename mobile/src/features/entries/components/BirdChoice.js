import { memo } from 'react';
import { CheckCard, ListCard, Text } from '../../../components';

/** `enteredIn` names the categories that the bird is in; `taken` means that it cannot be chosen. */
export const BirdChoice = memo(function BirdChoice({
  bird,
  detail,
  enteredIn,
  taken,
  checked,
  onToggle,
}) {
  const card = {
    title: bird.ring,
    subtitle: detail,
    children: Boolean(enteredIn) && (
      <Text variant="label" tone="good">
        Entered in {enteredIn}
      </Text>
    ),
  };
  return taken ? (
    <ListCard {...card} icon="check-circle" iconTone="good" />
  ) : (
    <CheckCard {...card} checked={checked} onPress={() => onToggle(bird.id)} />
  );
});
