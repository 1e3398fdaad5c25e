import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { colors, radius, space } from '../theme/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { MOST_ZOOM, panned, UNZOOMED, zoomed } from './zoom';

const STEP = 2;

/** Its children fill it, and can be pinched, dragged, or zoomed with buttons. A new `subject` starts unzoomed. */
export const Zoomable = ({ subject, children }) => {
  const [{ scale, x, y }, setView] = useState(UNZOOMED);
  const [shown, setShown] = useState(subject);
  if (subject !== shown) {
    setShown(subject);
    setView(UNZOOMED);
  }
  const frame = useRef({ width: 0, height: 0 });
  const zoomBy = (factor, focus) => setView((view) => zoomed(view, factor, frame.current, focus));

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoomBy(scaleChange, {
        x: focalX - frame.current.width / 2,
        y: focalY - frame.current.height / 2,
      }),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setView((view) => panned(view, { x: changeX, y: changeY }, frame.current)),
  });
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return (
    // A root of its own works in a modal too, and keeps the library out of the app's start.
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}
          style={styles.frame}
        >
          <View testID="zoomed" style={[styles.content, { transform }]}>
            {children}
          </View>
        </View>
      </GestureDetector>
      <Row gap="none" style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          disabled={scale === 1}
          onPress={() => zoomBy(1 / STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          disabled={scale === MOST_ZOOM}
          onPress={() => zoomBy(STEP)}
        />
      </Row>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
