import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme/theme';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

/** A label above, and the error or else the hint below. */
export const FieldFrame = ({ label, hint, error, children }) => (
  <Stack gap="xs">
    {Boolean(label) && (
      <Text variant="label" tone="muted">
        {label}
      </Text>
    )}
    {children}
    {Boolean(error || hint) && (
      <Text variant="small" tone={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
        {error || hint}
      </Text>
    )}
  </Stack>
);

export const FieldBox = ({ icon, focused, error, children }) => (
  <Row style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
    {icon && <Icon name={icon} tone={focused ? 'accent' : 'muted'} />}
    {children}
  </Row>
);

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.bad },
});
