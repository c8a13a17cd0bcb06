import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton.js';
import { InlineAction } from '../controls/InlineAction.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, radii, spacing, tones } from '../theme.js';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  success: BadgeCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
  children,
}) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.message}>
        <Icon icon={icon} size={18} color={foreground} />
        <Text variant="secondary" color={foreground} style={styles.text}>
          {children}
        </Text>
      </View>
      {action && <InlineAction color={foreground} {...action} />}
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          label="Dismiss"
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
