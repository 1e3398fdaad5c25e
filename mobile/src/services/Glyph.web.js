import fontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet, Text } from 'react-native';

const fontFamily = 'MaterialDesignIcons';

document.fonts.add(new FontFace(fontFamily, `url(${fontUrl})`, { display: 'block' }));

export const Glyph = ({ name, size = 12, color, style }) => (
  <Text aria-hidden style={[styles.glyph, { fontSize: size, color }, style]}>
    {name in codePoints ? String.fromCodePoint(codePoints[name]) : '?'}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily, lineHeight: '1', userSelect: 'none' } });
