import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components';
import { Zoomable } from '../../../components/Zoomable';
import { RemoteImage } from '../../../services/RemoteImage';
import { colors, space } from '../../../theme/theme';
import { fullPhotoOf, thumbnailOf } from '../reviewSlice';

const LAYER = { resizeMode: 'contain', style: StyleSheet.absoluteFill };

/** The thumbnail stands in until the full photo covers it. `onSeen` comes with either, or a failure. */
export const FullPhoto = ({ card, onSeen }) => {
  const [state, setState] = useState('loading');
  const endAs = (ended) => () => {
    setState(ended);
    onSeen();
  };

  return (
    <>
      <Zoomable>
        <RemoteImage {...thumbnailOf(card)} {...LAYER} aria-hidden onLoad={onSeen} />
        {state !== 'failed' && (
          <RemoteImage
            {...fullPhotoOf(card)}
            {...LAYER}
            accessible
            aria-label="The full photo"
            onLoad={endAs('loaded')}
            onError={endAs('failed')}
          />
        )}
      </Zoomable>
      <View style={styles.status}>
        {state === 'loading' && (
          <ActivityIndicator aria-label="Loading the full photo" color={colors.accent} />
        )}
        <Notice
          message={state === 'failed' && 'The full photo did not load.'}
          action={{ title: 'Retry', onPress: () => setState('loading') }}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  status: { position: 'absolute', top: space.sm, left: space.lg, right: space.lg },
});
