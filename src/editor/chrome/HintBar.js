import Check from 'lucide-react-native/icons/check';
import Magnet from 'lucide-react-native/icons/magnet';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/Button.js';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.js';
import { useLayout } from '../../ui/layout/use-layout.js';
import { StatusLine } from '../../ui/status/StatusLine.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';

const ORIENTATION_OPTIONS = [
  { value: 'aligned', label: 'Aligned' },
  { value: 'horizontal', label: 'Horizontal' },
  { value: 'vertical', label: 'Vertical' },
];

/** Names the active tool's next step, beside the controls of that step. */
export function HintBar() {
  const editor = useEditor();
  const { isCompact } = useLayout();
  const hint = useEditorState(state => state.hint);
  const controls = useEditorState(state => state.controls);
  if (!hint) {
    return null;
  }

  const snapSwitch = controls.hasSnap && <SnapSwitch />;
  const hasSecondRow =
    isCompact && (controls.hasOrientation || controls.hasPointControls);
  return (
    <View style={[styles.bar, !hasSecondRow && styles.row]}>
      <View style={[styles.row, !hasSecondRow && styles.flexible]}>
        <Text
          aria-live="polite"
          variant="bodyMedium"
          color="accentStrong"
          style={styles.hint}
        >
          {hint}
        </Text>
        {controls.canAddReading && (
          <BarButton
            label="Add reading"
            icon={Plus}
            onPress={editor.openNewDimensionKeypad}
          />
        )}
        {hasSecondRow && snapSwitch}
      </View>
      <View style={[styles.row, styles.controls]}>
        {controls.hasOrientation && (
          <OrientationControl
            style={isCompact ? styles.flexible : styles.fixedWidth}
          />
        )}
        {!hasSecondRow && snapSwitch}
        <DraftButtons controls={controls} />
      </View>
    </View>
  );
}

function OrientationControl({ style }) {
  const editor = useEditor();
  const orientation = useEditorState(state => state.orientation);
  return (
    <SegmentedControl
      label="Dimension direction"
      tone="accent"
      options={ORIENTATION_OPTIONS}
      value={orientation}
      style={[styles.orientation, style]}
      onChange={editor.setOrientation}
    />
  );
}

function SnapSwitch() {
  const editor = useEditor();
  const { isCompact } = useLayout();
  const isSnapEnabled = useEditorState(state => state.isSnapEnabled);
  const lineworkStatus = useEditorState(state => state.lineworkStatus);
  if (lineworkStatus !== 'ready') {
    const text =
      lineworkStatus === 'loading'
        ? 'Reading linework…'
        : 'No linework to snap to.';
    return (
      <View style={[styles.snapStatus, isCompact && styles.compactSnapStatus]}>
        <StatusLine icon={Magnet} color="textMuted" text={text} />
      </View>
    );
  }
  return (
    <BarButton
      role="switch"
      aria-label="Snap"
      aria-checked={isSnapEnabled}
      label={isSnapEnabled ? 'Snap on' : 'Snap off'}
      variant={isSnapEnabled ? 'ghost' : 'mutedGhost'}
      icon={Magnet}
      onPress={() => editor.setSnapEnabled(!isSnapEnabled)}
    />
  );
}

function DraftButtons({ controls }) {
  const editor = useEditor();
  const cancelButton = (
    <BarButton
      label="Cancel"
      isDisabled={!controls.canCancel}
      onPress={editor.cancelDraft}
    />
  );
  if (!controls.hasPointControls) {
    return controls.canCancel ? cancelButton : null;
  }
  return (
    <>
      {cancelButton}
      <BarButton
        label="Undo point"
        isDisabled={!controls.canUndoPoint}
        onPress={editor.undoPoint}
      />
      <Button
        label="Done"
        icon={Check}
        style={styles.doneButton}
        isDisabled={!controls.canFinish}
        onPress={editor.finishDraft}
      />
    </>
  );
}

function BarButton(buttonProps) {
  return <Button variant="ghost" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.accentSoft,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_PX,
  },
  flexible: { flex: 1 },
  fixedWidth: { width: 290 },
  hint: { flex: 1, paddingHorizontal: spacing.sm },
  controls: { gap: spacing.xs, justifyContent: 'flex-end' },
  orientation: { marginHorizontal: spacing.sm },
  doneButton: { marginHorizontal: spacing.sm },
  snapStatus: { padding: spacing.sm },
  compactSnapStatus: { maxWidth: 124, paddingVertical: 0 },
  button: { gap: 6, paddingHorizontal: spacing.sm },
});
