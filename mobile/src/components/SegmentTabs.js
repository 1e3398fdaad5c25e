import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Each tab is { value, label }, with a `colour` if it has one of its own. */
export const SegmentTabs = ({ tabs, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.tabs}
  >
    {tabs.map((tab) => {
      const selected = tab.value === value;
      return (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, selected && { borderBottomColor: tab.colour ?? colors.accent }]}
        >
          {tab.colour && <View style={[styles.dot, { backgroundColor: tab.colour }]} />}
          <Text
            variant="strong"
            tone={selected ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.label}
          >
            {tab.label}
          </Text>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  label: { maxWidth: 280 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
});
