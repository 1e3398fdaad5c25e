import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Notice, Row, Stack, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import { ViewerPage } from './ViewerPage';

const LOAD_AHEAD = 5;

/** Goes through the cards one photo at a time. It stands aside for a screen that it opens. */
export const Viewer = ({ viewer, notice, asking, onRunningOut, children }) => {
  const { card, previous, next, ahead, open } = viewer;
  const { top, bottom } = useSafeAreaInsets();
  const inView = useIsFocused();
  const close = () => open(null);
  const loadMore = useEffectEvent(() => onRunningOut?.());
  useEffect(() => {
    if (ahead <= LOAD_AHEAD) loadMore();
  }, [ahead]);
  if (!inView) return null;

  return (
    <Modal
      aria-label={`Photo of ${card.ring}`}
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.ground}
      onRequestClose={close}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="none" style={styles.bar}>
          <IconButton icon="close" label="Close the photo" onPress={close} />
          <Stack grow>
            {notice?.tone === 'good' && (
              <Text variant="small" tone="good" role="alert" numberOfLines={2}>
                {notice.message}
              </Text>
            )}
          </Stack>
          {(previous || next) && (
            <>
              <IconButton
                icon="chevron-left"
                label="Previous arrival"
                disabled={!previous}
                onPress={() => open(previous)}
              />
              <IconButton
                icon="chevron-right"
                label="Next arrival"
                disabled={!next}
                onPress={() => open(next)}
              />
            </>
          )}
        </Row>
        {notice?.tone === 'warning' && (
          <Stack style={styles.warning}>
            <Notice {...notice} />
          </Stack>
        )}
        <ViewerPage
          key={`${card.id} ${card.photoKey}`}
          card={card}
          layoutKey={`${card.version} ${asking}`}
        />
        {children}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ground },
  bar: { paddingHorizontal: space.xs },
  warning: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
