import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../ui/layout/use-layout.js';
import { colors, radii, shadows } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { DragHandle } from './DragHandle.js';
import { Inspector } from './inspector/Inspector.js';
import { ScalePanel } from './scale/ScalePanel.js';
import { SchedulePanel } from './schedule/SchedulePanel.js';
import { SheetsPanel } from './SheetsPanel.js';
import { StylePanel } from './style/StylePanel.js';

// The keypad is a view of the inspector, which remembers the reading that is being edited.
const PANELS = {
  inspector: Inspector,
  keypad: Inspector,
  scale: ScalePanel,
  schedule: SchedulePanel,
  sheets: SheetsPanel,
  style: StylePanel,
};

/**
 * Shows the open panel: docked on the right when wide, and otherwise as a bottom sheet that is
 * not modal. Both layouts use one view, so rotating the tablet keeps the panel's state.
 */
export function PanelHost() {
  const editor = useEditor();
  const { isPanelDocked } = useLayout();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const OpenPanel = useEditorState(state => PANELS[state.panel]);
  const hasKeypad = useEditorState(
    state => state.panel === 'keypad' || state.calibrationPoints !== null,
  );
  if (!OpenPanel) {
    return null;
  }

  const sheetStyle = [
    styles.bottomSheet,
    (isExpanded || hasKeypad) && styles.expanded,
  ];
  return (
    <View
      style={[
        styles.host,
        isPanelDocked ? styles.dock : sheetStyle,
        { paddingBottom: insets.bottom },
      ]}
    >
      <OpenPanel />
      {!isPanelDocked && (
        <DragHandle
          isExpanded={isExpanded}
          onExpandedChange={setIsExpanded}
          onClose={editor.closePanel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { backgroundColor: colors.surface },
  dock: { borderLeftColor: colors.border, borderLeftWidth: 1, width: 340 },
  bottomSheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
    maxHeight: '50%',
    paddingTop: 10,
  },
  expanded: { maxHeight: '80%' },
});
