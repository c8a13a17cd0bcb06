import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, radii, spacing, TOUCH_TARGET_PX } from '../theme.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { color: 'onAccent', style: { backgroundColor: colors.accent } },
  secondary: {
    color: 'text',
    style: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    },
  },
  danger: { color: 'onAccent', style: { backgroundColor: colors.danger } },
  brand: { color: 'text', style: { backgroundColor: colors.brand } },
  ghost: { color: 'accent' },
  mutedGhost: { color: 'textMuted' },
  dangerGhost: { color: 'danger' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        variantStyle,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_PX,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
