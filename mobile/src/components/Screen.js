import { memo, useDeferredValue, useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardScroll } from '../services/KeyboardScroll';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { LoadState, usePullToRefresh } from './LoadState';
import { bodyPadding, ScreenFrame } from './ScreenFrame';

/** Scrolls. With a `resource`, `children` may be a function of its data, called once it is here. */
export const Screen = ({ resource, children, ...frame }) => (
  <ScreenFrame {...frame}>
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyPadding}
      refreshControl={usePullToRefresh(resource?.refresh)}
    >
      {resource && <LoadState resource={resource} />}
      {typeof children === 'function'
        ? resource.status === 'ready' && children(resource.data)
        : children}
    </ScrollView>
  </ScreenFrame>
);

/** Its submit button goes last in `children`, where the keyboard cannot cover it. */
export const FormScreen = ({ children, ...frame }) => (
  <ScreenFrame {...frame}>
    <KeyboardScroll keyboardShouldPersistTaps="handled" contentContainerStyle={bodyPadding}>
      {children}
    </KeyboardScroll>
  </ScreenFrame>
);

const idOf = (item) => item.id;

// A list estimates where unseen rows lie from their heights alone. With a `gap` it goes astray,
// and far down a long list it draws hundreds of rows at once.
const Separator = memo(
  () => <View style={styles.separator} />,
  () => true,
);

// A row is drawn again when its screen is, and not each time that scrolling adds another.
const Item = memo(({ item, render }) => render(item));

/** Rows that are added come after the frame and in short turns, so a tap is answered at once. */
const useRowsInTurn = (items) => {
  const count = useDeferredValue(items?.length ?? 0, 0);
  return useMemo(() => (count < items?.length ? items.slice(0, count) : items), [items, count]);
};

/**
 * Lists the resource's items, or `items` if given, and pages as it scrolls. `top` scrolls with the
 * list; `empty` is an EmptyState's props; `listProps` go to the FlatList.
 */
export const ListScreen = ({
  resource,
  items = resource.data?.items,
  renderItem,
  keyOf = idOf,
  top,
  empty,
  listProps,
  ...frame
}) => {
  const rows = useRowsInTurn(items);
  const isEmpty = resource.status === 'ready' && !items?.length;
  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <Item item={item} render={renderItem} />}
        ListHeaderComponent={
          <Stack>
            {top}
            <LoadState resource={resource} />
          </Stack>
        }
        ListHeaderComponentStyle={styles.top}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={isEmpty && empty ? <EmptyState {...empty} /> : null}
        onEndReached={rows?.length > 0 && rows === items ? resource.loadMore : undefined}
        onEndReachedThreshold={1}
        refreshControl={usePullToRefresh(resource.refresh)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        maxToRenderPerBatch={3}
        windowSize={5}
        {...listProps}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  list: { ...bodyPadding, gap: 0, paddingTop: 0 },
  top: { paddingBottom: bodyPadding.gap },
  separator: { height: bodyPadding.gap },
});
