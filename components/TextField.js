import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';
import { fonts, MAX_FONT_SCALE } from '../styles/typography';

/** `Input` lets a bottom sheet supply its own keyboard-aware TextInput. */
export default function TextField({
  Input = TextInput,
  label,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholderText}
      returnKeyType="done"
      cursorColor={colors.accent}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
