import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, radii, spacing, tones } from '../theme.js';

/** The empty, loading, error or offline state of a list. `action` holds Button props. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isLoading = false,
  tone = 'accent',
  style,
}) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.container, style]}>
      {isLoading ? (
        <ActivityIndicator size="large" color={colors.accent} />
      ) : (
        <View
          style={[styles.iconCircle, { backgroundColor: colors[background] }]}
        >
          <Icon icon={icon} size={28} color={foreground} />
        </View>
      )}
      <View style={styles.textBlock}>
        {title ? (
          <Text variant="heading" style={styles.text}>
            {title}
          </Text>
        ) : null}
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  iconCircle: { borderRadius: radii.pill, padding: spacing.lg },
  textBlock: { gap: spacing.xs, maxWidth: 360 },
  text: { textAlign: 'center' },
});
