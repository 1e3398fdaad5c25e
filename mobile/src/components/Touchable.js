import { Pressable, StyleSheet } from 'react-native';
import { size } from '../theme/theme';

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export const Touchable = ({ label, role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.55 },
});
