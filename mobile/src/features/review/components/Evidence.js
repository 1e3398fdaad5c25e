import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { radius, space } from '../../../theme/theme';
import { formatClockTime, formatDay } from '../../../utils/times';
import { useDesk } from '../desk';
import { witnessText } from '../reviewText';
import { PlaceFacts, PlaceMap } from './Place';
import { Remarks } from './Remarks';
import { Seal } from './Seal';
import { Thumbnail } from './Thumbnail';

const Bird = ({ card }) => (
  <Stack gap="xs">
    <Text variant="heading" role="heading" aria-level={2} style={styles.ring}>
      {card.ring}
    </Text>
    <Seal card={card} />
    <Text variant="small" tone="muted" numberOfLines={3}>
      {card.ownerName} · {card.loftName}
    </Text>
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: card.categoryColour }]} />
      <Text variant="label" numberOfLines={2} style={styles.category}>
        {card.categoryName}
      </Text>
    </Row>
  </Stack>
);

const Time = ({ card, variant }) => (
  <Stack gap="none">
    <Text variant={variant}>{formatClockTime(card.ntpTime)}</Text>
    <Text variant="small" tone="muted">
      {formatDay(card.ntpTime)}
    </Text>
    <Text variant="small" tone="muted">
      {witnessText(card)}
    </Text>
  </Stack>
);

/** Photo, place and time: in two rows on a phone, and side by side on a wide screen. */
export const Evidence = ({ card, wide, children }) => {
  const { onOpen } = useDesk();
  const photo = (
    <Thumbnail
      card={card}
      resizeMode={wide ? 'contain' : 'cover'}
      style={wide ? styles.widePhoto : styles.photo}
      onPress={() => onOpen('photo', card)}
    />
  );
  const map = (
    <View>
      <PlaceMap card={card} height={wide ? 108 : 84} diagramOnly />
      <Touchable
        label={`Show where ${card.ring} was clocked`}
        onPress={() => onOpen('place', card)}
        style={[StyleSheet.absoluteFill, styles.enlarge]}
      >
        <Icon name="arrow-expand" size={16} />
      </Touchable>
    </View>
  );

  if (wide) {
    return (
      <Row gap="xl" style={styles.columns}>
        {photo}
        <Stack grow>
          <Bird card={card} />
          {map}
          <PlaceFacts card={card} />
          <Remarks card={card} />
        </Stack>
        <Stack grow>
          <Time card={card} variant="display" />
          {children}
        </Stack>
      </Row>
    );
  }
  return (
    <>
      <Row>
        {photo}
        <Stack grow>
          <Bird card={card} />
        </Stack>
      </Row>
      <Row style={styles.columns}>
        <View style={styles.side}>{map}</View>
        <Stack gap="xs" grow>
          <PlaceFacts card={card} />
          <Time card={card} variant="strong" />
        </Stack>
      </Row>
      <Remarks card={card} />
      {children}
    </>
  );
};

const SIDE = '42%';

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  photo: { width: SIDE, minHeight: 120, alignSelf: 'stretch' },
  widePhoto: { width: '32%', minHeight: 260, alignSelf: 'stretch' },
  side: { width: SIDE },
  enlarge: { alignItems: 'flex-end', padding: space.sm },
  ring: { fontSize: 22 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  category: { flexShrink: 1 },
});
