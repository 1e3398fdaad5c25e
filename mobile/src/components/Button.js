import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'text', danger: 'bad', plain: 'accent' };

export const Button = ({
  title,
  label = title,
  icon,
  kind = 'primary',
  busy,
  disabled,
  grow,
  large,
  style,
  ...props
}) => (
  <Touchable
    label={label}
    disabled={disabled || busy}
    style={[styles.button, styles[kind], grow && styles.grow, style]}
    {...props}
  >
    {busy && <ActivityIndicator aria-label="Working" color={colors[TONES[kind]]} />}
    {!busy && icon && <Icon name={icon} tone={TONES[kind]} />}
    <Text variant={large ? 'title' : 'strong'} tone={TONES[kind]} centered style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

export const IconButton = ({ icon, tone = 'text', style, ...props }) => (
  <Touchable style={[styles.iconButton, style]} {...props}>
    <Icon name={icon} size={26} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.bad },
  plain: { minHeight: size.target, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
