import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export const EmptyState = ({ icon, title, message, action, children }) => (
  <Stack style={styles.empty}>
    <Stack style={styles.icon}>
      <Icon name={icon} size={64} />
    </Stack>
    <Text variant="heading" centered>
      {title}
    </Text>
    {Boolean(message) && (
      <Text tone="muted" centered>
        {message}
      </Text>
    )}
    {action && <Button {...action} />}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  icon: { alignItems: 'center' },
});
