import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  radii,
  spacing,
  TOUCH_TARGET_PX,
  typography,
} from '../theme.js';

/** A bordered TextInput with focus and error states, and slots on both sides. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_PX,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: {
    maxHeight: 200,
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
