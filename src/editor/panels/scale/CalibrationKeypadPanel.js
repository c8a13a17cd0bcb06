import { Button } from '../../../ui/controls/Button.js';
import { POINTS_TOO_CLOSE_TEXT } from '../../controller/scale-messages.js';
import { useEditor } from '../../editor-context.js';
import { LengthKeypad } from '../keypad/LengthKeypad.js';
import { UnitButton } from '../keypad/UnitButton.js';
import { useLengthEntry } from '../keypad/use-length-entry.js';
import { Panel } from '../Panel.js';

export function CalibrationKeypadPanel() {
  const editor = useEditor();
  const entry = useLengthEntry();

  async function submitLength() {
    const knownLengthMm = entry.validateLength();
    if (!knownLengthMm) {
      return;
    }
    try {
      await editor.applyCalibration({
        knownLengthMm,
        unit: entry.isMetric ? 'mm' : 'in',
      });
    } catch (error) {
      if (error.code !== 'POINTS_TOO_CLOSE') {
        throw error;
      }
      entry.showError(POINTS_TOO_CLOSE_TEXT);
    }
  }

  return (
    <Panel
      title="Known length"
      actions={<UnitButton entry={entry} />}
      footer={<Button label="Set scale" onPress={submitLength} />}
      onBack={editor.cancelDraft}
    >
      <LengthKeypad
        entry={entry}
        label="Known length"
        placeholder="Length between the two points"
        onSubmit={submitLength}
      />
    </Panel>
  );
}
