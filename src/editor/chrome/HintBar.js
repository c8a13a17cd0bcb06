import Check from 'lucide-react-native/icons/check';
import Magnet from 'lucide-react-native/icons/magnet';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { StatusLine } from '../../ui/StatusLine.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { useLayout } from '../../ui/use-layout.js';
import { useEditor, useEditorState } from '../editor-context.js';

const ORIENTATION_OPTIONS = [
  { value: 'aligned', label: 'Aligned' },
  { value: 'horizontal', label: 'Horizontal' },
  { value: 'vertical', label: 'Vertical' },
];

/** Names the active tool's next step, beside the controls of that step. */
export function HintBar() {
  const hint = useEditorState(state => state.hint);
  const controls = useEditorState(state => state.controls);
  if (!hint) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Text
        aria-live="polite"
        variant="bodyMedium"
        color="accentStrong"
        style={styles.hint}
      >
        {hint}
      </Text>
      <View style={styles.controls}>
        {controls.hasOrientation && <OrientationControl />}
        {controls.hasSnap && <SnapSwitch />}
        <DraftButtons controls={controls} />
      </View>
    </View>
  );
}

function OrientationControl() {
  const editor = useEditor();
  const { isCompact } = useLayout();
  const orientation = useEditorState(state => state.orientation);
  return (
    <SegmentedControl
      label="Dimension direction"
      tone="accent"
      options={ORIENTATION_OPTIONS}
      value={orientation}
      style={isCompact ? styles.compactOrientation : styles.orientation}
      onChange={editor.setOrientation}
    />
  );
}

function SnapSwitch() {
  const editor = useEditor();
  const isSnapEnabled = useEditorState(state => state.isSnapEnabled);
  const lineworkStatus = useEditorState(state => state.lineworkStatus);
  if (lineworkStatus !== 'ready') {
    const text =
      lineworkStatus === 'loading'
        ? 'Reading linework…'
        : 'No linework to snap to.';
    return (
      <View style={styles.snapStatus}>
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
    alignItems: 'center',
    backgroundColor: colors.accentSoft,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  hint: {
    flexBasis: 200,
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  controls: {
    alignItems: 'center',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  orientation: { marginRight: spacing.sm, width: 300 },
  compactOrientation: { width: 260 },
  snapStatus: { padding: spacing.sm },
  button: { gap: 6, paddingHorizontal: spacing.sm },
});
