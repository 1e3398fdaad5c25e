import { FLAG_LIMITS, formatMetres, formatPosition } from '@pigeon-race/rules';
import { Dialog, Fact, PinMap, Stack, Text } from '../../../components';
import { colors } from '../../../theme/theme';
import { whereText } from '../reviewText';

const isNear = ({ fix, metresFromLoft }) => fix !== null && metresFromLoft <= FLAG_LIMITS.fromLoftM;

const toneOf = (card) => (isNear(card) ? 'good' : 'warning');

/** Where the photo was taken, against the loft and the circle that it should be in. */
export const PlaceMap = ({ card, ...map }) => {
  const loft = { id: 'loft', label: 'Loft', color: colors.info, ...card.loft };
  const { lat, lng } = card.fix ?? {};
  const photo = { id: 'photo', label: 'Photo', color: colors[toneOf(card)], lat, lng };
  return (
    <PinMap pins={card.fix ? [loft, photo] : [loft]} radiusM={FLAG_LIMITS.fromLoftM} {...map} />
  );
};

export const PlaceFacts = ({ card }) => (
  <Stack gap="none">
    <Text variant="strong" tone={toneOf(card)}>
      {whereText(card)}
    </Text>
    {card.fix && (
      <Text variant="small" tone="muted">
        Accurate to {formatMetres(card.fix.accuracyM)}
      </Text>
    )}
  </Stack>
);

/** The only live map in review, since one in each card would be too heavy for a phone. */
export const PlaceDialog = ({ card, onClose }) => (
  <Dialog title={card.ring} closeTitle="Close" onClose={onClose}>
    <PlaceMap card={card} height={240} />
    <PlaceFacts card={card} />
    <Fact label="Loft" value={formatPosition(card.loft)} />
    {card.fix && <Fact label="Photo" value={formatPosition(card.fix)} />}
    {!card.byHand && <Fact label="Clocked on" value={card.deviceModel} />}
  </Dialog>
);
