import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, radii, spacing, tones } from '../theme.js';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.badge,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
