import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable.js';
import { Icon } from '../../ui/Icon.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';

// Below this window width a tablet gets narrower buttons, so that every tool fits in portrait.
const DENSE_BREAKPOINT_PX = 1100;

/** An unavailable button is greyed but still takes a tap, which explains what the tool needs. */
export function ToolBarButton({
  label,
  icon,
  isActive,
  isAvailable = true,
  children,
  ...touchableProps
}) {
  const { width, isCompact } = useLayout();
  const isDense = !isCompact && width < DENSE_BREAKPOINT_PX;
  const inactiveColor = isAvailable ? 'icon' : 'textDisabled';
  const color = isActive ? 'accent' : inactiveColor;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={
        isAvailable ? undefined : 'Explains why this tool is unavailable'
      }
      style={[
        styles.button,
        isDense && styles.dense,
        isActive && styles.active,
      ]}
      {...touchableProps}
    >
      <View style={styles.glyph}>
        {children ?? <Icon icon={icon} color={color} />}
      </View>
      <Text variant="toolLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    justifyContent: 'center',
    minHeight: 52,
    minWidth: 56,
    paddingHorizontal: spacing.xs,
  },
  dense: { minWidth: TOUCH_TARGET_PX },
  active: { backgroundColor: colors.accentSoft },
  glyph: { height: 27, justifyContent: 'center' },
});
