import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { Notice } from './Notice';

const Skeleton = () => (
  <Stack>
    <ActivityIndicator aria-label="Loading" color={colors.accent} />
    {['60%', '45%', '70%'].map((width) => (
      <Card key={width} aria-hidden>
        <View style={[styles.bone, { width }]} />
        <View style={[styles.bone, styles.shortBone]} />
      </Card>
    ))}
  </Stack>
);

/** What stands in for a resource that has not come, or over one that could not be refreshed. */
export const LoadState = ({ resource: { status, error, refresh } }) => {
  if (status === 'loading') return <Skeleton />;
  if (!error) return null;

  const offline = error.kind === 'offline';
  const retry = { title: 'Retry', onPress: refresh };
  if (status === 'ready') {
    const cause = offline ? 'You are offline.' : error.message;
    const message = `${cause} Showing what is saved on this phone.`;
    return <Notice tone="info" icon="cloud-off-outline" message={message} action={retry} />;
  }
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={offline ? 'You are offline' : 'This did not load'}
      message={error.message}
      action={retry}
    />
  );
};

export const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return (
    refresh && (
      <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.accent} />
    )
  );
};

const styles = StyleSheet.create({
  bone: { height: space.lg, borderRadius: radius.sm, backgroundColor: colors.border },
  shortBone: { width: '30%', backgroundColor: colors.raised },
});
