import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, size, space, typography } from '../../theme/theme';
import { IconButton } from '../Button';
import { FieldBox, FieldFrame } from './FieldFrame';

/** A text input that is not part of a form. `hideLabel` leaves its label to screen readers. */
export const Input = ({
  label,
  hideLabel,
  icon,
  hint,
  error,
  secret,
  trailing,
  inputStyle,
  onBlur,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <FieldBox icon={icon} focused={focused} error={error}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          secureTextEntry={secret && !revealed}
          autoCapitalize={secret ? 'none' : undefined}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputStyle]}
          {...props}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
};

export const SearchInput = ({ label, ...props }) => (
  <Input
    label={label}
    hideLabel
    placeholder={label}
    icon="magnify"
    autoCorrect={false}
    enterKeyHint="search"
    {...props}
  />
);

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingVertical: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
