import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

export const Fact = ({ label, value, tone }) => (
  <Row spread style={styles.row}>
    <Text tone="muted" style={styles.label}>
      {label}
    </Text>
    <Text variant="strong" tone={tone} style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
