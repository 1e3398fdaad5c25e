import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Fills its parent. While `hidden`, it keeps its children as they last were, so that coming back
 * draws only what changed, and a list is where it was left.
 */
export const Pane = ({ hidden, children }) => {
  const lastShown = useRef(null);
  if (!hidden) lastShown.current = children;
  return (
    <View
      aria-hidden={hidden}
      collapsable={false}
      pointerEvents={hidden ? 'none' : 'box-none'}
      style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
    >
      {lastShown.current}
    </View>
  );
};

// With `display: none`, a phone may drop the views. Only browsers know `visibility`, which also
// keeps the keyboard's focus out.
const styles = StyleSheet.create({ hidden: { opacity: 0, visibility: 'hidden' } });
