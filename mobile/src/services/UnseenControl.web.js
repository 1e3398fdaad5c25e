import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
  // Any smaller, and iOS Safari zooms in on focus.
  fontSize: 16,
};

/** The browser's own control lies unseen over the drawn field, and takes its presses and keys. */
export const UnseenControl = ({ as: Control, field, ...controlProps }) => {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={isFocused && styles.focused}>
      <View aria-hidden>{field}</View>
      <Control
        style={COVER}
        onFocus={({ target }) => setFocused(target.matches(':focus-visible'))}
        onBlur={() => setFocused(false)}
        {...controlProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  focused: { borderRadius: 14, outlineWidth: 2, outlineStyle: 'solid', outlineColor: 'white' },
});
