import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing } from '../../../ui/theme.js';
import {
  formatDifference,
  formatExactLength,
} from '../../../units/format-length.js';
import { useUnits } from '../../editor-hooks.js';
import { ReadingRow } from './ReadingRow.js';

/** `onRetype` receives a reading's id. With `onAdd`, the table ends in an "Add reading" row. */
export function ReadingsTable({ dimension, summary, onRetype, onAdd }) {
  const typedCount = summary.readings.filter(
    ({ source }) => source === 'typed',
  ).length;
  return (
    <ListGroup role="group" aria-label="Readings">
      {summary.readings.map(reading => (
        <ReadingRow
          key={reading.id}
          dimension={dimension}
          reading={reading}
          isFlagged={
            reading.id === summary.leadingReading.id &&
            summary.deviation?.level === 'flagged'
          }
          onRetype={() => onRetype(reading.id)}
        />
      ))}
      {typedCount > 1 && <ReadingRange summary={summary} />}
      {onAdd && (
        <ListRow
          title="Add reading"
          titleVariant="bodyStrong"
          icon={Plus}
          color="accent"
          onPress={onAdd}
        />
      )}
    </ListGroup>
  );
}

function ReadingRange({ summary }) {
  const units = useUnits();
  const valueTextsByLabel = {
    Smallest: formatExactLength(summary.smallestMm, units),
    Largest: formatExactLength(summary.largestMm, units),
    Spread: formatDifference(summary.spreadMm, units),
  };
  return (
    <View style={styles.range}>
      {Object.entries(valueTextsByLabel).map(([label, value]) => (
        <View key={label} accessible aria-label={`${label} ${value}`}>
          <Text variant="toolLabel" color="textMuted">
            {label}
          </Text>
          <Text variant="secondaryStrong" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  range: {
    backgroundColor: colors.background,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
