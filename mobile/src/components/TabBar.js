import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** For a bottom-tab navigator. Options give each `title` and `icon`; `badges` are counts by route. */
export const TabBar = ({ state, descriptors, navigation, insets, badges }) => (
  <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
    <View role="tablist" style={styles.tabs}>
      {state.routes.map(({ key, name, params }, index) => {
        const { title = name, icon } = descriptors[key].options;
        const badge = badges?.[name];
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            label={badge ? `${title}, ${badge}` : title}
            aria-selected={selected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon name={icon} size={26} tone={tone} />
            <View style={[styles.mark, selected && styles.marked]} />
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {Boolean(badge) && (
              <Text variant="caption" tone="onAccent" centered style={styles.badge}>
                {badge}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: size.column },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  mark: { width: space.lg, height: 3, borderRadius: radius.round },
  marked: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
});
