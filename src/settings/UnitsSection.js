import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SegmentedControl } from '../ui/controls/SegmentedControl.js';
import { ListGroup } from '../ui/layout/ListGroup.js';
import { ListRow } from '../ui/layout/ListRow.js';
import { Section } from '../ui/layout/Section.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';
import { MM_PER_INCH } from '../units/constants.js';
import { formatLength } from '../units/format-length.js';

const UNIT_OPTIONS = [
  { value: 'ft-in', label: 'ft-in' },
  { value: 'in', label: 'inches' },
  { value: 'mm', label: 'mm' },
];
const PRECISION_OPTIONS = [8, 16, 32].map(value => ({
  value,
  label: `1/${value}"`,
}));
// Rounds differently at each precision.
const EXAMPLE_LENGTH_MM = 103.585 * MM_PER_INCH;

function OptionRow({ label, ...controlProps }) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <SegmentedControl
        label={label}
        style={styles.control}
        {...controlProps}
      />
    </View>
  );
}

export function UnitsSection() {
  const { settings } = useWorkspace();
  const units = useStore(settings.store, state => state.units);
  return (
    <Section title="Measurements">
      <ListGroup>
        <OptionRow
          label="Units"
          options={UNIT_OPTIONS}
          value={units.unit}
          onChange={unit => settings.setUnits({ unit })}
        />
        {units.unit !== 'mm' && (
          <OptionRow
            label="Precision"
            options={PRECISION_OPTIONS}
            value={units.precision}
            onChange={precision => settings.setUnits({ precision })}
          />
        )}
        <ListRow
          title="A dimension reads"
          color="textMuted"
          trailing={
            <Text variant="heading">
              {formatLength(EXAMPLE_LENGTH_MM, units)}
            </Text>
          }
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
  control: { width: 240 },
});
