import { FlatList, ScrollView, View } from 'react-native';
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
const Separator = () => <View style={{ height: bodyPadding.gap }} />;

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
}) => (
  <ScreenFrame {...frame}>
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <Stack>
          {top}
          <LoadState resource={resource} />
        </Stack>
      }
      ListHeaderComponentStyle={{ paddingBottom: bodyPadding.gap }}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={resource.status === 'ready' && empty ? <EmptyState {...empty} /> : null}
      onEndReached={resource.loadMore}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(resource.refresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyPadding, { gap: 0, paddingTop: 0 }]}
      windowSize={7}
      maxToRenderPerBatch={5}
      {...listProps}
    />
  </ScreenFrame>
);
