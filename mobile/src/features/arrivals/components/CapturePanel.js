import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { IconButton, SearchInput, Stack } from '../../../components';
import { colors, radius, size, space } from '../../../theme/theme';
import { useRingSearch } from '../../birds/useRingSearch';
import { BirdTiles } from './BirdTiles';

const SEEN_AT_ONCE = 6;

/**
 * All that the thumb does: the tiles of any `birds`, and under them `children(onSearch)`.
 * `onSearch` is given when there are too many birds to see at once.
 */
export const CapturePanel = ({ birds = [], pickedId, onPick, children }) => {
  const insets = useSafeAreaInsets();
  const [searching, setSearching] = useState(false);
  const { found, searchProps } = useRingSearch(birds);
  const endSearch = () => {
    setSearching(false);
    searchProps.onChangeText('');
  };
  // The same function each time, so that the tiles are not drawn again as arrivals are sent.
  const pick = useLatestCallback((id) => {
    onPick(id);
    endSearch();
  });
  const onSearch = birds.length > SEEN_AT_ONCE ? () => setSearching(true) : undefined;

  return (
    <Stack style={[styles.panel, { paddingBottom: insets.bottom + space.md }]}>
      {birds.length > 0 && (
        <BirdTiles birds={found} search={searchProps.value} pickedId={pickedId} onPick={pick} />
      )}
      {searching ? (
        <SearchInput
          {...searchProps}
          autoFocus
          trailing={<IconButton icon="close" label="Close search" onPress={endSearch} />}
        />
      ) : (
        children(onSearch)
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
