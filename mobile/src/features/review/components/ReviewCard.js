import { createContext, memo, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, FlightWorking, Mark, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { placeText, receiptMark } from '../reviewText';
import { CardLinks } from './CardLinks';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';

const WIDE_FROM = 900;

const LayoutKey = createContext(null);

const CardDecisions = ({ card }) => <Decisions card={card} layoutKey={useContext(LayoutKey)} />;

const Body = memo(({ card }) => {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const receipt = receiptMark(card);
  return (
    <Card
      role="group"
      aria-label={`Arrival of ${card.ring}`}
      style={[!wide && styles.narrow, card.flags.length > 0 && styles.flagged]}
    >
      <Evidence card={card} wide={wide}>
        <FlightWorking flight={card.flight}>
          <Text variant="label" tone="accent">
            {placeText(card)}
          </Text>
        </FlightWorking>
        {receipt && <Mark {...receipt} />}
        <CardDecisions card={card} />
        <CardLinks card={card} />
      </Evidence>
    </Card>
  );
});

/** A card that has only moved draws its buttons again, and nothing else. */
export const ReviewCard = ({ card, layoutKey }) => (
  <LayoutKey value={layoutKey}>
    <Body card={card} />
  </LayoutKey>
);

const styles = StyleSheet.create({
  narrow: { padding: space.md },
  flagged: { borderColor: colors.warning },
});
