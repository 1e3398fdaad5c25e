import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../theme/theme';
import { Header } from './Header';
import { Stack } from './Layout';

/**
 * A header, a part that stays under it (`toolbar`), the body and a `footer`, clear of the phone's
 * bars. With no title it is the inside of another screen; a null title is a screen with no header.
 */
export const ScreenFrame = ({ wide, toolbar, footer, children, ...header }) => {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: header.title === undefined ? 0 : insets.top,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.ground, clearance]}>
      <View style={[styles.column, wide && styles.wide]}>
        {Boolean(header.title) && <Header {...header} />}
        {toolbar}
        {children}
        {Boolean(footer) && <Stack style={styles.footer}>{footer}</Stack>}
      </View>
    </View>
  );
};

export const bodyPadding = { gap: space.md, padding: space.lg, paddingTop: space.sm };

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
  wide: { maxWidth: size.wideColumn },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
