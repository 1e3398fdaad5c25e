import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { Row } from './Layout';
import { Text } from './Text';

export const SectionTitle = ({ title, children }) => (
  <Row spread wrap style={styles.row}>
    <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.title}>
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: { marginTop: space.sm },
  title: { textTransform: 'uppercase', letterSpacing: 1 },
});
