import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../ui/layout/use-layout.js';
import { colors } from '../../ui/theme.js';
import { useEditorState } from '../editor-context.js';
import { PanelHost } from '../panels/PanelHost.js';
import { EditorHeader } from './EditorHeader.js';
import { HintBar } from './HintBar.js';
import { MarkupMenu } from './MarkupMenu.js';
import { ScaleChoiceDialog } from './ScaleChoiceDialog.js';
import { TextEntryBar } from './TextEntryBar.js';
import { ToolBar } from './ToolBar.js';
import { useViewInsets } from './use-view-insets.js';
import { ViewControls } from './ViewControls.js';

/**
 * Everything around the sheet. The canvas (`children`) keeps its size; bars and panels lie over
 * it, and the controller is told how much they cover so that it can keep the selection in view.
 */
export function EditorFrame({ headerAction, onClose, children }) {
  const { isPanelDocked } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const isEnteringText = useEditorState(state => state.prompt?.type === 'text');
  const { onCanvasLayout, onBarLayout, onUncoveredLayout } = useViewInsets();

  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      <EditorHeader action={headerAction} onClose={onClose} />
      <ToolBar />
      <View style={styles.workArea} onLayout={onCanvasLayout}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <MarkupMenu />
        <View onLayout={onBarLayout}>
          {isEnteringText ? <TextEntryBar /> : <HintBar />}
        </View>
        <View style={[styles.overlay, isPanelDocked && styles.row]}>
          <View style={styles.overlay} onLayout={onUncoveredLayout}>
            <ViewControls />
          </View>
          <PanelHost />
        </View>
      </View>
      <ScaleChoiceDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.header, flex: 1 },
  workArea: { backgroundColor: colors.canvas, flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
