import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { colors, spacing, TOUCH_TARGET_PX } from '../theme.js';

/** A row of a list. It is a button if `onPress` is given. */
export function ListRow({
  title,
  subtitle,
  titleVariant = subtitle ? 'bodyStrong' : 'body',
  color = 'text',
  icon,
  leading,
  trailing,
  hasChevron = false,
  isSelected = false,
  style,
  ...rowProps
}) {
  const rowStyle = [styles.row, isSelected && styles.selected, style];
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} color={color} />}
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  if (!rowProps.onPress) {
    return (
      <View style={rowStyle} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-selected={isSelected}
      style={rowStyle}
      pressedStyle={styles.pressed}
      {...rowProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_PX,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfaceMuted },
});
