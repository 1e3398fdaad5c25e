import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A short remark with its icon, lighter than a pill so that several fit in a row of a table. */
export const Mark = ({ icon, tone, label }) => (
  <Row gap="xs" style={styles.shrink}>
    <Icon name={icon} size={16} tone={tone} />
    <Text variant="label" tone={tone} style={styles.shrink}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
