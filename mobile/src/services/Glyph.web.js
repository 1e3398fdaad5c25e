import { StyleSheet, Text } from 'react-native';
import { fontFamily, glyphs } from 'virtual:used-icons';

export const Glyph = ({ name, size = 12, color, style }) => (
  <Text aria-hidden style={[styles.glyph, { fontSize: size, color }, style]}>
    {glyphs[name] ?? '?'}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily, lineHeight: '1', userSelect: 'none' } });
