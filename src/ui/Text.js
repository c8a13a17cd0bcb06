import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from './theme.js';

// Bars and keypads have to leave room for the drawing at the largest system text sizes.
const MAX_FONT_SIZE_MULTIPLIER = 1.6;

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
