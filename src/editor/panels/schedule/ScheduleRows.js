import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCALE_CONFLICT_TEXT } from '../../../canvas/badges.js';
import { hasScaleConflict } from '../../../markups/markup.js';
import { Touchable } from '../../../ui/controls/Touchable.js';
import { Icon } from '../../../ui/Icon.js';
import { Badge } from '../../../ui/status/Badge.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing } from '../../../ui/theme.js';
import {
  useDocumentState,
  useEditor,
  useEditorState,
} from '../../editor-context.js';
import { KIND_ICONS } from '../../kind-icons.js';
import { ColorDot } from '../style/ColorDot.js';

export const DimensionRow = memo(function DimensionRow({ row }) {
  return (
    <JumpRow row={row}>
      <View style={styles.details}>
        <Badge label={row.numberText} tone="solid" />
        <Text variant="bodyStrong" isTabular>
          {row.valueText}
        </Text>
        {row.isField && (
          <Text variant="badge" color="accent">
            FIELD
          </Text>
        )}
        {row.deviationText && (
          <Badge
            label={row.deviationText}
            tone={row.deviationLevel === 'flagged' ? 'warning' : 'neutral'}
          />
        )}
        {row.tags.length > 0 && (
          <Badge label={row.tags.join(' · ')} style={styles.tags} />
        )}
        <ScaleConflictBadge row={row} />
      </View>
    </JumpRow>
  );
});

export const MarkupRow = memo(function MarkupRow({ row }) {
  return (
    <JumpRow row={row}>
      <Icon icon={KIND_ICONS[row.kind]} size={20} color="icon" />
      <View style={styles.description}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {row.text || row.kindLabel}
        </Text>
        <View style={styles.byline}>
          <ColorDot color={row.color} size={16} />
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            style={styles.bylineText}
          >
            {[row.text && row.kindLabel, row.authorName || 'No author']
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <ScaleConflictBadge row={row} />
      </View>
    </JumpRow>
  );
});

/** A tap jumps to the markup; a tap on the selected row opens it for editing. */
function JumpRow({ row, children }) {
  const editor = useEditor();
  const isSelected = useEditorState(state => state.selectedMarkupId === row.id);
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() =>
        isSelected ? editor.editMarkup(row.id) : editor.jumpToMarkup(row.id)
      }
    >
      {children}
      <Text variant="secondary" color="textMuted" isTabular>
        Sheet {row.pageIndex + 1}
      </Text>
      {isSelected && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={16} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

function ScaleConflictBadge({ row }) {
  const markup = useDocumentState(state => state.markups[row.id]);
  const sheetScale = useDocumentState(
    state => state.sheetScales[row.pageIndex],
  );
  return markup && hasScaleConflict(markup, sheetScale) ? (
    <Badge label={SCALE_CONFLICT_TEXT} tone="warning" icon={TriangleAlert} />
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  chevron: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  selectedRow: { backgroundColor: colors.accentSoft },
  details: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  tags: { flexShrink: 1 },
  description: { alignItems: 'flex-start', flex: 1 },
  byline: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginLeft: -spacing.xs,
  },
  bylineText: { flex: 1 },
});
