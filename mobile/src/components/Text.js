import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { stylesOf } from '../theme/stylesOf';
import { colors, typography } from '../theme/theme';

/** `tone` is the name of a theme colour. */
export const Text = memo(({ variant = 'body', tone = 'text', centered, style, ...props }) => (
  <NativeText
    style={[styles[variant], tones[tone], centered && styles.centered, style]}
    {...props}
  />
));

const tones = stylesOf(colors, 'color');

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
