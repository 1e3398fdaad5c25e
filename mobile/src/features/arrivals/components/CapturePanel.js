import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, SearchInput, Stack } from '../../../components';
import { colors, radius, size, space } from '../../../theme/theme';
import { useRingSearch } from '../../birds/useRingSearch';
import { BirdTiles } from './BirdTiles';
import { ShutterBar } from './ShutterBar';

const SEEN_AT_ONCE = 6;

const RingSearch = ({ birds, onClose, ...tiles }) => {
  const { found, searchProps } = useRingSearch(birds);
  return (
    <>
      <BirdTiles birds={found} {...tiles} />
      <SearchInput
        {...searchProps}
        autoFocus
        trailing={<IconButton icon="close" label="Close search" onPress={onClose} />}
      />
    </>
  );
};

/** All that the thumb does: pick a bird, then press the shutter. */
export const CapturePanel = ({ birds, pickedId, onPick, insetBottom, ...shutter }) => {
  const [searching, setSearching] = useState(false);
  const pick = useCallback(
    (id) => {
      onPick(id);
      setSearching(false);
    },
    [onPick],
  );
  const tiles = { birds, pickedId, onPick: pick };
  const onSearch = birds.length > SEEN_AT_ONCE ? () => setSearching(true) : undefined;

  return (
    <Stack style={[styles.panel, { paddingBottom: insetBottom + space.md }]}>
      {searching ? (
        <RingSearch {...tiles} onClose={() => setSearching(false)} />
      ) : (
        <>
          <BirdTiles {...tiles} />
          <ShutterBar birds={birds} onSearch={onSearch} {...shutter} />
        </>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    padding: space.md,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.ground,
  },
});
