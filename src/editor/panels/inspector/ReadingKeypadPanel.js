import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatReading } from '../../../markups/dimension-summary.js';
import { Button } from '../../../ui/controls/Button.js';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.js';
import { spacing } from '../../../ui/theme.js';
import { useEditor } from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';
import { LengthKeypad } from '../keypad/LengthKeypad.js';
import { UnitButton } from '../keypad/UnitButton.js';
import { Panel } from '../Panel.js';
import { getNextLabel, getPositionLabels } from './reading-rules.js';
import { ReadingLabelDialog } from './ReadingLabelDialog.js';
import { useReadingEntry } from './use-reading-entry.js';

const OTHER_LABEL = 'Other';

/** Takes the field readings of `dimension`, starting with `initialReading` if one is being retyped. */
export function ReadingKeypadPanel({ dimension, initialReading }) {
  const editor = useEditor();
  const units = useUnits();
  const { entry, target, confirmEntry, moveToLabel } = useReadingEntry(
    dimension,
    initialReading,
  );
  const [isLabelDialogVisible, setIsLabelDialogVisible] = useState(false);
  const positions = getPositionLabels(dimension);
  const nextLabel = getNextLabel(dimension, target.label);
  const isPosition = positions.includes(target.label);

  function finishEntry() {
    if (confirmEntry()) {
      editor.closePanel();
    }
  }

  function selectLabel(label) {
    if (label !== OTHER_LABEL) {
      moveToLabel(label);
    } else if (confirmEntry()) {
      setIsLabelDialogVisible(true);
    }
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label="Done"
        variant="secondary"
        style={styles.footerButton}
        onPress={finishEntry}
      />
      <Button
        label={`Next: ${nextLabel}`}
        style={styles.footerButton}
        onPress={() => moveToLabel(nextLabel)}
      />
    </View>
  );
  return (
    <Panel
      title={`D${dimension.dNumber} ${isPosition ? 'field reading' : `· ${target.label}`}`}
      actions={<UnitButton entry={entry} />}
      footer={footer}
    >
      <SegmentedControl
        label="Where the reading was taken"
        options={[...positions, OTHER_LABEL].map(label => ({
          label,
          value: label,
        }))}
        value={isPosition ? target.label : OTHER_LABEL}
        onChange={selectLabel}
      />
      <LengthKeypad
        key={target.coalesceKey}
        entry={entry}
        label="Reading"
        placeholder={
          target.originalReading
            ? `Type to replace ${formatReading(target.originalReading, units)}`
            : 'Type the tape reading'
        }
        onSubmit={() => moveToLabel(nextLabel)}
      />
      <ReadingLabelDialog
        isVisible={isLabelDialogVisible}
        onSubmit={moveToLabel}
        onClose={() => setIsLabelDialogVisible(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
});
