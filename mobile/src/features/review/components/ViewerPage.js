import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Mark, Row, Stack, Text } from '../../../components';
import { colors, size, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';
import { absenceOf, placeText, receiptMark, whereText, witnessText } from '../reviewText';
import { CreditLink } from './CardLinks';
import { Decisions } from './Decisions';
import { FullPhoto } from './FullPhoto';
import { Remarks } from './Remarks';
import { Seal } from './Seal';
import { Absent } from './Thumbnail';

/** One card in the viewer. It cannot be decided until its photo has been on screen for a moment. */
export const ViewerPage = ({ card, layoutKey }) => {
  const [seen, setSeen] = useState(false);
  const hasPhoto = card.photoKey !== null;
  const receipt = receiptMark(card);
  const summary = [
    formatClockTime(card.ntpTime),
    whereText(card),
    card.categoryName,
    placeText(card),
  ];

  return (
    <>
      <Row wrap spread gap="xs" style={[styles.column, styles.numbers]}>
        <Stack gap="none" style={styles.number}>
          <Text variant="small" tone="muted">
            Entered ring
          </Text>
          <Text variant="title" role="heading">
            {card.ring}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.owner}>
            {card.ownerName}
          </Text>
        </Stack>
        <View style={styles.number}>
          <Seal card={card} />
        </View>
      </Row>
      <View style={[styles.photo, !hasPhoto && styles.absent]}>
        {hasPhoto ? (
          <FullPhoto card={card} onSeen={() => setSeen(true)} />
        ) : (
          <Absent {...absenceOf(card)} />
        )}
      </View>
      <ScrollView tabIndex={0} style={styles.facts} contentContainerStyle={styles.column}>
        <Stack gap="xs">
          {/* The last of them may be out of sight. */}
          {card.flags.length > 2 && (
            <Text variant="strong" tone="warning">
              {card.flags.length} flags
            </Text>
          )}
          <Remarks card={card} />
          {card.claimedBird && <CreditLink card={card} />}
          <Text variant="label">{summary.filter(Boolean).join(' · ')}</Text>
          {receipt ? <Mark {...receipt} /> : <Text variant="small">{witnessText(card)}</Text>}
        </Stack>
      </ScrollView>
      <Stack gap="sm" style={styles.column}>
        <Decisions card={card} layoutKey={layoutKey} unseen={hasPhoto && !seen} />
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  numbers: { alignItems: 'flex-start', paddingTop: 0 },
  number: { maxWidth: '100%' },
  owner: { maxWidth: 180 },
  photo: { flex: 1, minHeight: 120, backgroundColor: colors.card },
  absent: { alignItems: 'center', justifyContent: 'center' },
  facts: { flexGrow: 0, maxHeight: '26%' },
});
