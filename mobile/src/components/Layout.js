import { StyleSheet, View } from 'react-native';
import { stylesOf } from '../theme/stylesOf';
import { space } from '../theme/theme';

/** `gap` is the name of a theme spacing; `grow` takes the room that is left. */
export const Stack = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...props} />
);

export const Row = ({ wrap, spread, style, ...props }) => (
  <Stack style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

const gaps = stylesOf(space, 'gap');

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
