import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';

/** Fills its parent down to the keyboard. Edge to edge, Android no longer shrinks the window. */
export const AboveKeyboard = ({ children, enabled = true }) => {
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  // KeyboardAvoidingView knows only its place in its parent, not what header lies above it.
  const measureTop = () =>
    frame.current.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View ref={frame} style={styles.fill} onLayout={measureTop} pointerEvents="box-none">
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        keyboardVerticalOffset={top}
        enabled={enabled}
        pointerEvents="box-none"
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

/** iOS insets the list and shows the focused field itself; Android does so once it is shrunk. */
export const KeyboardScroll = (scrollProps) => (
  <AboveKeyboard enabled={Platform.OS === 'android'}>
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  </AboveKeyboard>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
