import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** Each flag by name, with its numbers. */
export const FlagList = ({ flags }) =>
  flags.length > 0 && (
    <Stack gap="sm">
      {flags.map(({ name, detail }) => (
        <Row key={name} gap="sm" style={styles.flag}>
          <Icon name="flag" size={20} tone="warning" />
          <Stack gap="none" grow>
            <Text variant="strong" tone="warning">
              {name}
            </Text>
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );

const styles = StyleSheet.create({ flag: { alignItems: 'flex-start' } });
