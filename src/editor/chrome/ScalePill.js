import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';
import { useScaleButton } from './use-scale-button.js';

const MEASURABLE_ICON = { icon: BadgeCheck, color: 'successOnDark' };
const STATUS_ICONS = {
  uncalibrated: { icon: Ruler, color: 'text' },
  note: MEASURABLE_ICON,
  calibrated: MEASURABLE_ICON,
  'not-to-scale': { icon: TriangleAlert, color: 'brand' },
};

export function ScalePill() {
  const { summary, buttonProps } = useScaleButton();
  const isUncalibrated = summary.status === 'uncalibrated';
  const color = isUncalibrated ? 'text' : 'onHeader';
  return (
    <Touchable style={styles.target} {...buttonProps}>
      <View style={[styles.pill, isUncalibrated && styles.uncalibrated]}>
        <Icon size={18} {...STATUS_ICONS[summary.status]} />
        <Text variant="bodyStrong" color={color}>
          {summary.title}
        </Text>
        {summary.detail && (
          <Text variant="secondary" color="onHeaderMuted">
            {summary.detail}
          </Text>
        )}
        <Icon icon={ChevronDown} size={18} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_PX },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.headerControl,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  uncalibrated: { backgroundColor: colors.brand },
});
