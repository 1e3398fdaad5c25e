import fontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { Text } from 'react-native';

const fontFamily = 'MaterialDesignIcons';

document.fonts.add(new FontFace(fontFamily, `url(${fontUrl})`, { display: 'block' }));

export const Glyph = ({ name, size = 12, color, style }) => (
  <Text
    aria-hidden
    style={[{ fontFamily, fontSize: size, lineHeight: size, color, userSelect: 'none' }, style]}
  >
    {name in codePoints ? String.fromCodePoint(codePoints[name]) : '?'}
  </Text>
);
