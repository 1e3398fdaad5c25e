import { Text as NativeText } from 'react-native';
import { colors, typography } from '../theme/theme';

/** `tone` is the name of a theme colour. */
export const Text = ({ variant = 'body', tone = 'text', centered, style, ...props }) => (
  <NativeText
    style={[
      typography[variant],
      { color: colors[tone] },
      centered && { textAlign: 'center' },
      style,
    ]}
    {...props}
  />
);
