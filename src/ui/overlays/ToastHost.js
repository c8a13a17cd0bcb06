import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { InlineAction } from '../controls/InlineAction.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, radii, shadows, spacing } from '../theme.js';
import { toastStore } from './toast.js';

// Clears the bottom tabs, the page stepper and a panel's footer buttons.
const BOTTOM_OFFSET_PX = 76;
const TONE_ICONS = {
  info: { icon: Info, color: 'onHeaderMuted' },
  success: { icon: CircleCheck, color: 'successOnDark' },
  danger: { icon: TriangleAlert, color: 'brand' },
};

/** Displays the messages of `showToast`. Mount it once, after the screens. */
export function ToastHost() {
  return <FlashMessage position="bottom" MessageComponent={Toast} />;
}

// Only the action takes touches, so a toast never blocks the drawing under it.
function Toast({ message: { message, type, action } }) {
  const insets = useSafeAreaInsets();
  const bottomInsetPx = useStore(toastStore, state => state.bottomInsetPx);
  const marginBottom =
    Math.max(insets.bottom, bottomInsetPx) + BOTTOM_OFFSET_PX;

  function runAction() {
    hideMessage();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { marginBottom }]}>
      <View style={styles.message}>
        <Icon size={20} {...TONE_ICONS[type]} />
        <Text color="onHeader" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && (
        <InlineAction label={action.label} color="brand" onPress={runAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    maxWidth: 520,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  message: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
