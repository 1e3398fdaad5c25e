import { formatCount } from '@pigeon-race/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, FlightWorking, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';

const placeText = ({ status, position, positionIfApproved }) => {
  if (position) return `Position ${formatCount(position)}`;
  return (
    status !== 'rejected' &&
    positionIfApproved &&
    `Position ${formatCount(positionIfApproved)} if approved`
  );
};

export const ReviewCard = memo(({ card, wide, layoutKey, onOpen, onOutcome }) => (
  <Card
    role="group"
    aria-label={`Arrival of ${card.ring}`}
    style={[!wide && styles.narrow, card.flags.length > 0 && styles.flagged]}
  >
    <Evidence card={card} wide={wide} onOpen={onOpen}>
      <FlightWorking flight={card.flight}>
        <Text variant="label" tone="accent">
          {placeText(card)}
        </Text>
      </FlightWorking>
      <Decisions card={card} layoutKey={layoutKey} onOpen={onOpen} onOutcome={onOutcome} />
    </Evidence>
  </Card>
));

const styles = StyleSheet.create({
  narrow: { padding: space.md },
  flagged: { borderColor: colors.warning },
});
