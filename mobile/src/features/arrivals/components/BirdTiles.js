import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { colors, radius, size, space } from '../../../theme/theme';
import { formatClockTime } from '../../../utils/times';

const NARROWEST_TILE = 104;
// With room for a time, so that no tile moves when a bird comes home.
const TILE_HEIGHT = 80;
const LABEL_SIZES = { least: 16, most: 32 };
const SHARE_OF_SCREEN = 0.26;
// A figure is about this share of its font size wide.
const FIGURE_WIDTH = 0.64;

const Tile = memo(({ id, label, ring, clockedAt, picked, width, onPick }) => {
  const fitting = (width - space.md) / label.length / FIGURE_WIDTH;
  const time = clockedAt !== null && formatClockTime(clockedAt);
  const fontSize = Math.max(
    LABEL_SIZES.least,
    Math.min(LABEL_SIZES.most - (time ? 8 : 0), fitting),
  );
  const toneOr = (tone) => (picked ? 'onAccent' : tone);
  return (
    <Touchable
      role="radio"
      aria-checked={picked}
      label={time ? `${label}, ${ring}, ${time}, clocked` : `${label}, ${ring}`}
      onPress={() => onPick(id)}
      style={[styles.tile, { width }, time && styles.clocked, picked && styles.picked]}
    >
      <Text
        variant="display"
        tone={toneOr(time ? 'muted' : 'text')}
        centered
        allowFontScaling={false}
        style={[styles.line, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {label}
      </Text>
      <Text variant="label" tone={toneOr('muted')} centered style={styles.line}>
        {ring}
      </Text>
      {Boolean(time) && (
        <Row gap="xs" style={styles.line}>
          <Icon name="check-bold" size={16} tone={toneOr('good')} />
          <Text variant="label" tone={toneOr('good')} maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </Row>
      )}
    </Touchable>
  );
});

// With a `gap`, the list misjudges where unseen rows lie, and draws many at once.
const RowGap = () => <View style={styles.rowGap} />;

/** A new `search` shows its birds from the first. */
export const BirdTiles = memo(function BirdTiles({ birds, search, pickedId, onPick }) {
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const window = useWindowDimensions();
  const room = Math.min(window.width, size.column) - 2 * space.md + space.sm;
  const mostColumns = Math.floor(room / (NARROWEST_TILE * window.fontScale + space.sm));
  const columns = Math.max(2, Math.min(mostColumns, birds.length));
  const width = Math.floor(room / columns) - space.sm;
  const maxHeight = window.height * SHARE_OF_SCREEN;

  return (
    <View role="radiogroup" aria-label="Your birds" style={[styles.group, { maxHeight }]}>
      <FlatList
        key={columns}
        ref={list}
        data={birds}
        extraData={pickedId}
        numColumns={columns}
        initialNumToRender={Math.ceil(maxHeight / (TILE_HEIGHT + space.sm))}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={styles.row}
        ItemSeparatorComponent={RowGap}
        renderItem={({ item: { id, label, ring, clockedAt } }) => (
          <Tile {...{ id, label, ring, clockedAt, width, onPick }} picked={id === pickedId} />
        )}
        ListEmptyComponent={
          <Text tone="muted" centered style={styles.none}>
            No ring matches. Try fewer characters.
          </Text>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  rowGap: { height: space.sm },
  row: { gap: space.sm, justifyContent: 'center' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TILE_HEIGHT,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  clocked: { borderColor: colors.border, backgroundColor: colors.ground },
  picked: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { maxWidth: '100%' },
  none: { minHeight: TILE_HEIGHT, paddingTop: space.xl },
});
