import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text.js';
import { colors, radii, spacing } from '../ui/theme.js';
import { LOUPE_LABEL_HEIGHT_PX, LOUPE_RADIUS_PX } from './loupe-layout.js';

const SNAP_LABELS = {
  intersection: 'Intersection',
  endpoint: 'Endpoint',
  perpendicular: 'Perpendicular',
};
const ROW_WIDTH_PX = 240;

/** The live value and the snap kind, above the loupe at `center`. */
export function LoupeLabel({ center, canvasWidth, valueText, snap }) {
  if (!valueText && !snap) {
    return null;
  }
  const position = {
    left: Math.max(
      0,
      Math.min(center[0] - ROW_WIDTH_PX / 2, canvasWidth - ROW_WIDTH_PX),
    ),
    top: center[1] - LOUPE_RADIUS_PX - LOUPE_LABEL_HEIGHT_PX,
  };
  return (
    <View style={[styles.row, position]}>
      <View style={styles.pill}>
        {valueText ? (
          <Text variant="bodyStrong" color="onHeader" allowFontScaling={false}>
            {valueText}
          </Text>
        ) : null}
        {snap && (
          <Text variant="secondary" color="snapOnDark" allowFontScaling={false}>
            {SNAP_LABELS[snap.kind]}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', position: 'absolute', width: ROW_WIDTH_PX },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    height: 32,
    paddingHorizontal: spacing.md,
  },
});
