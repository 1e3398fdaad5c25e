import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { colors, radius, space } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Tab = memo(({ value, label, colour, selected, onChange }) => (
  <Touchable
    role="tab"
    aria-selected={selected}
    onPress={() => onChange(value)}
    style={[styles.tab, selected && { borderBottomColor: colour ?? colors.accent }]}
  >
    {colour && <View style={[styles.dot, { backgroundColor: colour }]} />}
    <Text
      variant="strong"
      tone={selected ? 'text' : 'muted'}
      numberOfLines={1}
      style={styles.label}
    >
      {label}
    </Text>
  </Touchable>
));

/** Each tab is { value, label }, with a `colour` if it has one of its own. */
export const SegmentTabs = ({ tabs, value, onChange }) => {
  const change = useLatestCallback(onChange);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Tab key={tab.value} {...tab} selected={tab.value === value} onChange={change} />
      ))}
    </ScrollView>
  );
};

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
