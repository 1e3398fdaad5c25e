import { useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Notice, Row, Stack, Text } from '../../../components';
import { Zoomable } from '../../../components/Zoomable';
import { RemoteImage } from '../../../services/RemoteImage';
import { colors, space } from '../../../theme/theme';
import { fullPhotoOf, thumbnailOf } from '../reviewSlice';

/** The thumbnail stands in until the full photo covers it. */
export const PhotoViewer = ({ card, onClose }) => {
  const { top, bottom } = useSafeAreaInsets();
  const [state, setState] = useState('loading');
  const layer = { resizeMode: 'contain', style: StyleSheet.absoluteFill };

  return (
    <Modal
      aria-label={`Photo of ${card.ring}`}
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.ground}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Stack gap="sm" style={styles.header}>
          <Row>
            <Stack gap="none" grow>
              <Text variant="small" tone="muted">
                Entered ring
              </Text>
              <Text variant="title" role="heading">
                {card.ring}
              </Text>
            </Stack>
            {state === 'loading' && (
              <ActivityIndicator aria-label="Loading the full photo" color={colors.accent} />
            )}
            <IconButton icon="close" label="Close the photo" onPress={onClose} />
          </Row>
          <Notice
            message={state === 'failed' && 'The full photo did not load.'}
            action={{ title: 'Retry', onPress: () => setState('loading') }}
          />
        </Stack>
        <Zoomable>
          <RemoteImage {...thumbnailOf(card)} {...layer} aria-hidden />
          {state !== 'failed' && (
            <RemoteImage
              {...fullPhotoOf(card)}
              {...layer}
              accessible
              aria-label="The full photo"
              onLoad={() => setState('loaded')}
              onError={() => setState('failed')}
            />
          )}
        </Zoomable>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ground },
  header: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
});
