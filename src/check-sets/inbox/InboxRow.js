import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable.js';
import { formatEventTime } from '../../ui/format-time.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { getPositionText } from '../check-set-text.js';
import { CheckSetBadge } from '../CheckSetBadge.js';
import { useQueuedAction, useUserLookup } from '../sync-hooks.js';

/** Rows draw their group's card themselves, since a virtualized list has no element around a section. */
export function InboxRow({ checkSet, isFirst, isLast, isSelected, onPress }) {
  const getUser = useUserLookup();
  const action = useQueuedAction(checkSet.id);
  return (
    <Touchable
      aria-selected={isSelected}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
      pressedStyle={styles.pressed}
      onPress={onPress}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {checkSet.title}
      </Text>
      {action ? (
        <View style={styles.badge}>
          <CheckSetBadge checkSetId={checkSet.id} />
        </View>
      ) : (
        <Text variant="secondary" color="textMuted">
          {getPositionText(checkSet, getUser)} ·{' '}
          {formatEventTime(checkSet.updatedAt)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 0,
    borderWidth: 1,
    padding: spacing.md,
  },
  first: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfaceMuted },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
