import { StyleSheet, View } from 'react-native';
import { formatLeadingValue } from '../../../markups/dimension-summary.js';
import { Badge } from '../../../ui/status/Badge.js';
import { Notice } from '../../../ui/status/Notice.js';
import { Text } from '../../../ui/Text.js';
import { spacing, tones } from '../../../ui/theme.js';
import { useUnits } from '../../editor-hooks.js';
import { describeDeviation, formatReadingByline } from './dimension-text.js';

/** The value that the shop builds to, and how far it is from the drawing's. */
export function DimensionValue({ dimension, summary }) {
  const units = useUnits();
  const { leadingReading, isField, deviation } = summary;
  return (
    <>
      <View style={styles.valueRow}>
        <Text
          variant="title"
          isTabular
          color={leadingReading ? 'text' : 'textMuted'}
        >
          {formatLeadingValue(summary, units)}
        </Text>
        {isField && (
          <>
            <Badge label="FIELD" tone="accent" />
            <Text variant="secondary" color="textMuted">
              {formatReadingByline(dimension, leadingReading)}
            </Text>
          </>
        )}
      </View>
      {deviation && <DeviationNotice summary={summary} />}
    </>
  );
}

function DeviationNotice({ summary }) {
  const { amount, comparison } = describeDeviation(summary, useUnits());
  const tone = summary.deviation.level === 'flagged' ? 'warning' : 'neutral';
  return (
    <Notice tone={tone}>
      <Text variant="secondaryStrong" color={tones[tone].foreground}>
        {amount}
      </Text>{' '}
      {comparison}
    </Notice>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.xs,
  },
});
