import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const StatusPill = ({ label, icon, tone = 'muted' }) => (
  <Row gap="xs" style={[styles.pill, { borderColor: colors[tone] }]}>
    {icon && <Icon name={icon} size={16} tone={tone} />}
    <Text variant="label" tone={tone} style={styles.label}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
